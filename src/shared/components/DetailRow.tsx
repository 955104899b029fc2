import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@shared/theme/tokens';
import { Text } from './Text';

interface DetailRowProps {
  /** A picture of about 44 points. */
  leading: ReactNode;
  title: string;
  description?: string;
  descriptionColor?: ColorToken;
  trailing?: ReactNode;
}

/** A row of a `ListGroup` that describes one item. Only `trailing` can be pressed. */
export function DetailRow({
  leading,
  title,
  description,
  descriptionColor = 'textTertiary',
  trailing,
}: DetailRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-3 py-2">
      {leading}
      <View accessible className="flex-1">
        <Text variant="titleSmall" numberOfLines={2}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" color={descriptionColor}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
