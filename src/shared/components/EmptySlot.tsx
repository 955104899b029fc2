import type { ReactElement } from 'react';
import { View } from 'react-native';
import { avatarRadiusRatio } from '@shared/theme/tokens';
import { Icon } from './Icon';

/** The dashed outline of a person who has not joined yet. `rotation` is in degrees. */
export function EmptySlot({ size, rotation }: { size: number; rotation: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center border-2 border-dashed border-textTertiary/50 bg-surface2/70"
      style={{
        width: size,
        height: size,
        borderRadius: size * avatarRadiusRatio,
        transform: [{ rotate: `${rotation}deg` }],
      }}
    >
      <Icon name="account" size={size * 0.44} color="textTertiary" />
    </View>
  );
}
