import type { TFunction } from 'i18next';
import type { UnreadStatus } from './readState';

/** Returns the spoken form of a badge. In a DM, `mentionCount` counts every message. */
export function describeUnread(
  t: TFunction,
  { isUnread, mentionCount }: UnreadStatus,
  countUnit: 'mentions' | 'messages',
): string | undefined {
  if (mentionCount > 0) {
    return t(`unread.${countUnit}`, { count: mentionCount });
  }
  return isUnread ? t('unread.unread') : undefined;
}
