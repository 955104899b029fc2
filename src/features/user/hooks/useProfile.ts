import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRelationship } from '@features/friend';
import { useRefetchThreads } from '@features/thread';
import { useAccountScope, useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { ACCOUNT_KEY } from './useAccountSync';

const PROFILES_KEY = ['profiles'];
const POLL_INTERVAL_MS = 30_000;

export function useProfile(userId: string): UseQueryResult<Schemas['Profile']> {
  const { http } = useAccountScope();
  const isOwn = useCurrentUser().id === userId;
  const isFriend = useRelationship(userId)?.type === 'friend';
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => http('get', '/users/{userId}', { path: { userId } }),
    staleTime: 0,
    // Profile and activity events reach only the user and their friends.
    refetchInterval: isFocused && !isOwn && !isFriend && POLL_INTERVAL_MS,
  });
}

export function useProfileEvents(): void {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUser().id;
  const refetchThreads = useRefetchThreads();

  useRealtimeEvent('profile:update', ({ userId }) => {
    void queryClient.invalidateQueries({ queryKey: [...PROFILES_KEY, userId] });
    void (userId === currentUserId
      ? queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY })
      : refetchThreads());
  });
  // A relationship decides which parts of a profile are visible.
  useRealtimeEvent(
    'relationship:update',
    () => void queryClient.invalidateQueries({ queryKey: PROFILES_KEY }),
  );
  useRealtimeEvent('activity:update', ({ userId, activities }) =>
    updateCachedQuery<Schemas['Profile']>(queryClient, [...PROFILES_KEY, userId], profile => ({
      ...profile,
      activities,
    })),
  );
}
