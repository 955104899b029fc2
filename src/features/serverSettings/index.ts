export { EditServerScreen } from './screens/EditServerScreen/EditServerScreen';
export { InvitesScreen } from './screens/InvitesScreen/InvitesScreen';
export { ServerSettingsScreen } from './screens/ServerSettingsScreen/ServerSettingsScreen';
export { TransferServerScreen } from './screens/TransferServerScreen/TransferServerScreen';
