import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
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
  VoicePanel: undefined;
  ScreenShare: { participantId: string };
  EditUsername: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
