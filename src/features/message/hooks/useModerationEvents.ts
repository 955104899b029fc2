import { useQueryClient } from '@tanstack/react-query';
import { useChannelRemoval } from '@features/server';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { getHistoryKey, type HistoryCache } from '../services/HistoryCache';

/** Drops the cached messages that a ban deleted, and those of a channel that the user lost. */
export function useModerationEvents(historyCache: HistoryCache): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('message:delete-bulk', ({ channelId, ids }) =>
    ids.forEach(id => historyCache.deleteMessage({ id, channelId })),
  );
  useChannelRemoval(channelId => queryClient.removeQueries({ queryKey: getHistoryKey(channelId) }));
}
