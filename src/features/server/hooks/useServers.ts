import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { serverQueryKeys } from '../services/serverQueries';

const MIN_MUTE_CHECK_MS = 1000;
const MAX_MUTE_CHECK_MS = 3_600_000;

export function useServerList(): UseQueryResult<Schemas['ServerList']> {
  const { http } = useAccountScope();
  return useQuery({ queryKey: serverQueryKeys.list, queryFn: () => http('get', '/servers', {}) });
}

export function useServer(serverId: string): UseQueryResult<Schemas['Server']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: serverQueryKeys.getDetail(serverId),
    queryFn: () => http('get', '/servers/{serverId}', { path: { serverId } }),
    // No event marks the end of a mute.
    refetchInterval: ({ state }) => getMuteCheckDelayMs(state.data?.mutedUntil),
  });
}

function getMuteCheckDelayMs(mutedUntil: string | undefined): number | false {
  if (mutedUntil === undefined) {
    return false;
  }
  const remainingMs = Date.parse(mutedUntil) - Date.now();
  return Math.min(MAX_MUTE_CHECK_MS, Math.max(MIN_MUTE_CHECK_MS, remainingMs));
}
