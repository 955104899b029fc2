import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { usePagedQuery } from '@shared/api/usePagedQuery';
import type { SearchScope } from '@shared/navigation/routes';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';

/** The messages of `scope` that match `search`. An edit or a deletion of one refetches them. */
export function useMessageSearch(
  scope: SearchScope,
  search: string,
): UseInfiniteQueryResult<Schemas['Message'][]> {
  const { http } = useAccountScope();
  const results = usePagedQuery(['search', scope, search], cursor => {
    const query = { query: search, cursor };
    return 'serverId' in scope
      ? http('get', '/servers/{serverId}/search', { path: scope, query })
      : http('get', '/channels/{channelId}/search', { path: scope, query });
  });

  function refetchIfListed({ id }: { id: string }): void {
    if (results.data?.some(message => message.id === id)) {
      void results.refetch();
    }
  }

  useRealtimeEvent('message:edit', refetchIfListed);
  useRealtimeEvent('message:delete', refetchIfListed);
  useRealtimeEvent('message:delete-bulk', () => void results.refetch());
  return results;
}
