import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallEvents } from '@features/call';
import { useAccountLinkCompletion } from '@features/linkedAccount';
import { useMatchEvents } from '@features/matchmaking';
import { useNotifications } from '@features/notification';
import type { StackRoutes } from '@shared/navigation/routes';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { useMessageNotifications } from './useMessageNotifications';

/** Opens the screens that events and notifications lead to. */
export function EventNavigation({
  navigationRef,
}: {
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
}): null {
  const navigation = useStackNavigation();
  const { isConversationOpen, openConversation } = useMessageNotifications(navigationRef);
  useAccountLinkCompletion();
  useCallEvents();
  useMatchEvents();
  useNotifications({
    isRedundant: ({ data }) =>
      data.type === 'match:found' ||
      data.type === 'call' ||
      (data.type === 'message' && isConversationOpen(data)),
    onOpen: ({ data }) => {
      if (data.type === 'match:found' && data.matchId !== undefined) {
        navigation.navigate(
          'MatchRoom',
          { matchId: data.matchId, isUserAction: true },
          { pop: true },
        );
      } else if (data.type === 'call' && data.channelId !== undefined) {
        navigation.navigate('Call', { channelId: data.channelId }, { pop: true });
      } else if (data.type === 'message') {
        void openConversation(data);
      } else if (data.type === 'match:expired') {
        navigation.navigate('Tabs', { screen: 'TeamUp' }, { pop: true });
      }
    },
  });
  return null;
}
