import type { ReactElement } from 'react';
import { VoiceChannelRow } from '@features/voice';
import type { Schemas } from '@shared/api/types';
import { ChannelRow } from '@shared/components/ChannelRow';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface ChannelListRowProps {
  server: Schemas['Server'];
  channel: Schemas['Channel'];
}

export function ChannelListRow({ server, channel }: ChannelListRowProps): ReactElement {
  const navigation = useStackNavigation();
  return channel.type === 'voice' ? (
    <VoiceChannelRow server={server} channel={channel} />
  ) : (
    <ChannelRow
      channel={channel}
      onPress={() => navigation.navigate('Channel', { serverId: server.id, channelId: channel.id })}
    />
  );
}
