import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { describeInviteLimits } from '@shared/i18n/describeInviteLimits';
import { formatDay } from '@shared/i18n/formatDay';

const actionIcons: Record<Schemas['AuditAction'], IconName> = {
  server_create: 'flag-variant-outline',
  invite_create: 'link-variant',
  message_delete: 'trash-can-outline',
};

export function AuditEntryRow({ entry }: { entry: Schemas['AuditEntry'] }): ReactElement {
  const { t } = useTranslation();
  const { action, actor, targetUser, detail } = entry;
  const date = new Date(entry.createdAt);

  return (
    <View
      accessible
      className="mx-4 mb-2 flex-row items-center gap-3 rounded-card bg-surface1 p-3.5"
    >
      <Avatar id={actor.id} name={actor.username} size={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">
          {t(`auditLog.actions.${action}`, {
            ...detail,
            actor: actor.username,
            target: targetUser?.username,
          })}
        </Text>
        {action === 'invite_create' && (
          <Text variant="bodySmall" color="textSecondary">
            {describeInviteLimits(t, detail)}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {t('time.dayAndTime', { dayLabel: formatDay(t, date), date })}
        </Text>
      </View>
      <Icon name={actionIcons[action]} size={20} color="textTertiary" />
    </View>
  );
}
