import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { FRAME_SCALE, frames } from '@shared/cosmetics/art';
import { getIdentityColor } from '@shared/theme/identity';
import { Avatar } from './Avatar';
import { IconTile } from './Tile';

interface UserAvatarProps {
  user: Schemas['User'];
  size: number;
  /** Pass false where avatars overlap or leave no room for a frame. */
  hasFrame?: boolean;
}

/** A user's picture or initials in their equipped frame, which extends beyond `size`. */
export function UserAvatar({ user, size, hasFrame = true }: UserAvatarProps): ReactElement {
  const { frame: frameId = '', avatarUrl, isBot, isDeleted } = user.appearance ?? {};
  const Frame = hasFrame ? frames[frameId] : undefined;
  if (isDeleted) {
    return <IconTile icon="account-off" color="slate" size={size} />;
  }
  if (isBot && avatarUrl === undefined) {
    return <IconTile icon="robot" color={getIdentityColor(user.id)} size={size} />;
  }
  const avatar = <Avatar id={user.id} name={user.username} size={size} imageUrl={avatarUrl} />;
  if (!Frame) {
    return avatar;
  }
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      {avatar}
      <View aria-hidden testID={`frame-${frameId}`} className="pointer-events-none absolute">
        <Frame width={size * FRAME_SCALE} height={size * FRAME_SCALE} />
      </View>
    </View>
  );
}
