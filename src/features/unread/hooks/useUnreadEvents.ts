import { useBlockedUserIds } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { applyMessage, canMentionUser, hasUnreadMessages } from '../readState';
import { useUnreadCache } from './useUnread';

export function useUnreadEvents(): void {
  const cache = useUnreadCache();
  const currentUser = useCurrentUser();
  const blockedUserIds = useBlockedUserIds();
  const refetchIndex = (): void => void cache.refetchIndex();

  function refetchIfUnread(channelId: string): void {
    const state = cache.getState(channelId);
    if (state && hasUnreadMessages(state)) {
      void cache.refetchState(channelId);
    }
  }

  useRealtimeEvent('message:new', message => {
    if (message.filtered) {
      return;
    }
    const { channelId, sequence, author } = message;
    const otherSender = blockedUserIds.includes(author.id) ? 'blocked' : 'other';
    const sender = author.id === currentUser.id ? 'self' : otherSender;
    cache.updateState(channelId, state => applyMessage(state, sequence, sender));
    if (!cache.getState(channelId)) {
      void cache.refetchState(channelId);
    } else if (canMentionUser(message, currentUser.id)) {
      refetchIfUnread(channelId);
    }
  });
  useRealtimeEvent('message:delete', ({ channelId }) => refetchIfUnread(channelId));
  useRealtimeEvent('read-state:update', state => {
    cache.mergeState(state);
    refetchIfUnread(state.channelId);
  });
  useRealtimeEvent('message:delete-bulk', refetchIndex);
  useRealtimeEvent('notification-level:update', refetchIndex);
  // These events change which channels the user can view, or whose messages count.
  useRealtimeEvent('server:join', refetchIndex);
  useRealtimeEvent('server:update', refetchIndex);
  useRealtimeEvent('server:leave', refetchIndex);
  useRealtimeEvent('ticket:closed', refetchIndex);
  useRealtimeEvent('dm:update', refetchIndex);
  useRealtimeEvent('relationship:update', refetchIndex);
}
