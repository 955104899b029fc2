import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: IconName;
  title: string;
  description: string;
  actionLabel: string;
  onAction: () => void;
}

/** A warning strip with one action. */
export function Banner({
  icon,
  title,
  description,
  actionLabel,
  onAction,
}: BannerProps): ReactElement {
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
      <TextButton label={actionLabel} color="onWarning" onPress={onAction} />
    </View>
  );
}
