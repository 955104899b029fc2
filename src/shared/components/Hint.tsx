import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Hint({
  icon = 'information-outline',
  children,
}: {
  icon?: IconName;
  children: string;
}): ReactElement {
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name={icon} size={18} color="textTertiary" />
      <Text variant="bodySmall" color="textTertiary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
