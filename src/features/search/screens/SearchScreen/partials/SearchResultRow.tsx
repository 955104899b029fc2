import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlockedUserIds } from '@features/friend';
import { formatMessagePreview } from '@features/message';
import { useServer } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { channelIcons } from '@shared/components/ChannelRow';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getNameColor } from '@shared/theme/nameColor';
import { buildExcerpt } from '../../../excerpt';

interface SearchResultRowProps {
  message: Schemas['Message'];
  serverId?: string;
  search: string;
  onPress: () => void;
}

export function SearchResultRow({
  message,
  serverId,
  search,
  onPress,
}: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { author } = message;
  const isBlocked = useBlockedUserIds().includes(author.id);

  return (
    <Touchable
      accessibilityHint={t('search.openHint')}
      onPress={onPress}
      className="mx-4 mt-2 flex-row gap-3 rounded-card bg-surface1 p-3"
    >
      <View aria-hidden>
        <UserAvatar user={author} size={40} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text
            variant="titleSmall"
            numberOfLines={1}
            className="shrink"
            style={{ color: getNameColor(author, message.authorColor) }}
          >
            {message.authorNickname ?? getDisplayName(t, author)}
          </Text>
          {serverId !== undefined && (
            <ChannelName serverId={serverId} channelId={message.channelId} />
          )}
        </View>
        {isBlocked ? (
          <Text color="textTertiary">{t('block.blockedMessage')}</Text>
        ) : (
          <Text color="textSecondary" numberOfLines={3}>
            {buildExcerpt(formatMessagePreview(t, message), search).map(
              ({ text, isMatch }, index) =>
                isMatch ? (
                  <Text key={index} variant="labelStrong" className="bg-primaryContainer">
                    {text}
                  </Text>
                ) : (
                  text
                ),
            )}
          </Text>
        )}
        <Text variant="caption" color="textTertiary">
          {formatDayAndTime(t, message.createdAt)}
        </Text>
      </View>
    </Touchable>
  );
}

function ChannelName({
  serverId,
  channelId,
}: {
  serverId: string;
  channelId: string;
}): ReactElement | null {
  const channel = useServer(serverId).data?.channels.find(({ id }) => id === channelId);
  if (!channel) {
    return null;
  }
  return (
    <View className="max-w-[45%] flex-row items-center gap-0.5">
      <Icon name={channelIcons[channel.type]} size={14} color="textTertiary" />
      <Text variant="caption" color="textTertiary" numberOfLines={1} className="shrink">
        {channel.name}
      </Text>
    </View>
  );
}
