import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import { matchmakingKeys } from './useMatchmaking';

const offeredMatchFormat: StoredFormat<string> = { name: 'offered-match', migrations: [] };

/** Opens the room of a new match, and offers one that was found while the app was away. */
export function useMatchEvents(): void {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const device = useDevice();
  const [offeredMatchId, setOfferedMatchId] = useStoredValue(offeredMatchFormat);
  const { data: openMatchId } = useQuery({
    queryKey: matchmakingKeys.state,
    queryFn: () => http('get', '/matchmaking', {}),
    select: state => state.match?.id,
  });
  const refetchState = (): void =>
    void queryClient.invalidateQueries({ queryKey: matchmakingKeys.state });

  const offerMatch = useEffectEvent((matchId: string) => {
    if (matchId !== offeredMatchId) {
      setOfferedMatchId(matchId);
      // The tab shows the offer. A screen that the user has opened stays on top of it.
      if (!navigation.canGoBack()) {
        navigation.navigate('Tabs', { screen: 'TeamUp' });
      }
    }
  });
  useEffect(() => {
    if (openMatchId !== undefined) {
      offerMatch(openMatchId);
    }
  }, [openMatchId]);

  useRealtimeEvent('match:found', match => {
    queryClient.setQueryData(matchmakingKeys.getMatch(match.id), match);
    refetchState();
    if (AppState.currentState !== 'background') {
      setOfferedMatchId(match.id);
      device.triggerHaptic('success');
      navigation.navigate('MatchRoom', { matchId: match.id, isUserAction: false }, { pop: true });
    }
  });
  useRealtimeEvent('match:closed', ({ id }) => {
    refetchState();
    void queryClient.invalidateQueries({ queryKey: matchmakingKeys.getMatch(id) });
  });
  useRealtimeEvent('notification', ({ data }) => {
    if (data.type === 'match:expired') {
      refetchState();
    }
  });
}
