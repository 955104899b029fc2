import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@shared/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function ErrorText({ children }: { children: string }): ReactElement {
  useAnnouncement(children);
  return (
    <View accessible role="alert" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="bodySmall" color="danger" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
