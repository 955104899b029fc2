import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';

/** Returns, for example, "Expires Jan 17, 3:00 PM · 5 uses". */
export function describeInviteLimits(
  t: TFunction,
  { expiresAt, maxUses }: Pick<Schemas['Invite'], 'expiresAt' | 'maxUses'>,
): string {
  const expiry =
    expiresAt === undefined
      ? t('invite.neverExpires')
      : t('invite.expires', { date: new Date(expiresAt) });
  const uses =
    maxUses === undefined ? t('invite.unlimitedUses') : t('invite.uses', { count: maxUses });
  return `${expiry} · ${uses}`;
}
