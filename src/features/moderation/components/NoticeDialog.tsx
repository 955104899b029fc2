import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import type { IconName } from '@shared/components/Icon';
import { ModalLayer } from '@shared/components/ModalLayer';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { type IdentityColor, shadows } from '@shared/theme/tokens';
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
  useEffect(() => notice && Keyboard.dismiss(), [notice]); // It would cover the button.
  if (!notice) {
    return null;
  }
  const { kind, reason, mutedUntil } = notice;
  const title = t(`notice.titles.${kind}`, { name: notice.serverName });

  return (
    <Portal>
      <ModalLayer>
        <Modal visible dismissable={false} dismissableBackButton={false}>
          <View
            role="alertdialog"
            aria-label={title}
            className="mx-8 gap-3 rounded-sheet bg-surface2 p-5"
            style={{ boxShadow: shadows.floating }}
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
                <ScrollView className="max-h-40">
                  <Text>{reason}</Text>
                </ScrollView>
              </View>
            )}
            <Button
              isCompact
              label={t('notice.acknowledge')}
              onPress={() => acknowledgeNotice(notice.id)}
              className="mt-1"
            />
          </View>
        </Modal>
      </ModalLayer>
    </Portal>
  );
}
