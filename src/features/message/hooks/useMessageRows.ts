import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import { buildMessageRows, type MessageRowModel } from '../messageRows';
import { type History, listMessages } from '../services/history';
import { getHistoryKey, getWindowKeyPrefix } from '../services/HistoryCache';
import { useHistoryRetention } from './useHistoryRetention';
import { useMessaging } from './useMessaging';

interface MessageRows {
  query: UseInfiniteQueryResult<History>;
  rows: MessageRowModel[];
}

interface PageParameters {
  cursor?: string;
  after?: string;
  around?: string;
}

/**
 * The history of a channel, followed by the user's queued messages. With `anchorId` it starts
 * around that message, and the previous pages of the query are the newer ones.
 */
export function useMessageRows(channelId: string, anchorId?: string): MessageRows {
  const { http } = useAccountScope();
  const { outbox } = useMessaging();
  const currentUser = useCurrentUser();
  const initialPageParam: PageParameters = { around: anchorId };

  // A refetch loads the newest page and follows its cursor for as many pages as were cached,
  // so the result has no gap and reflects the edits and deletions that were missed.
  const query: UseInfiniteQueryResult<History> = useInfiniteQuery({
    queryKey: anchorId ? [...getWindowKeyPrefix(channelId), anchorId] : getHistoryKey(channelId),
    queryFn: ({ pageParam }) =>
      http('get', '/channels/{channelId}/messages', { path: { channelId }, query: pageParam }),
    initialPageParam,
    getNextPageParam: ({ nextCursor }): PageParameters | undefined =>
      nextCursor === undefined ? undefined : { cursor: nextCursor },
    getPreviousPageParam: ({ newerCursor }): PageParameters | undefined =>
      newerCursor === undefined ? undefined : { after: newerCursor },
    gcTime: anchorId ? 0 : Infinity,
  });
  const isEndLoaded = query.data ? !query.hasPreviousPage : !anchorId;
  const messages = useMemo(() => (query.data ? listMessages(query.data) : []), [query.data]);
  const entries = useStore(
    outbox.store,
    useShallow(allEntries =>
      allEntries.filter(
        entry => entry.channelId === channelId && (isEndLoaded || entry.operation.type !== 'send'),
      ),
    ),
  );

  // A send can be stored although its acknowledgement and its event were both lost.
  useEffect(() => {
    const ownMessages = messages.filter(({ author }) => author.id === currentUser.id);
    outbox.remove(ownMessages.map(({ clientId }) => clientId));
  }, [outbox, messages, currentUser.id]);

  useHistoryRetention(channelId);

  const rows = useMemo(
    () => buildMessageRows(messages, entries, currentUser),
    [messages, entries, currentUser],
  );
  return { query, rows };
}
