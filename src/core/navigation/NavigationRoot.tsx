import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ToastProvider } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import type { StackRoutes } from '@shared/navigation/routes';
import { navigationTheme } from '@shared/theme/libraryThemes';

export const Stack = createNativeStackNavigator<StackRoutes>();

interface NavigationRootProps {
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
  onReady?: () => void;
  /** Mounted beside the stack, for dialogs that belong to no screen. */
  overlay?: ReactNode;
  /** The `Stack.Screen` elements. */
  children: ReactNode;
}

/** A stack with the hosts of sheets, dialogs and toasts, which see the contexts above this component. */
export function NavigationRoot({
  navigationRef,
  onReady,
  overlay,
  children,
}: NavigationRootProps): ReactElement {
  const { crashReporter } = useDevice();

  function recordRoute(): void {
    crashReporter.addBreadcrumb('navigation', navigationRef.getCurrentRoute()?.name ?? '');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={recordRoute}
    >
      <ToastProvider>
        <Portal.Host>
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
            {overlay}
          </BottomSheetModalProvider>
        </Portal.Host>
      </ToastProvider>
    </NavigationContainer>
  );
}
