import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';
import { useDevice } from '@shared/device/DeviceContext';
import { DirectionContext } from '@shared/i18n/DirectionContext';

interface GradientProps extends Omit<LinearGradientProps, 'style'> {
  radius?: number;
}

/** Fills its parent, behind the siblings that follow it. A right-to-left layout mirrors it. */
export function Gradient({ radius = 0, ...props }: GradientProps): ReactElement {
  return (
    <View
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ borderRadius: radius }}
    >
      <GradientFill {...props} />
    </View>
  );
}

/** A `Gradient` without its clipping view, for a parent that clips its own corners. */
export function GradientFill({ angle, ...props }: Omit<GradientProps, 'radius'>): ReactElement {
  const { LinearGradient } = useDevice();
  const isMirrored = useContext(DirectionContext) === 'rtl';
  return (
    <LinearGradient
      {...props}
      angle={isMirrored ? 360 - angle : angle}
      style={StyleSheet.absoluteFill}
    />
  );
}
