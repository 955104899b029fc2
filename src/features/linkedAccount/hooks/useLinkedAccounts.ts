import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';

const LINKED_ACCOUNTS_KEY = ['linked-accounts'];

export function useLinkedAccounts(): UseQueryResult<Schemas['LinkedAccountList']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: LINKED_ACCOUNTS_KEY,
    queryFn: () => http('get', '/me/linked-accounts', {}),
  });
}

export function useRefetchLinkedAccounts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // A first fetch in flight can predate the change, and invalidation alone would keep it.
    await queryClient.cancelQueries({ queryKey: LINKED_ACCOUNTS_KEY });
    await queryClient.invalidateQueries({ queryKey: LINKED_ACCOUNTS_KEY });
  };
}

export function useLinkedAccountEvents(): void {
  const refetchLinkedAccounts = useRefetchLinkedAccounts();
  useRealtimeEvent('linked-account:update', () => void refetchLinkedAccounts());
}
