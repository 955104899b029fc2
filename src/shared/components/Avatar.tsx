import { type ReactElement, useCallback, useState } from 'react';
import { getIdentityColor } from '@shared/theme/identity';
import { avatarRadiusRatio, type IdentityColor } from '@shared/theme/tokens';
import { getInitials } from '@shared/utils/text';
import { BackendImage } from './BackendImage';
import { GradientFill } from './Gradient';
import { Text } from './Text';
import { Tile } from './Tile';

const HIGHLIGHT_COLORS = ['#FFFFFF2E', '#FFFFFF2E', '#FFFFFF00', '#FFFFFF00'];
const HIGHLIGHT_LOCATIONS = [0, 0.38, 0.385, 1];
const TWO_INITIALS_MIN_SIZE = 30;

interface AvatarProps {
  /** The id of a user or a server. It selects the colour. */
  id: string;
  name: string;
  size: number;
  color?: IdentityColor;
  /** A backend path. The initials show until the image has loaded. */
  imageUrl?: string;
}

export function Avatar({
  id,
  name,
  size,
  color = getIdentityColor(id),
  imageUrl,
}: AvatarProps): ReactElement {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const handleLoad = useCallback(() => setLoadedUrl(imageUrl), [imageUrl]);
  // The initials would show through a transparent image.
  const isImageLoaded = imageUrl !== undefined && imageUrl === loadedUrl;
  const initials = getInitials(name);
  const hasTwoInitials = size >= TWO_INITIALS_MIN_SIZE;
  const fontSize = size * (hasTwoInitials ? 0.36 : 0.45);
  return (
    <Tile color={color} size={size}>
      <GradientFill colors={HIGHLIGHT_COLORS} locations={HIGHLIGHT_LOCATIONS} angle={135} />
      {!isImageLoaded && (
        <Text
          variant="title"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {hasTwoInitials ? initials : Array.from(initials)[0]}
        </Text>
      )}
      {imageUrl !== undefined && (
        <BackendImage path={imageUrl} radius={size * avatarRadiusRatio} onLoad={handleLoad} />
      )}
    </Tile>
  );
}
