import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import type { Participant } from '../services/voiceState';

function getRoomsKey(serverId: string | undefined): QueryKey {
  return ['voice-rooms', serverId];
}

/** The people in a voice channel. While offline they are unknown, so nobody is listed. */
export function useRoomParticipants(serverId: string, channelId: string): readonly Participant[] {
  const { http } = useAccountScope();
  const isOffline = useIsOffline();
  const { data: participants } = useQuery({
    queryKey: getRoomsKey(serverId),
    queryFn: () => http('get', '/servers/{serverId}/voice-rooms', { path: { serverId } }),
    select: ({ items }) => items.find(room => room.channelId === channelId)?.participants,
  });
  return isOffline ? [] : (participants ?? []);
}

export function useVoiceRoomEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('voice:state', room =>
    updateCachedQuery<Schemas['VoiceRoomList']>(queryClient, getRoomsKey(room.serverId), list => {
      const cachedRoom = list.items.find(({ channelId }) => channelId === room.channelId);
      const isOutdated = cachedRoom !== undefined && cachedRoom.revision >= room.revision;
      return isOutdated
        ? list
        : { items: [...list.items.filter(item => item !== cachedRoom), room] };
    }),
  );
}
