import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Schemas } from '@shared/api/types';
import type { AccountRoutes } from './accountRoutes';
import type { BotRoutes } from './botRoutes';

type MemberParams = { serverId: string; user: Schemas['User'] };

/** A whole server, or one DM or group. */
export type SearchScope = { serverId: string } | { channelId: string };

export type TabRoutes = {
  Home: undefined;
  Messages: undefined;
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
  EditServer: { serverId: string };
  Invites: { serverId: string };
  TransferServer: { serverId: string };
  Channels: { serverId: string };
  CreateChannel: { serverId: string };
  EditChannel: { serverId: string; channelId: string };
  /** Without `categoryId` it creates a category. */
  EditCategory: { serverId: string; categoryId?: string };
  OverrideChannels: { serverId: string };
  Overrides: { serverId: string; channelId: string };
  Roles: { serverId: string };
  /** Without `roleId` it creates a role. */
  EditRole: { serverId: string; roleId?: string };
  Members: { serverId: string; isSelecting?: boolean };
  MemberRoles: MemberParams;
  Nickname: MemberParams & { nickname?: string };
  Moderation: { serverId: string };
  WarnMember: MemberParams;
  Warnings: MemberParams;
  MuteMember: MemberParams;
  KickMember: MemberParams;
  BanMembers: { serverId: string; users: Schemas['User'][]; isFromSelection?: boolean };
  Bans: { serverId: string };
  TicketSettings: { serverId: string };
  ImportServer: undefined;
  ImportPreview: { link: string; summary: Schemas['ImportSummary'] };
  Channel: { serverId: string; channelId: string; focusedMessageId?: string };
  Search: SearchScope;
  Friends: undefined;
  DirectMessage: { channelId: string; focusedMessageId?: string };
  ThreadDetails: { channelId: string };
  PickFriends: { groupId?: string };
  Call: { channelId: string };
  GamePicker: undefined;
  /** `isUserAction` is false when a new match opens the screen. */
  MatchRoom: { matchId: string; isUserAction: boolean };
  MatchChat: { matchId: string };
  MyReports: undefined;
  Shop: undefined;
  VoicePanel: undefined;
  ScreenShare: { participantId: string };
} & AccountRoutes &
  BotRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
