import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBlockedUserIds } from '@features/friend';
import { getThreadName, ThreadAvatar } from '@features/thread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { describeCall } from '@shared/i18n/describeCall';
import { isSameDay } from '@shared/i18n/formatDay';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

export function ThreadRow({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const currentUser = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const date = new Date(thread.lastActivityAt);

  function describeLastMessage(): string {
    const message = thread.lastMessage;
    if (!message) {
      return t('server.memberCount', { count: thread.members.length });
    }
    if (blockedUserIds.includes(message.author.id)) {
      return t('block.blockedMessage');
    }
    if (message.call) {
      return describeCall(t, message.call);
    }
    const text = message.content;
    if (message.author.id === currentUser.id) {
      return t('dm.ownPreview', { text });
    }
    return thread.isGroup
      ? t('dm.groupPreview', { username: message.author.username, text })
      : text;
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('DirectMessage', { channelId: thread.id })}
      className="min-h-[72px] flex-row items-center gap-3.5 px-4 active:bg-surface1"
    >
      <ThreadAvatar thread={thread} size={50} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text variant="titleSmall" numberOfLines={1} className="flex-1">
            {getThreadName(thread, currentUser.id)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {t(isSameDay(date, new Date()) ? 'time.time' : 'time.shortDate', { date })}
          </Text>
        </View>
        <Text color="textTertiary" numberOfLines={1}>
          {describeLastMessage()}
        </Text>
      </View>
    </Touchable>
  );
}
