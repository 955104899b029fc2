import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { StackRoutes } from '@shared/navigation/routes';
import { serverQueryKeys } from '../services/serverQueries';
import { useServerList } from './useServers';

/**
 * Closes the screens and drops the queries of each server that leaves the user's list, whether
 * through an event or through the refetch after a reconnection.
 */
export function useLostServerCleanup(
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>,
): void {
  const queryClient = useQueryClient();
  const servers = useServerList().data?.items;

  useEffect(() => {
    if (!servers) {
      return;
    }
    const lostIds = queryClient
      .getQueriesData({ queryKey: serverQueryKeys.details })
      .map(([queryKey]) => queryKey.at(-1))
      .filter(serverId => !servers.some(({ id }) => id === serverId));
    if (lostIds.length === 0) {
      return;
    }
    const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
    const routes = state?.routes.filter(
      ({ params = {} }) => !('serverId' in params && lostIds.includes(params.serverId)),
    );
    if (state && routes && routes.length < state.routes.length) {
      navigationRef.reset({ ...state, routes, index: routes.length - 1 });
    }
    queryClient.removeQueries({
      predicate: ({ queryKey }) => queryKey.some(part => lostIds.includes(part)),
    });
  }, [servers, queryClient, navigationRef]);
}
