import { useFriendEvents } from '@features/friend';
import { useLinkedAccountEvents } from '@features/linkedAccount';
import { useMemberEvents } from '@features/member';
import { useQuestEvents } from '@features/quest';
import { useServerEvents } from '@features/server';
import { useThreadEvents } from '@features/thread';
import { useUnreadEvents } from '@features/unread';
import { useAccountSync, useProfileEvents } from '@features/user';

/** Mounts, once per account, the subscriptions of features that have no provider. */
export function AccountSubscriptions(): null {
  useAccountSync();
  useProfileEvents();
  useLinkedAccountEvents();
  useFriendEvents();
  useThreadEvents();
  useQuestEvents();
  useServerEvents();
  useMemberEvents();
  useUnreadEvents();
  return null;
}
