import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  TeamUp: undefined;
  Quests: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignInCode: { email: string };
  AccountSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CreateServer: undefined;
  JoinServer: undefined;
  InvitePreview: { code: string };
  InvitePeople: { serverId: string };
  ServerSettings: { serverId: string };
  AuditLog: { serverId: string };
  Channel: { serverId: string; channelId: string };
  GamePicker: undefined;
  /** `isUserAction` is false when a new match opens the screen. */
  MatchRoom: { matchId: string; isUserAction: boolean };
  MatchChat: { matchId: string };
  Shop: undefined;
  VoicePanel: undefined;
  ScreenShare: { participantId: string };
  EditUsername: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
