import { useQueryClient } from '@tanstack/react-query';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { addServerToList, updateMemberCount } from '../services/serverQueries';

export function useServerEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('server:join', server => addServerToList(queryClient, server));
  useRealtimeEvent('member:join', event => updateMemberCount(queryClient, event));
}
