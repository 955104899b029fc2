import { useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignInCodeScreen, WelcomeScreen } from '@features/auth';
import { AccountSetupScreen } from '@features/user';
import type { StackRoutes } from '@shared/navigation/routes';
import { NavigationRoot, Stack } from './NavigationRoot';

/** The screens before the user has both a session and a username. */
export function SignInNavigator({ hasAccount }: { hasAccount: boolean }): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  return (
    <NavigationRoot navigationRef={navigationRef}>
      {hasAccount ? (
        <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
    </NavigationRoot>
  );
}
