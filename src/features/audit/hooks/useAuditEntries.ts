import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';

export function useAuditEntries(serverId: string): UseInfiniteQueryResult<Schemas['AuditEntry'][]> {
  const { http } = useAccountScope();
  return useInfiniteQuery({
    queryKey: ['audit-entries', serverId],
    queryFn: ({ pageParam: cursor }) =>
      http('get', '/servers/{serverId}/audit-entries', { path: { serverId }, query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    // No event updates the log, so each visit fetches it.
    gcTime: 0,
  });
}
