import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '@shared/device/Device';

export function LinearGradient({
  colors,
  locations,
  angle,
  style,
}: LinearGradientProps): ReactElement {
  return (
    <NativeLinearGradient
      useAngle
      angle={angle}
      colors={[...colors]}
      locations={locations && [...locations]}
      style={style}
    />
  );
}
