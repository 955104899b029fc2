import { useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { AuditLogScreen } from '@features/audit';
import { BotInteractionProvider } from '@features/botInteraction';
import { CallScreen } from '@features/call';
import {
  DirectMessageScreen,
  FriendsScreen,
  PickFriendsScreen,
  ThreadDetailsScreen,
} from '@features/dm';
import { GamePickerScreen, MatchChatScreen, MatchRoomScreen } from '@features/matchmaking';
import { ChannelScreen, ConversationWarmUp } from '@features/message';
import { NoticeDialog } from '@features/moderation';
import { SearchScreen } from '@features/search';
import {
  CreateServerScreen,
  InvitePeopleScreen,
  InvitePreviewScreen,
  JoinServerScreen,
  useLostServerCleanup,
} from '@features/server';
import { ShopScreen } from '@features/shop';
import { ScreenShareScreen, VoicePanelScreen } from '@features/voice';
import type { StackRoutes } from '@shared/navigation/routes';
import { accountScreens } from './accountScreens';
import { botScreens } from './botScreens';
import { communityScreens } from './communityScreens';
import { EventNavigation } from './EventNavigation';
import { NavigationRoot, Stack } from './NavigationRoot';
import { TabNavigator } from './TabNavigator';
import type { PendingInvite } from './usePendingInvite';

export function SignedInNavigator({
  pendingInvite,
}: {
  pendingInvite?: PendingInvite;
}): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  useLostServerCleanup(navigationRef);

  useEffect(() => {
    if (isReady && pendingInvite) {
      navigationRef.navigate('InvitePreview', { code: pendingInvite.code });
      pendingInvite.clear();
    }
  }, [isReady, pendingInvite, navigationRef]);

  return (
    <BotInteractionProvider>
      <NavigationRoot
        navigationRef={navigationRef}
        onReady={() => setIsReady(true)}
        overlay={
          <>
            <EventNavigation navigationRef={navigationRef} />
            <NoticeDialog />
            <ConversationWarmUp />
          </>
        }
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Channel" component={ChannelScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="CreateServer" component={CreateServerScreen} />
        <Stack.Screen name="JoinServer" component={JoinServerScreen} />
        <Stack.Screen
          name="InvitePreview"
          component={InvitePreviewScreen}
          getId={({ params }) => params.code}
        />
        <Stack.Screen name="InvitePeople" component={InvitePeopleScreen} />
        {communityScreens}
        <Stack.Screen name="AuditLog" component={AuditLogScreen} />
        <Stack.Screen name="Friends" component={FriendsScreen} />
        <Stack.Screen name="DirectMessage" component={DirectMessageScreen} />
        <Stack.Screen name="ThreadDetails" component={ThreadDetailsScreen} />
        <Stack.Screen name="PickFriends" component={PickFriendsScreen} />
        <Stack.Screen
          name="Call"
          component={CallScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="GamePicker" component={GamePickerScreen} />
        <Stack.Screen
          name="MatchRoom"
          component={MatchRoomScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="MatchChat" component={MatchChatScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen
          name="VoicePanel"
          component={VoicePanelScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen
          name="ScreenShare"
          component={ScreenShareScreen}
          options={{ animation: 'fade' }}
        />
        {accountScreens}
        {botScreens}
      </NavigationRoot>
    </BotInteractionProvider>
  );
}
