import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { avatarRadiusRatio, type IdentityColor, identityColors } from '@shared/theme/tokens';
import { GradientFill } from './Gradient';
import { Icon, type IconName } from './Icon';

interface TileProps {
  color: IdentityColor;
  size: number;
  children: ReactNode;
}

/** The rounded gradient square behind initials and feature icons. */
export function Tile({ color, size, children }: TileProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: size * avatarRadiusRatio }}
    >
      <GradientFill colors={identityColors[color].gradient} angle={140} />
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  color,
  size,
}: Omit<TileProps, 'children'> & { icon: IconName }): ReactElement {
  return (
    <Tile color={color} size={size}>
      <Icon name={icon} size={size / 2} color="onAvatar" />
    </Tile>
  );
}
