import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Dialog } from '@shared/components/Dialog';
import type { IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import type { IdentityColor } from '@shared/theme/tokens';
import { useNotices } from '../hooks/useNotices';

const illustrations: Record<Schemas['NoticeKind'], { icon: IconName; color: IdentityColor }> = {
  warn: { icon: 'alert', color: 'amber' },
  mute: { icon: 'microphone-off', color: 'amber' },
  unmute: { icon: 'microphone', color: 'blue' },
  kick: { icon: 'exit-run', color: 'coral' },
  ban: { icon: 'gavel', color: 'coral' },
  safetyWarning: { icon: 'shield-alert', color: 'amber' },
  contentRemoval: { icon: 'message-off', color: 'coral' },
  serverRemoval: { icon: 'shield-remove', color: 'coral' },
};

/** Tells the user, one notice at a time, what moderators or the safety team did and why. Mount it once. */
export function NoticeDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { notice, acknowledgeNotice } = useNotices();
  if (!notice) {
    return null;
  }
  const { kind, reason, mutedUntil } = notice;
  const title = t(`notice.titles.${kind}`, { name: notice.serverName });

  return (
    <Dialog
      key={notice.id}
      label={title}
      actions={
        <Button
          isCompact
          label={t('notice.acknowledge')}
          onPress={() => acknowledgeNotice(notice.id)}
        />
      }
    >
      <IconTile {...illustrations[kind]} size={52} />
      <View className="gap-1">
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatDayAndTime(t, notice.createdAt)}
        </Text>
      </View>
      <Text color="textSecondary">
        {t(`notice.descriptions.${kind}`, { date: new Date(mutedUntil ?? notice.createdAt) })}
      </Text>
      {reason !== undefined && (
        <View className="gap-1 rounded-input bg-background p-3.5">
          <Text variant="overline" color="textTertiary">
            {t('moderation.reason')}
          </Text>

          <Text>{reason}</Text>
        </View>
      )}
    </Dialog>
  );
}
