import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { Portal } from 'react-native-paper';
import { BaseLayer } from '@shared/components/ModalLayer';
import { ToastProvider } from '@shared/components/Toast';
import { useDevice } from '@shared/device/DeviceContext';
import { DirectionContext } from '@shared/i18n/DirectionContext';
import type { StackRoutes } from '@shared/navigation/routes';
import { navigationTheme } from '@shared/theme/libraryThemes';

export const Stack = createNativeStackNavigator<StackRoutes>();

interface NavigationRootProps {
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
  onReady?: () => void;
  /** Rendered beside the stack, where it can navigate and show toasts. */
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
  const direction = useContext(DirectionContext);

  function recordRoute(): void {
    crashReporter.addBreadcrumb('navigation', navigationRef.getCurrentRoute()?.name ?? '');
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={recordRoute}
    >
      <ToastProvider>
        <Portal.Host>
          <BottomSheetModalProvider>
            <BaseLayer>
              <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
            </BaseLayer>
            {overlay}
          </BottomSheetModalProvider>
        </Portal.Host>
      </ToastProvider>
    </NavigationContainer>
  );
}
