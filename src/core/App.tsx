import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Settings } from '@config/settings';
import type { Device } from '@shared/device/Device';
import { DeviceContext } from '@shared/device/DeviceContext';
import { TranslationProvider } from '@shared/i18n/useTranslation';
import { Session } from '@shared/session/Session';
import { SessionContext } from '@shared/session/SessionContext';
import { paperTheme } from '@shared/theme/libraryThemes';
import { colors } from '@shared/theme/tokens';
import { CrashBoundary } from './CrashBoundary';
import { DirectionProvider } from './DirectionProvider';
import { createI18n } from './i18n/createI18n';
import { SessionGate } from './SessionGate';

interface AppProps {
  settings: Settings;
  device: Device;
}

export function App({ settings, device }: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(device.getLanguageTags()));
  const [session] = useState(() => new Session(settings.apiUrl, device));

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle="light-content" />
      <DeviceContext value={device}>
        <SessionContext value={session}>
          <TranslationProvider i18n={i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider theme={paperTheme}>
                  <DirectionProvider>
                    <CrashBoundary>
                      <SessionGate apiUrl={settings.apiUrl} />
                    </CrashBoundary>
                  </DirectionProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </TranslationProvider>
        </SessionContext>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
