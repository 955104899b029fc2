import type { ReactElement } from 'react';
import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '@shared/device/Device';

export function LinearGradient({ colors, locations, ...props }: LinearGradientProps): ReactElement {
  return (
    <NativeLinearGradient
      useAngle
      {...props}
      colors={[...colors]}
      locations={locations && [...locations]}
    />
  );
}
