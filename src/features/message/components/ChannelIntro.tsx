import { type ReactElement, useState } from 'react';
import { CloseTicketBar, TicketPanel } from '@features/ticket';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';

interface ChannelIntroProps {
  server: Schemas['Server'];
  channel: Schemas['Channel'];
}

/** What stays above the messages of a server channel: its topic and its ticket controls. */
export function ChannelIntro({
  server: { id: serverId, ticketConfig },
  channel,
}: ChannelIntroProps): ReactElement {
  const [isTopicExpanded, setIsTopicExpanded] = useState(false);
  return (
    <>
      {channel.topic !== undefined && (
        <Touchable
          aria-expanded={isTopicExpanded}
          hitSlop={9}
          onPress={() => setIsTopicExpanded(!isTopicExpanded)}
          className="bg-surface1 px-4 pb-2"
        >
          <Text
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={isTopicExpanded ? undefined : 1}
          >
            {channel.topic}
          </Text>
        </Touchable>
      )}
      {ticketConfig?.panelChannelId === channel.id && (
        <TicketPanel serverId={serverId} buttonLabel={ticketConfig.buttonLabel} />
      )}
      {channel.type === 'ticket' && <CloseTicketBar serverId={serverId} channelId={channel.id} />}
    </>
  );
}
