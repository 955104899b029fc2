import {
  ChannelsScreen,
  CreateChannelScreen,
  EditCategoryScreen,
  EditChannelScreen,
} from '@features/channelSettings';
import { MemberRolesScreen, MembersScreen, NicknameScreen } from '@features/member';
import {
  BanMembersScreen,
  BansScreen,
  KickMemberScreen,
  ModerationScreen,
  MuteMemberScreen,
  WarningsScreen,
  WarnMemberScreen,
} from '@features/moderation';
import { MyReportsScreen } from '@features/report';
import {
  EditRoleScreen,
  OverrideChannelsScreen,
  OverridesScreen,
  RolesScreen,
} from '@features/role';
import { ImportPreviewScreen, ImportServerScreen } from '@features/serverImport';
import {
  EditServerScreen,
  InvitesScreen,
  ServerSettingsScreen,
  TransferServerScreen,
} from '@features/serverSettings';
import { TicketSettingsScreen } from '@features/ticket';
import { Stack } from './NavigationRoot';

/** The screens for running a server and for reports. */
export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="ServerSettings" component={ServerSettingsScreen} />
    <Stack.Screen name="EditServer" component={EditServerScreen} />
    <Stack.Screen name="Invites" component={InvitesScreen} />
    <Stack.Screen name="TransferServer" component={TransferServerScreen} />
    <Stack.Screen name="Channels" component={ChannelsScreen} />
    <Stack.Screen name="CreateChannel" component={CreateChannelScreen} />
    <Stack.Screen name="EditChannel" component={EditChannelScreen} />
    <Stack.Screen name="EditCategory" component={EditCategoryScreen} />
    <Stack.Screen name="OverrideChannels" component={OverrideChannelsScreen} />
    <Stack.Screen name="Overrides" component={OverridesScreen} />
    <Stack.Screen name="Roles" component={RolesScreen} />
    <Stack.Screen name="EditRole" component={EditRoleScreen} />
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="MemberRoles" component={MemberRolesScreen} />
    <Stack.Screen name="Nickname" component={NicknameScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="WarnMember" component={WarnMemberScreen} />
    <Stack.Screen name="Warnings" component={WarningsScreen} />
    <Stack.Screen name="MuteMember" component={MuteMemberScreen} />
    <Stack.Screen name="KickMember" component={KickMemberScreen} />
    <Stack.Screen name="BanMembers" component={BanMembersScreen} />
    <Stack.Screen name="Bans" component={BansScreen} />
    <Stack.Screen name="TicketSettings" component={TicketSettingsScreen} />
    <Stack.Screen name="ImportServer" component={ImportServerScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
    <Stack.Screen name="MyReports" component={MyReportsScreen} />
  </Stack.Group>
);
