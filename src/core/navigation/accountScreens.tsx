import { DeleteAccountScreen, DevicesScreen, NotificationSettingsScreen } from '@features/account';
import { LinkedAccountsScreen } from '@features/linkedAccount';
import { EditProfileScreen, UserProfileScreen } from '@features/user';
import { Stack } from './NavigationRoot';

/** The screens of profiles and account settings. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="UserProfile" component={UserProfileScreen} />
    <Stack.Screen name="LinkedAccounts" component={LinkedAccountsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
