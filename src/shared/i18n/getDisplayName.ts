import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';

/** Returns the username, or the translated placeholder of an erased account. */
export function getDisplayName(t: TFunction, user: Schemas['User']): string {
  return user.appearance?.isDeleted ? t('profile.deletedUser') : user.username;
}
