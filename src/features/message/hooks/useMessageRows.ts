import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import { buildMessageRows, type MessageRowModel } from '../messageRows';
import { type History, listMessages } from '../services/history';
import { getHistoryKey } from '../services/HistoryCache';
import { useMessaging } from './useMessaging';

interface MessageRows {
  query: UseInfiniteQueryResult<History>;
  rows: MessageRowModel[];
}

/** The history of a channel, followed by the user's queued messages. */
export function useMessageRows(channelId: string): MessageRows {
  const { http } = useAccountScope();
  const { historyCache, outbox } = useMessaging();
  const currentUser = useCurrentUser();

  // A refetch loads the newest page and follows its cursor for as many pages as were cached,
  // so the result has no gap and reflects the edits and deletions that were missed.
  const query: UseInfiniteQueryResult<History> = useInfiniteQuery({
    queryKey: getHistoryKey(channelId),
    queryFn: ({ pageParam: cursor }) =>
      http('get', '/channels/{channelId}/messages', { path: { channelId }, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
  const messages = useMemo(() => (query.data ? listMessages(query.data) : []), [query.data]);
  const entries = useStore(
    outbox.store,
    useShallow(allEntries => allEntries.filter(entry => entry.channelId === channelId)),
  );

  // A send can be stored although its acknowledgement and its event were both lost.
  useEffect(() => {
    const ownMessages = messages.filter(({ author }) => author.id === currentUser.id);
    outbox.remove(ownMessages.map(({ clientId }) => clientId));
  }, [outbox, messages, currentUser.id]);

  useEffect(() => () => historyCache.releaseOlderPages(channelId), [historyCache, channelId]);

  const rows = useMemo(
    () => buildMessageRows(messages, entries, currentUser),
    [messages, entries, currentUser],
  );
  return { query, rows };
}
