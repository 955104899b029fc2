import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import { getDisplayName } from '@shared/i18n/getDisplayName';

export function listOtherMembers(
  thread: Schemas['DMThread'],
  currentUserId: string,
): Schemas['User'][] {
  return thread.members.filter(({ id }) => id !== currentUserId);
}

/** A thread without a name is named after its other members, or after its only member. */
export function getThreadName(
  t: TFunction,
  thread: Schemas['DMThread'],
  currentUserId: string,
): string {
  const others = listOtherMembers(thread, currentUserId);
  return (
    thread.name ??
    (others.length > 0 ? others : thread.members).map(user => getDisplayName(t, user)).join(', ')
  );
}
