import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { describeSlowMode } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { UserCard } from '@shared/components/UserCard';
import { describeInviteLimits } from '@shared/i18n/describeInviteLimits';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { actionIcons } from '../../../actionIcons';

export function AuditEntryRow({ entry }: { entry: Schemas['AuditEntry'] }): ReactElement {
  const { t } = useTranslation();
  const { action, actor, targetUser, detail } = entry;
  return (
    <UserCard
      user={actor}
      title={t(`auditLog.actions.${action}`, {
        ...detail,
        actor: getDisplayName(t, actor),
        target: targetUser ? getDisplayName(t, targetUser) : detail.roleName,
      })}
      description={describeDetail(t, entry)}
      caption={formatDayAndTime(t, entry.createdAt)}
      trailing={<Icon name={actionIcons[action]} size={20} color="textTertiary" />}
    />
  );
}

function describeDetail(
  t: TFunction,
  { action, detail }: Schemas['AuditEntry'],
): string | undefined {
  const { reason, expiresAt, previousName, allowed = [], denied = [] } = detail;
  const isRoleUpdate = action === 'role_update';
  const joinNames = (permissions: Schemas['Permission'][]): string =>
    permissions.map(permission => t(`permissions.${permission}`)).join(', ');
  const lines = [
    action === 'invite_create' && describeInviteLimits(t, detail),
    action === 'slow_mode_update' && describeSlowMode(t, detail.slowModeSec ?? 0),
    detail.filterLevel && t(`filterLevel.names.${detail.filterLevel}`),
    action === 'member_mute' && expiresAt && t('mute.mutedUntil', { date: new Date(expiresAt) }),
    isRoleUpdate && previousName && t('auditLog.previousName', { name: previousName }),
    allowed.length > 0 &&
      t(isRoleUpdate ? 'auditLog.added' : 'auditLog.allowed', { names: joinNames(allowed) }),
    denied.length > 0 &&
      t(isRoleUpdate ? 'auditLog.removed' : 'auditLog.denied', { names: joinNames(denied) }),
    reason && t('auditLog.reason', { reason }),
  ].filter(Boolean);
  return lines.length > 0 ? lines.join('\n') : undefined;
}
