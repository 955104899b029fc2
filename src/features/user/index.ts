export { LanguageSheet } from './components/LanguageSheet';
export { useAccountSync } from './hooks/useAccountSync';
export { AccountSetupScreen } from './screens/AccountSetupScreen/AccountSetupScreen';
export { EditUsernameScreen } from './screens/EditUsernameScreen/EditUsernameScreen';
export { ProfileScreen } from './screens/ProfileScreen/ProfileScreen';
