import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: IconName;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

/** A warning strip with at most one action. */
export function Banner({ icon, title, description, action }: BannerProps): ReactElement {
  return (
    <View className="min-h-touch flex-row items-center gap-2.5 bg-warning px-4">
      <Icon name={icon} size={20} color="onWarning" />
      <Text
        role="alert"
        aria-live="polite"
        variant="bodySmall"
        color="onWarning"
        className="flex-1 py-1"
      >
        <Text variant="labelSmall" color="onWarning">
          {title}
        </Text>{' '}
        {description}
      </Text>
      {action && <TextButton {...action} color="onWarning" />}
    </View>
  );
}
