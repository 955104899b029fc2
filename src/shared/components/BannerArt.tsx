import type { ReactElement } from 'react';
import { View } from 'react-native';
import { banners } from '@shared/cosmetics/art';
import { type ColorToken, colors } from '@shared/theme/tokens';
import { selectByHash } from '@shared/utils/text';
import { Gradient } from './Gradient';

const BANNER_IDS = ['uptown', 'ridge', 'ringworld', 'overdrive', 'aurora'] as const;

interface BannerArtProps {
  /** The id of a server. It selects the picture. */
  id: string;
  /** The surface that the picture fades into. */
  fadeColor: ColorToken;
  /** The direction of the fade, as in `LinearGradientProps`. */
  fadeAngle?: number;
}

/** Fills its parent with a landscape that fades out, so that text over the faded end is legible. */
export function BannerArt({ id, fadeColor, fadeAngle = 180 }: BannerArtProps): ReactElement {
  const Artwork = banners[selectByHash(id, BANNER_IDS)];
  const color = colors[fadeColor];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {Artwork && <Artwork width="100%" height="100%" />}
      <Gradient
        colors={[`${color}00`, `${color}D1`, color]}
        locations={[0.15, 0.66, 1]}
        angle={fadeAngle}
      />
    </View>
  );
}
