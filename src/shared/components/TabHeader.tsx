import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-header flex-row items-center gap-2 px-4">
      <Text role="heading" variant="headline" className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
