import { useQuery } from '@tanstack/react-query';
import { useSession } from '@shared/session/SessionContext';
import type { Schemas } from './types';

const RETRY_INTERVAL_MS = 10_000;

/** The optional services of the backend. Undefined until it has answered. */
export function useBackendConfig(): Schemas['BackendConfig'] | undefined {
  const { anonymousHttp } = useSession();
  return useQuery({
    queryKey: ['config'],
    queryFn: () => anonymousHttp('get', '/config', {}),
    // Before sign-in there is no socket whose connection would repeat a failed request.
    refetchInterval: ({ state }) => state.data === undefined && RETRY_INTERVAL_MS,
  }).data;
}
