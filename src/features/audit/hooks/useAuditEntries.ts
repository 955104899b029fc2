import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { usePagedQuery } from '@shared/api/usePagedQuery';

export interface AuditFilter {
  actorId?: string;
  action?: Schemas['AuditAction'];
}

export function useAuditEntries(
  serverId: string,
  filter: AuditFilter,
): UseInfiniteQueryResult<Schemas['AuditEntry'][]> {
  const { http } = useAccountScope();
  return usePagedQuery(['audit-entries', serverId, filter], cursor =>
    http('get', '/servers/{serverId}/audit-entries', {
      path: { serverId },
      query: { ...filter, cursor },
    }),
  );
}

export function useAuditActors(serverId: string): UseQueryResult<Schemas['UserList']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: ['audit-actors', serverId],
    queryFn: () => http('get', '/servers/{serverId}/audit-actors', { path: { serverId } }),
    gcTime: 0,
  });
}
