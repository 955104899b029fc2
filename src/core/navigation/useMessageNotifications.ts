import { StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { findCachedThread } from '@features/thread';
import { useAccountScope } from '@shared/account/AccountContext';
import type { PushMessage } from '@shared/device/PushGateway';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

type NotificationData = PushMessage['data'];

interface MessageNotifications {
  isConversationOpen: (data: NotificationData) => boolean;
  openConversation: (data: NotificationData) => Promise<void>;
}

/** Maps the `data` of a message notification to the screen of its channel, DM or match chat. */
export function useMessageNotifications(): MessageNotifications {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const { http } = useAccountScope();

  function isConversationOpen({ channelId }: NotificationData): boolean {
    const { name = '', params = {} } = navigation.getState().routes.at(-1) ?? {};
    return (
      ['Channel', 'DirectMessage', 'MatchChat'].includes(name) &&
      Object.values(params).includes(channelId)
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
      navigation.dispatch(StackActions.push('Channel', { serverId, channelId }));
    } else if (await isMatchRoom(channelId)) {
      navigation.dispatch(StackActions.push('MatchChat', { matchId: channelId }));
    } else {
      navigation.dispatch(StackActions.push('DirectMessage', { channelId }));
    }
  }

  return { isConversationOpen, openConversation };
}
