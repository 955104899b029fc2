import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '@shared/theme/tokens';
import { Gradient } from './Gradient';

const surfaceClasses = {
  background: 'bg-background',
  backdrop: 'bg-background',
  surface0: 'bg-surface0',
  surface1: 'bg-surface1',
};

interface ScreenProps {
  /** `backdrop` is the blue gradient of the entry screens. */
  surface?: keyof typeof surfaceClasses;
  children: ReactNode;
}

/** The root of a screen. It keeps content below the status bar. */
export function Screen({ surface = 'background', children }: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className={clsx('flex-1', surfaceClasses[surface])} style={{ paddingTop: top }}>
      {surface === 'backdrop' && (
        <Gradient colors={gradients.backdrop} locations={[0, 0.46]} angle={180} />
      )}
      {children}
    </View>
  );
}
