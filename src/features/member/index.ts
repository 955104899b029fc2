export { MemberList } from './components/MemberList';
export { MemberLink, MemberSheetProvider, useShowUser } from './components/MemberSheetProvider';
export { useMemberEvents } from './hooks/useMemberEvents';
export { MemberRolesScreen } from './screens/MemberRolesScreen/MemberRolesScreen';
export { MembersScreen } from './screens/MembersScreen/MembersScreen';
export { NicknameScreen } from './screens/NicknameScreen/NicknameScreen';
