import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';
import { useDevice } from '@shared/device/DeviceContext';
import { DirectionContext } from '@shared/i18n/DirectionContext';

interface GradientProps extends Omit<LinearGradientProps, 'style'> {
  radius?: number;
}

/** Fills its parent, behind the siblings that follow it. A right-to-left layout mirrors it. */
export function Gradient({ radius = 0, angle, ...props }: GradientProps): ReactElement {
  const { LinearGradient } = useDevice();
  const isMirrored = useContext(DirectionContext) === 'rtl';
  return (
    <View
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ borderRadius: radius }}
    >
      <LinearGradient
        {...props}
        angle={isMirrored ? 360 - angle : angle}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
