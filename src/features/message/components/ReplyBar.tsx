import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { Text } from '@shared/components/Text';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { formatReplyPreview } from '../messagePreview';

interface ReplyBarProps {
  reply: Schemas['ReplyPreview'];
  onCancel: () => void;
}

export function ReplyBar({ reply, onCancel }: ReplyBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mb-2 flex-row items-center gap-2.5 rounded-card bg-surface1 py-1 ps-4 pe-1">
      <Icon name="reply" size={20} color="primary" />
      <View className="flex-1">
        <Text variant="labelSmall" color="primary" numberOfLines={1}>
          {t('reply.replyingTo', { name: reply.authorNickname ?? getDisplayName(t, reply.author) })}
        </Text>
        <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
          {formatReplyPreview(t, reply)}
        </Text>
      </View>
      <IconButton icon="close" color="textSecondary" label={t('reply.cancel')} onPress={onCancel} />
    </View>
  );
}
