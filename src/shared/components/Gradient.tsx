import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';
import { useDevice } from '@shared/device/DeviceContext';

interface GradientProps extends Omit<LinearGradientProps, 'style'> {
  radius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ radius = 0, ...props }: GradientProps): ReactElement {
  const { LinearGradient } = useDevice();
  return (
    <View
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ borderRadius: radius }}
    >
      <LinearGradient {...props} style={StyleSheet.absoluteFill} />
    </View>
  );
}
