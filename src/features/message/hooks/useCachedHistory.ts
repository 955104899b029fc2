import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useCurrentUser } from '@shared/account/AccountContext';
import { buildMessageRows, type MessageRowModel } from '../messageRows';
import { type History, listMessages } from '../services/history';
import { getHistoryKey } from '../services/HistoryCache';
import { useMessaging } from './useMessaging';

export interface CachedHistory {
  rows: MessageRowModel[];
  isStartLoaded: boolean;
}

/** The rows of `channelId` at the first render, if it has any. It neither fetches nor subscribes. */
export function useCachedHistory(channelId: string): CachedHistory | undefined {
  const queryClient = useQueryClient();
  const { outbox } = useMessaging();
  const currentUser = useCurrentUser();

  function readHistory(): CachedHistory | undefined {
    const history = queryClient.getQueryData<History>(getHistoryKey(channelId));
    if (!history) {
      return undefined;
    }
    const entries = outbox.store.getState().filter(entry => entry.channelId === channelId);
    const rows = buildMessageRows(listMessages(history), entries, currentUser);
    const isStartLoaded = history.pages.at(-1)?.nextCursor === undefined;
    return rows.length > 0 ? { rows, isStartLoaded } : undefined;
  }

  return useState(readHistory)[0];
}
