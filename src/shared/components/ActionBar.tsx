import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useFloatingBarOffset } from '@shared/hooks/useFloatingBarInset';
import { shadows } from '@shared/theme/tokens';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

const KEYBOARD_GAP = 8;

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
    <KeyboardStickyView offset={{ opened: paddingBottom - KEYBOARD_GAP }}>
      <View className="gap-2 px-floatingInset pt-2" style={{ paddingBottom }}>
        {error !== undefined && <ErrorText>{error}</ErrorText>}
        <View
          className="min-h-tabBar flex-row flex-wrap items-center justify-end gap-x-4 rounded-[32px] bg-surface3 py-2 ps-5 pe-2.5"
          style={{ boxShadow: shadows.floating }}
        >
          <Text aria-live="polite" variant="label" className="shrink grow basis-24">
            {label}
          </Text>
          <View className="flex-row items-center gap-4">{children}</View>
        </View>
      </View>
    </KeyboardStickyView>
  );
}
