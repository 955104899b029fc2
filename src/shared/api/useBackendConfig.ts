import { useQuery } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from './types';

/** The optional services of the backend. Undefined until it has answered. */
export function useBackendConfig(): Schemas['BackendConfig'] | undefined {
  const { http } = useAccountScope();
  return useQuery({ queryKey: ['config'], queryFn: () => http('get', '/config', {}) }).data;
}
