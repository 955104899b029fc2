import { type NavigationContainerRefWithCurrent, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { findCachedThread } from '@features/thread';
import { useAccountScope } from '@shared/account/AccountContext';
import type { PushMessage } from '@shared/device/PushGateway';
import type { StackRoutes } from '@shared/navigation/routes';

type NotificationData = PushMessage['data'];

interface MessageNotifications {
  isConversationOpen: (data: NotificationData) => boolean;
  openConversation: (data: NotificationData) => Promise<void>;
}

/** Maps the `data` of a message notification to the screen of its channel, DM or match chat. */
export function useMessageNotifications(
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>,
): MessageNotifications {
  const queryClient = useQueryClient();
  const { http } = useAccountScope();

  function isConversationOpen({ channelId }: NotificationData): boolean {
    const { name = '', params = {} } = navigationRef.getCurrentRoute() ?? {};
    return (
      ['Channel', 'DirectMessage', 'MatchChat'].includes(name) &&
      Object.values(params).some(value => value === channelId)
    );
  }

  /** The notification of a match room has the same `data` as that of a DM. */
  async function isMatchRoom(channelId: string): Promise<boolean> {
    if (findCachedThread(queryClient, channelId)) {
      return false;
    }
    return http('get', '/matches/{matchId}', { path: { matchId: channelId } }).then(
      () => true,
      () => false,
    );
  }

  async function openConversation(data: NotificationData): Promise<void> {
    const { serverId, channelId } = data;
    if (channelId === undefined || isConversationOpen(data)) {
      return;
    }
    if (serverId !== undefined) {
      navigationRef.dispatch(StackActions.push('Channel', { serverId, channelId }));
    } else if (await isMatchRoom(channelId)) {
      navigationRef.dispatch(StackActions.push('MatchChat', { matchId: channelId }));
    } else {
      navigationRef.dispatch(StackActions.push('DirectMessage', { channelId }));
    }
  }

  return { isConversationOpen, openConversation };
}
