import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useErrorToast } from '@shared/hooks/useErrorToast';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';

const QUEUE_POLL_INTERVAL_MS = 5000;
const GAME_POLL_INTERVAL_MS = 30_000;

type State = Schemas['MatchmakingState'];

export const matchmakingKeys = {
  state: ['matchmaking'],
  games: ['games'],
  getMatch: (matchId: string): QueryKey => ['matches', matchId],
};

export const notificationsAllowedFormat: StoredFormat<boolean> = {
  name: 'notifications-allowed',
  migrations: [],
};

// Other players' tickets cause no events, so the counts are polled while their screen is shown.

export function useGames(): UseQueryResult<Schemas['Game'][]> {
  const { http } = useAccountScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: matchmakingKeys.games,
    queryFn: () => http('get', '/games', {}),
    select: ({ items }) => items,
    refetchInterval: isFocused && GAME_POLL_INTERVAL_MS,
  });
}

export function useMatchmakingState(): UseQueryResult<State> {
  const { http } = useAccountScope();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: matchmakingKeys.state,
    queryFn: () => http('get', '/matchmaking', {}),
    refetchInterval: ({ state }) =>
      isFocused && state.data?.ticket?.status === 'queued' && QUEUE_POLL_INTERVAL_MS,
  });
}

export function useMatch(matchId: string): UseQueryResult<Schemas['Match']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: matchmakingKeys.getMatch(matchId),
    queryFn: () => http('get', '/matches/{matchId}', { path: { matchId } }),
  });
}

/** Asks for the notification permission, then queues. Its failure is for the caller to show. */
export function useJoinQueue(): UseMutationResult<State, Error, Schemas['QueueChoice']> {
  const { http } = useAccountScope();
  const { permissions } = useDevice();
  const queryClient = useQueryClient();
  const [, setNotificationsAllowed] = useStoredValue(notificationsAllowedFormat);
  const failedRequest = useRef<Schemas['TicketCreation']>(undefined);

  return useMutation({
    mutationFn: async choice => {
      setNotificationsAllowed(await permissions.request('notifications'));
      // A retry keeps its client id, since the first request can have been matched already.
      const isRetry = JSON.stringify(failedRequest.current?.choice) === JSON.stringify(choice);
      const body = (isRetry && failedRequest.current) || { clientId: createUuid(), choice };
      failedRequest.current = body;
      const state = await http('put', '/matchmaking/ticket', { body });
      failedRequest.current = undefined;
      return state;
    },
    onSuccess: state => queryClient.setQueryData(matchmakingKeys.state, state),
  });
}

export function useLeaveQueue(): UseMutationResult<State, Error, void> {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => http('delete', '/matchmaking/ticket', {}),
    onSuccess: state => queryClient.setQueryData(matchmakingKeys.state, state),
    onError: useErrorToast(),
  });
}
