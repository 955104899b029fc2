import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for a field's error and the submit button between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 120;

/** The padded, scrolling body of a stack screen. It keeps the focused field above the keyboard. */
export function ScrollContent({
  children,
  keyboardClearance = KEYBOARD_CLEARANCE,
}: {
  children: ReactNode;
  keyboardClearance?: number;
}): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <View className="grow gap-5 px-4 pb-4 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
