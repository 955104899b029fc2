import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RestoreAccountScreen, SignInCodeScreen, WelcomeScreen } from '@features/auth';
import { AccountSetupScreen } from '@features/user';
import { createQueryClient } from '@shared/api/queryClient';
import { useDevice } from '@shared/device/DeviceContext';
import type { StackRoutes } from '@shared/navigation/routes';
import { NavigationRoot, Stack } from './NavigationRoot';

/** The screens before the user has both a session and a username. */
export function SignInNavigator({ hasAccount }: { hasAccount: boolean }): ReactElement {
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const { crashReporter } = useDevice();
  const [queryClient] = useState(() => createQueryClient(crashReporter));
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot navigationRef={navigationRef}>
        {hasAccount ? (
          <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            <Stack.Screen name="RestoreAccount" component={RestoreAccountScreen} />
          </>
        )}
      </NavigationRoot>
    </QueryClientProvider>
  );
}
