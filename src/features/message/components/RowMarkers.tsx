import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { TextButton } from '@shared/components/TextButton';
import { formatDay, formatTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import { colors, radii } from '@shared/theme/tokens';

const UNREAD_TINT = [`${colors.dangerFill}47`, `${colors.dangerFill}00`];

export function DayMarker({ date }: { date: Date }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mb-1 mt-3 self-center rounded-pill bg-surface1 px-3 py-1">
      <Text role="heading" variant="caption" color="textTertiary">
        {formatDay(t, date)}
      </Text>
    </View>
  );
}

export function UnreadMarker({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID="unread-marker"
      className="mx-4 mt-2 flex-row items-center gap-2 px-2.5 py-1"
    >
      <Gradient colors={UNREAD_TINT} angle={90} radius={radii.tag} />
      <Text variant="overline" color="danger">
        {t('message.new')}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('message.newSince', { time: formatTime(t, timestamp) })}
      </Text>
    </View>
  );
}

export function BlockedMessage({ onShow }: { onShow: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-4">
      <View className="w-10 items-center">
        <Icon name="cancel" size={18} color="textTertiary" />
      </View>
      <Text color="textTertiary" className="flex-1">
        {t('block.blockedMessage')}
      </Text>
      <TextButton label={t('message.showBlocked')} onPress={onShow} />
    </View>
  );
}

export function HeldMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 pb-1 pt-0.5">
      <Icon name="eye-off-outline" size={14} color="warning" />
      <Text variant="caption" color="warning" className="shrink">
        {t('message.held')}
      </Text>
    </View>
  );
}
