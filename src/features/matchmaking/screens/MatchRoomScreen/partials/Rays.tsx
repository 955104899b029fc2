import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Gradient } from '@shared/components/Gradient';
import { colors, gradients } from '@shared/theme/tokens';

const RAY_POSITIONS = [-700, -330, -110, 50, 180, 310, 470, 690, 1060];

/** The celebratory backdrop of a match. */
export function Rays(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-[420px]">
      <Gradient colors={gradients.celebration} angle={180} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 420"
        preserveAspectRatio="none"
        style={{ position: 'absolute' }}
      >
        {RAY_POSITIONS.map(x => (
          <Path
            key={x}
            d={`M195 330L${x - 15} 0h${60 + Math.abs(x - 180) / 6}z`}
            fill={colors.text}
            opacity={0.07}
          />
        ))}
      </Svg>
    </View>
  );
}
