import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { shadows } from '@shared/theme/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

interface ActionBarProps {
  label: string;
  error?: string;
  /** The buttons. */
  children: ReactNode;
}

/** The pill below a screen's content that acts on pending changes or on a selection. */
export function ActionBar({ label, error, children }: ActionBarProps): ReactElement {
  const paddingBottom = useFloatingBarOffset();
  return (
    <KeyboardStickyView>
      <View className="gap-2 px-floatingInset pt-2" style={{ paddingBottom }}>
        {error !== undefined && <ErrorText>{error}</ErrorText>}
        <View
          className="min-h-tabBar flex-row items-center gap-4 rounded-pill bg-surface3 py-2 pl-5 pr-2.5"
          style={{ boxShadow: shadows.floating }}
        >
          <Text aria-live="polite" variant="label" className="flex-1">
            {label}
          </Text>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}
