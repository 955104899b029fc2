import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mixColors } from '@shared/theme/mixColors';
import { avatarRadiusRatio, type IdentityColor, identityColors } from '@shared/theme/tokens';
import { type GradientStops, GradientView } from './Gradient';
import { Icon, type IconName } from './Icon';

const HIGHLIGHT_END = 0.38;
const HIGHLIGHT_OPACITY = 0.18;

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

interface TileProps {
  color: IdentityColor;
  size: number;
  /** Lightens the top corner, up to a sharp edge. */
  hasHighlight?: boolean;
  children: ReactNode;
}

/** The highlight is part of the gradient, because an overlay would add views to each row of a list. */
function addHighlight([startColor, endColor]: readonly [string, string]): GradientStops {
  const edgeColor = mixColors(startColor, endColor, HIGHLIGHT_END);
  const lighten = (color: string): string => mixColors(color, '#FFFFFF', HIGHLIGHT_OPACITY);
  return {
    colors: [lighten(startColor), lighten(edgeColor), edgeColor, endColor],
    locations: [0, HIGHLIGHT_END, HIGHLIGHT_END + 0.005, 1],
    angle: 135,
  };
}

/** The rounded gradient square behind initials and feature icons. */
export function Tile({ color, size, hasHighlight, children }: TileProps): ReactElement {
  const { gradient } = identityColors[color];
  return (
    <GradientView
      aria-hidden
      {...(hasHighlight ? addHighlight(gradient) : { colors: gradient, angle: 140 })}
      style={[styles.tile, { width: size, height: size, borderRadius: size * avatarRadiusRatio }]}
    >
      {children}
    </GradientView>
  );
}

export function IconTile({
  icon,
  color,
  size,
}: Pick<TileProps, 'color' | 'size'> & { icon: IconName }): ReactElement {
  return (
    <Tile color={color} size={size}>
      <Icon name={icon} size={size / 2} color="onAvatar" />
    </Tile>
  );
}
