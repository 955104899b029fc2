import type { ReactElement } from 'react';
import { View } from 'react-native';
import Overdrive from '@shared/assets/banner-overdrive.svg';
import Ridge from '@shared/assets/banner-ridge.svg';
import Ringworld from '@shared/assets/banner-ringworld.svg';
import Uptown from '@shared/assets/banner-uptown.svg';
import Volcano from '@shared/assets/banner-volcano.svg';
import { type ColorToken, colors } from '@shared/theme/tokens';
import { selectByHash } from '@shared/utils/text';
import { Gradient } from './Gradient';

const ARTWORKS = [
  { Artwork: Uptown },
  { Artwork: Ridge },
  { Artwork: Ringworld },
  { Artwork: Overdrive },
  { Artwork: Volcano },
] as const;

interface BannerArtProps {
  /** The id of a user or a server. It selects the picture. */
  id: string;
  /** The surface that the picture fades into. */
  fadeColor: ColorToken;
  /** The direction of the fade, as in `LinearGradientProps`. */
  fadeAngle?: number;
  /** Set it to false when no text lies over the picture. */
  isFaded?: boolean;
}

/** Fills its parent with a landscape that fades out, so that text over the faded end is legible. */
export function BannerArt({
  id,
  fadeColor,
  fadeAngle = 180,
  isFaded = true,
}: BannerArtProps): ReactElement {
  const { Artwork } = selectByHash(id, ARTWORKS);
  const color = colors[fadeColor];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Artwork width="100%" height="100%" />
      {isFaded && (
        <Gradient
          colors={[`${color}00`, `${color}D1`, color]}
          locations={[0.15, 0.66, 1]}
          angle={fadeAngle}
        />
      )}
    </View>
  );
}
