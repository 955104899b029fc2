import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Holds up to two buttons with `isInRow`, and stacks them when a label needs more than half. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
