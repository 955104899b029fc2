import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import {
  refreshServer,
  removeServerFromList,
  serverQueryKeys,
  updateServer,
} from '../services/serverQueries';

interface ServerCache {
  store: (server: Schemas['Server']) => void;
  refresh: () => Promise<void>;
  /** Shows `change` while `request` is in flight, and undoes it when the request fails. */
  applyOptimistically: (
    change: Partial<Schemas['Server']>,
    request: Promise<unknown>,
  ) => Promise<void>;
  remove: () => void;
}

/** Shows the result of a write without waiting for its event. */
export function useServerCache(serverId: string): ServerCache {
  const queryClient = useQueryClient();
  const queryKey = serverQueryKeys.getDetail(serverId);
  return {
    store: server => void queryClient.setQueryData(queryKey, server),
    refresh: () => refreshServer(queryClient, serverId),
    applyOptimistically: async (change, request) => {
      const previousServer = queryClient.getQueryData(queryKey);
      updateServer(queryClient, serverId, () => change);
      try {
        await request;
      } catch (error) {
        queryClient.setQueryData(queryKey, previousServer);
        void refreshServer(queryClient, serverId);
        throw error;
      }
    },
    remove: () => removeServerFromList(queryClient, serverId),
  };
}
