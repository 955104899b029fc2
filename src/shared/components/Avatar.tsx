import { type ReactElement, useCallback, useState } from 'react';
import { getIdentityColor } from '@shared/theme/identity';
import { avatarRadiusRatio, type IdentityColor } from '@shared/theme/tokens';
import { getInitials } from '@shared/utils/text';
import { BackendImage } from './BackendImage';
import { Text } from './Text';
import { Tile } from './Tile';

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
    <Tile color={color} size={size} hasHighlight>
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
