import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCurrentUser } from '@shared/account/AccountContext';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import {
  addServerToList,
  listCachedServers,
  refreshServer,
  removeServerFromList,
  serverQueryKeys,
  updateMemberCount,
  updateServer,
} from '../services/serverQueries';
import { isSlowModeApplied } from '../slowMode';

export function useServerEvents(): void {
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  useRealtimeEvent('server:join', server => addServerToList(queryClient, server));
  useRealtimeEvent('server:leave', ({ serverId }) => removeServerFromList(queryClient, serverId));
  useRealtimeEvent('server:update', ({ serverId }) => {
    void refreshServer(queryClient, serverId);
    void queryClient.invalidateQueries({ queryKey: serverQueryKeys.list });
  });
  useRealtimeEvent('member:join', event => updateMemberCount(queryClient, event));
  useRealtimeEvent('member:leave', event => updateMemberCount(queryClient, event));
  useRealtimeEvent('ticket:closed', ({ serverId, channelId }) =>
    updateServer(queryClient, serverId, ({ channels }) => ({
      channels: channels.filter(({ id }) => id !== channelId),
    })),
  );
  useRealtimeEvent('message:new', ({ author, channelId }) => {
    if (author.id === currentUser.id) {
      startSlowModeDelay(queryClient, channelId);
    }
  });
}

function startSlowModeDelay(queryClient: QueryClient, channelId: string): void {
  for (const server of listCachedServers(queryClient)) {
    const channel = server.channels.find(({ id }) => id === channelId);
    if (channel && isSlowModeApplied(channel)) {
      // The countdown runs on the device's clock, which can differ from the message's.
      const nextSendAt = new Date(Date.now() + channel.slowModeSec * 1000).toISOString();
      updateServer(queryClient, server.id, ({ channels }) => ({
        channels: channels.map(item => (item.id === channelId ? { ...item, nextSendAt } : item)),
      }));
    }
  }
}
