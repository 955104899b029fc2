import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { UploadQueue } from '@features/attachment';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import { useNewMessages, useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { type Messaging, MessagingContext } from '../hooks/useMessaging';
import { useModerationEvents } from '../hooks/useModerationEvents';
import { useReplyTargetCleanup } from '../hooks/useReplyTarget';
import { createOutbox } from '../services/createOutbox';
import { HistoryCache } from '../services/HistoryCache';
import { TypingTracker } from '../services/TypingTracker';

/** Owns the account's outbox and uploads, and writes message events into the cache. */
export function MessagingProvider({ children }: { children: ReactNode }): ReactElement {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const { crashReporter } = useDevice();
  const currentUser = useCurrentUser();
  const [messaging] = useState((): Messaging => {
    const historyCache = new HistoryCache(queryClient);
    const outbox = createOutbox(scope, historyCache, crashReporter);
    const uploadQueue = new UploadQueue(scope, error => crashReporter.reportError(error));
    return { historyCache, outbox, typingTracker: new TypingTracker(), uploadQueue };
  });
  const { historyCache, outbox, typingTracker } = messaging;

  useEffect(() => scope.realtime.onConnect(() => outbox.drain()), [scope, outbox]);
  useEffect(() => () => typingTracker.clear(), [typingTracker]);

  useModerationEvents(historyCache);
  useReplyTargetCleanup();
  useNewMessages(messages => {
    historyCache.addMessages(messages);
    for (const { channelId, author, clientId } of messages) {
      typingTracker.remove({ channelId, user: author });
      if (author.id === currentUser.id) {
        outbox.remove([clientId]);
      }
    }
  });
  useRealtimeEvent('message:edit', message => historyCache.editMessage(message));
  useRealtimeEvent('message:delete', deletion => historyCache.deleteMessage(deletion));
  useRealtimeEvent('reaction:update', change =>
    historyCache.changeReactions(change, change.userId === currentUser.id),
  );
  useRealtimeEvent('typing', typing => {
    if (typing.user.id !== currentUser.id) {
      typingTracker.add(typing);
    }
  });

  return <MessagingContext value={messaging}>{children}</MessagingContext>;
}
