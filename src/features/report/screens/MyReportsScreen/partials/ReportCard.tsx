import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Avatar } from '@shared/components/Avatar';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { UserAvatar } from '@shared/components/UserAvatar';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { ColorToken } from '@shared/theme/tokens';

const AVATAR_SIZE = 40;

const statusAppearances: Record<Schemas['ReportStatus'], { icon: IconName; color: ColorToken }> = {
  open: { icon: 'clock-outline', color: 'warning' },
  actioned: { icon: 'shield-check', color: 'primary' },
  dismissed: { icon: 'shield-outline', color: 'textSecondary' },
};

export function ReportCard({ report }: { report: Schemas['Report'] }): ReactElement {
  const { t } = useTranslation();
  const { user, serverName = '', targetType, targetId, reason, note, status, createdAt } = report;
  const name = user ? getDisplayName(t, user) : serverName;
  const { icon, color } = statusAppearances[status];

  return (
    <View accessible className="mx-4 mb-2 gap-3 rounded-card bg-surface1 p-3.5">
      <View className="flex-row items-center gap-3">
        {user ? (
          <UserAvatar hasFrame={false} user={user} size={AVATAR_SIZE} />
        ) : (
          <Avatar id={targetId} name={serverName} size={AVATAR_SIZE} />
        )}
        <View className="flex-1">
          <Text variant="titleSmall" numberOfLines={2}>
            {t(`report.subjects.${targetType}`, { name })}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {`${t(`report.reasons.${reason}`)} · ${formatDayAndTime(t, createdAt)}`}
          </Text>
        </View>
      </View>
      {note ? (
        <Text color="textSecondary" numberOfLines={4}>
          {note}
        </Text>
      ) : null}
      <View className="flex-row gap-2.5 rounded-control bg-surface2 px-3 py-2.5">
        <Icon name={icon} size={18} color={color} />
        <View className="flex-1">
          <Text variant="labelSmall" color={color}>
            {t(`report.statuses.${status}`)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t(`report.outcomes.${status}`)}
          </Text>
        </View>
      </View>
    </View>
  );
}
