import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Pattern, Rect } from 'react-native-svg';
import { colors } from '@shared/theme/tokens';

/** The dots behind the flow. They fill the parent. */
export function CanvasGrid(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Pattern id="canvas-dots" width={20} height={20} patternUnits="userSpaceOnUse">
        <Circle cx={15} cy={10} r={1} fill={colors.surface3} />
      </Pattern>
      <Rect width="100%" height="100%" fill="url(#canvas-dots)" />
    </Svg>
  );
}
