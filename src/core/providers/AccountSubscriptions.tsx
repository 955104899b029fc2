import { useQuestEvents } from '@features/quest';
import { useServerEvents } from '@features/server';
import { useAccountSync } from '@features/user';

/** Mounts, once per account, the subscriptions of features that have no provider. */
export function AccountSubscriptions(): null {
  useAccountSync();
  useQuestEvents();
  useServerEvents();
  return null;
}
