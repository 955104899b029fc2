import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PresenceAvatar } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { UserAvatar } from '@shared/components/UserAvatar';
import { listOtherMembers } from '../threadName';

/** The other member of a DM, or two members of a group. */
export function ThreadAvatar({
  thread,
  size,
}: {
  thread: Schemas['DMThread'];
  size: number;
}): ReactElement {
  const currentUser = useCurrentUser();
  const [first = currentUser, second = currentUser] = listOtherMembers(thread, currentUser.id);
  if (!thread.isGroup) {
    return <PresenceAvatar user={first} size={size} />;
  }
  return (
    <View style={{ width: size, height: size }}>
      <UserAvatar hasFrame={false} user={first} size={size * 0.6} />
      <View className="absolute -bottom-0.5 -end-0.5 rounded-control bg-background p-0.5">
        <UserAvatar hasFrame={false} user={second} size={size * 0.6} />
      </View>
    </View>
  );
}
