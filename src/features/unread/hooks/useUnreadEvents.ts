import { useBlockedUserIds } from '@features/friend';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useNewMessages, useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { groupBy } from '@shared/utils/groupBy';
import { applyMessage, canMentionUser, hasUnreadMessages, type Sender } from '../readState';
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

  function getSender({ author }: Schemas['Message']): Sender {
    const otherSender = blockedUserIds.includes(author.id) ? 'blocked' : 'other';
    return author.id === currentUser.id ? 'self' : otherSender;
  }

  useNewMessages(batch => {
    const publishedMessages = batch.filter(({ filtered }) => !filtered);
    for (const [channelId, messages] of groupBy(publishedMessages, message => message.channelId)) {
      cache.updateState(channelId, initial =>
        messages.reduce(
          (state, message) => applyMessage(state, message.sequence, getSender(message)),
          initial,
        ),
      );
      if (!cache.getState(channelId)) {
        void cache.refetchState(channelId);
      } else if (messages.some(message => canMentionUser(message, currentUser.id))) {
        refetchIfUnread(channelId);
      }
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
