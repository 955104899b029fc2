import { partialMatchKey, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listCachedServers, serverQueryKeys } from '../services/serverQueries';

/** Calls `handler` for each server channel that is deleted or that the user can no longer view. */
export function useChannelRemoval(handler: (channelId: string) => void): void {
  const queryClient = useQueryClient();
  const handleRemoval = useEffectEvent(handler);

  useEffect(() => {
    const collectChannelIds = (): Set<string> =>
      new Set(
        listCachedServers(queryClient).flatMap(({ channels }) => channels.map(({ id }) => id)),
      );
    let channelIds = collectChannelIds();

    return queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isServer = partialMatchKey(query.queryKey as QueryKey, serverQueryKeys.details);
      if (isServer && (type === 'updated' || type === 'removed')) {
        const previousIds = channelIds;
        channelIds = collectChannelIds();
        [...previousIds].filter(id => !channelIds.has(id)).forEach(id => handleRemoval(id));
      }
    });
  }, [queryClient]);
}
