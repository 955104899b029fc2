import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useNewMessages, useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { THREADS_KEY, useRefetchThreads } from './useThreads';

type ThreadList = Schemas['DMThreadList'];

function applyMessage(list: ThreadList, message: Schemas['Message'], isNew: boolean): ThreadList {
  const thread = list.items.find(({ id }) => id === message.channelId);
  const last = thread?.lastMessage;
  const isNewer = isNew && message.sequence > (last?.sequence ?? 0);
  const isRevision = message.id === last?.id && message.revision > last.revision;
  if (!thread || message.filtered || !(isNewer || isRevision)) {
    return list;
  }
  const updated = { ...thread, lastMessage: message, lastActivityAt: message.createdAt };
  const items = list.items.map(item => (item === thread ? updated : item));
  return {
    items: items.sort((a, b) => Date.parse(b.lastActivityAt) - Date.parse(a.lastActivityAt)),
  };
}

export function useThreadEvents(): void {
  const queryClient = useQueryClient();
  const refetchThreads = useRefetchThreads();
  const updateList = (update: (list: ThreadList) => ThreadList): void =>
    updateCachedQuery(queryClient, THREADS_KEY, update);

  useRealtimeEvent('dm:update', () => void refetchThreads());
  useNewMessages(messages =>
    updateList(list =>
      messages.reduce((result, message) => applyMessage(result, message, true), list),
    ),
  );
  useRealtimeEvent('message:edit', message =>
    updateList(list => applyMessage(list, message, false)),
  );
  useRealtimeEvent('message:delete', ({ id }) => {
    // Only the backend knows the message before a deleted preview.
    if (
      queryClient
        .getQueryData<ThreadList>(THREADS_KEY)
        ?.items.some(({ lastMessage }) => lastMessage?.id === id)
    ) {
      void refetchThreads();
    }
  });
}
