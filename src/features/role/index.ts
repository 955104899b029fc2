export { EditRoleScreen } from './screens/EditRoleScreen/EditRoleScreen';
export { OverrideChannelsScreen } from './screens/OverrideChannelsScreen/OverrideChannelsScreen';
export { OverridesScreen } from './screens/OverridesScreen/OverridesScreen';
export { RolesScreen } from './screens/RolesScreen/RolesScreen';
