export { LanguageSheet } from './components/LanguageSheet';
export { useAccountSync } from './hooks/useAccountSync';
export { useProfileEvents } from './hooks/useProfile';
export { AccountSetupScreen } from './screens/AccountSetupScreen/AccountSetupScreen';
export { EditProfileScreen } from './screens/EditProfileScreen/EditProfileScreen';
export { ProfileScreen } from './screens/ProfileScreen/ProfileScreen';
export { UserProfileScreen } from './screens/UserProfileScreen/UserProfileScreen';
