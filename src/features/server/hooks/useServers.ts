import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { serverQueryKeys } from '../services/serverQueries';

export function useServerList(): UseQueryResult<Schemas['ServerList']> {
  const { http } = useAccountScope();
  return useQuery({ queryKey: serverQueryKeys.list, queryFn: () => http('get', '/servers', {}) });
}

export function useServer(serverId: string): UseQueryResult<Schemas['Server']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: serverQueryKeys.getDetail(serverId),
    queryFn: () => http('get', '/servers/{serverId}', { path: { serverId } }),
  });
}
