import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { RELATIONSHIPS_KEY } from './useRelationships';

const REPORT_INTERVAL_MS = 20_000;

/** Keeps relationships current and reports this device's presence. */
export function useFriendEvents(): void {
  const queryClient = useQueryClient();
  const { realtime } = useAccountScope();
  const { chosenPresence } = useCurrentUser();

  function refetchRelationships(): void {
    void queryClient.invalidateQueries({ queryKey: RELATIONSHIPS_KEY });
  }

  function updateFriend(userId: string, change: Partial<Schemas['Relationship']>): void {
    updateCachedQuery<Schemas['RelationshipList']>(queryClient, RELATIONSHIPS_KEY, ({ items }) => ({
      items: items.map(item =>
        item.user.id === userId && item.type === 'friend' ? { ...item, ...change } : item,
      ),
    }));
  }

  useRealtimeEvent('relationship:update', refetchRelationships);
  useRealtimeEvent('profile:update', refetchRelationships);
  useRealtimeEvent('presence', ({ userId, presence }) => updateFriend(userId, { presence }));
  useRealtimeEvent('activity:update', ({ userId, activities }) =>
    updateFriend(userId, { activities }),
  );

  // A report also publishes a newly chosen presence.
  useEffect(() => {
    const reportPresence = (): void =>
      realtime.emit('presence:update', { isIdle: AppState.currentState === 'background' });
    reportPresence();
    const timer = setInterval(reportPresence, REPORT_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', reportPresence);
    const unsubscribe = realtime.onConnect(reportPresence);
    return () => {
      clearInterval(timer);
      subscription.remove();
      unsubscribe();
    };
  }, [realtime, chosenPresence]);
}
