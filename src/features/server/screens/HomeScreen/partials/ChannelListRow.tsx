import type { ReactElement } from 'react';
import {
  describeUnread,
  UnreadBadge,
  useChannelsUnread,
  useNotificationLevel,
} from '@features/unread';
import { VoiceChannelRow } from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { ChannelRow } from '@shared/components/ChannelRow';
import { Icon } from '@shared/components/Icon';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface ChannelListRowProps {
  server: Schemas['Server'];
  channel: Schemas['Channel'];
}

export function ChannelListRow({ server, channel }: ChannelListRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unread = useChannelsUnread([channel.id]);
  const isSilenced = useNotificationLevel(channel.id) === 'none';
  return channel.type === 'voice' ? (
    <VoiceChannelRow server={server} channel={channel} />
  ) : (
    <ChannelRow
      channel={channel}
      isUnread={unread.isUnread}
      statusDescription={isSilenced ? t('unread.silenced') : describeUnread(t, unread, 'mentions')}
      trailing={
        isSilenced ? (
          <Icon name="bell-off-outline" size={16} color="textTertiary" />
        ) : (
          <UnreadBadge count={unread.mentionCount} />
        )
      }
      onPress={() => navigation.navigate('Channel', { serverId: server.id, channelId: channel.id })}
    />
  );
}
