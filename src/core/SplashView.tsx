import type { ReactElement } from 'react';
import { View } from 'react-native';
import Logo from '@shared/assets/logo.svg';

/** Continues the native splash screen while stored data is read. */
export function SplashView(): ReactElement {
  return (
    <View aria-hidden className="flex-1 items-center justify-center bg-background">
      <Logo width={96} height={96} />
    </View>
  );
}
