import { EditUsernameScreen } from '@features/user';
import { Stack } from './NavigationRoot';

/** The screens of profiles and account settings. */
export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="EditUsername" component={EditUsernameScreen} />
  </Stack.Group>
);
