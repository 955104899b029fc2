import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { FRAME_SCALE, frames } from '@shared/cosmetics/art';
import { Avatar } from './Avatar';

/** A user's avatar in their equipped frame, which extends beyond `size`. */
export function UserAvatar({ user, size }: { user: Schemas['User']; size: number }): ReactElement {
  const frameId = user.appearance?.frame ?? '';
  const Frame = frames[frameId];
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Avatar id={user.id} name={user.username} size={size} />
      {Frame && (
        <View aria-hidden testID={`frame-${frameId}`} className="pointer-events-none absolute">
          <Frame width={size * FRAME_SCALE} height={size * FRAME_SCALE} />
        </View>
      )}
    </View>
  );
}
