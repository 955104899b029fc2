import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';
import { useDevice } from '@shared/device/DeviceContext';
import { DirectionContext } from '@shared/i18n/DirectionContext';

export type GradientStops = Pick<LinearGradientProps, 'colors' | 'locations' | 'angle'>;

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({
  radius = 0,
  ...stops
}: GradientStops & { radius?: number }): ReactElement {
  return (
    <View
      className="pointer-events-none absolute inset-0 overflow-hidden"
      style={{ borderRadius: radius }}
    >
      <GradientView {...stops} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** A view with a gradient as its background. A right-to-left layout mirrors it. */
export function GradientView({ angle, ...props }: LinearGradientProps): ReactElement {
  const { LinearGradient } = useDevice();
  const isMirrored = useContext(DirectionContext) === 'rtl';
  return <LinearGradient {...props} angle={isMirrored ? 360 - angle : angle} />;
}
