import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlockedUserIds } from '@features/friend';
import { formatMessagePreview, useTypingUsernames } from '@features/message';
import { getThreadName, ThreadAvatar } from '@features/thread';
import {
  describeUnread,
  UnreadBadge,
  useChannelsUnread,
  useNotificationLevel,
} from '@features/unread';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { describeCall } from '@shared/i18n/describeCall';
import { formatTime, isSameDay } from '@shared/i18n/formatDay';
import { getDisplayName } from '@shared/i18n/getDisplayName';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { joinLabelParts } from '@shared/utils/joinLabelParts';

export function ThreadRow({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const currentUser = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const unread = useChannelsUnread([thread.id]);
  const isSilenced = useNotificationLevel(thread.id) === 'none';
  const isTyping = useTypingUsernames(thread.id).length > 0;
  const previewColor = unread.isUnread ? 'text' : 'textTertiary';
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
    const text = formatMessagePreview(t, message);
    if (message.author.id === currentUser.id) {
      return t('dm.ownPreview', { text });
    }
    return thread.isGroup
      ? t('dm.groupPreview', { username: getDisplayName(t, message.author), text })
      : text;
  }

  const name = getThreadName(t, thread, currentUser.id);
  const status = isSilenced ? t('unread.silenced') : describeUnread(t, unread, 'messages');
  const preview = isTyping ? t('typing.preview') : describeLastMessage();
  const time = isSameDay(date, new Date())
    ? formatTime(t, date.toISOString())
    : t('time.shortDate', { date });

  return (
    <Touchable
      aria-label={joinLabelParts(name, status, time, preview)}
      onPress={() => navigation.navigate('DirectMessage', { channelId: thread.id })}
      className="min-h-[72px] flex-row items-center gap-3.5 px-4 py-2 active:bg-surface1"
    >
      <ThreadAvatar thread={thread} size={50} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text
            variant="titleSmall"
            color={unread.isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </Text>
          <Text variant="caption" color={unread.isUnread ? 'primary' : 'textTertiary'}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          {thread.lastMessage?.call?.status === 'missed' && !isTyping && (
            <Icon name="phone-missed" size={18} color="danger" />
          )}
          <Text color={isTyping ? 'primary' : previewColor} numberOfLines={1} className="flex-1">
            {preview}
          </Text>
          {isSilenced && <Icon name="bell-off-outline" size={18} color="textTertiary" />}
          <UnreadBadge count={unread.mentionCount} />
        </View>
      </View>
    </Touchable>
  );
}
