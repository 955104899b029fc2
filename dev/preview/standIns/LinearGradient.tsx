import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';

export function LinearGradient({
  colors,
  locations,
  angle,
  style,
  ...props
}: LinearGradientProps): ReactElement {
  const stops = colors.map((color, index) => {
    const location = locations?.[index];
    return location === undefined ? color : `${color} ${location * 100}%`;
  });
  // react-native-web passes backgroundImage to CSS, but ViewStyle does not declare it.
  const gradientStyle = {
    backgroundImage: `linear-gradient(${angle}deg, ${stops.join(', ')})`,
  } as ViewStyle;

  return <View {...props} style={[style, gradientStyle]} />;
}
