import { useQueryClient } from '@tanstack/react-query';
import { useChannelRemoval } from '@features/server';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { type History, listMessages } from '../services/history';
import { getHistoryKey, type HistoryCache, persistedHistoryQuery } from '../services/HistoryCache';

/** Applies bans, lost channels and changed members to the cached messages. */
export function useModerationEvents(historyCache: HistoryCache): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('message:delete-bulk', ({ channelId, ids }) =>
    ids.forEach(id => historyCache.deleteMessage({ id, channelId })),
  );
  // A message carries the nickname and the role colour of its author.
  useRealtimeEvent('member:update', ({ userId }) => {
    void queryClient.invalidateQueries({
      queryKey: persistedHistoryQuery.keyPrefix,
      predicate: ({ state }) =>
        state.data !== undefined &&
        listMessages(state.data as History).some(({ author }) => author.id === userId),
    });
  });
  useChannelRemoval(channelId => queryClient.removeQueries({ queryKey: getHistoryKey(channelId) }));
}
