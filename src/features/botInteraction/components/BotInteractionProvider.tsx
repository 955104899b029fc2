import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { InteractionTrackerContext } from '../hooks/useInteraction';
import { InteractionTracker } from '../services/InteractionTracker';

export function BotInteractionProvider({ children }: { children: ReactNode }): ReactElement {
  const { http } = useAccountScope();
  const [tracker] = useState(
    () =>
      new InteractionTracker((channelId, body) =>
        http('post', '/channels/{channelId}/interactions', { path: { channelId }, body }),
      ),
  );
  useRealtimeEvent('interaction:end', event => tracker.endInteraction(event));
  useRealtimeEvent('private-reply:new', reply => tracker.addReply(reply));
  useEffect(() => () => tracker.clearTimers(), [tracker]);
  return <InteractionTrackerContext value={tracker}>{children}</InteractionTrackerContext>;
}
