export { LinkedAccountsRow } from './components/LinkedAccountsRow';
export { useAccountLinkCompletion } from './hooks/useAccountLink';
export { useLinkedAccountEvents } from './hooks/useLinkedAccounts';
export { LinkedAccountsScreen } from './screens/LinkedAccountsScreen/LinkedAccountsScreen';
