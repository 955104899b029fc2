import { useFriendEvents } from '@features/friend';
import { useThreadEvents } from '@features/thread';
import { useQuestEvents } from '@features/quest';
import { useMemberEvents } from '@features/member';
import { useServerEvents } from '@features/server';
import { useUnreadEvents } from '@features/unread';
import { useAccountSync } from '@features/user';

/** Mounts, once per account, the subscriptions of features that have no provider. */
export function AccountSubscriptions(): null {
  useAccountSync();
  useFriendEvents();
  useThreadEvents();
  useQuestEvents();
  useServerEvents();
  useMemberEvents();
  useUnreadEvents();
  return null;
}
