import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Text } from '@shared/components/Text';
import { identityColors } from '@shared/theme/tokens';

interface CardViewProps {
  card: Schemas['Card'];
  /** The menu and the buttons. */
  children?: ReactNode;
}

export function CardView({ card, children }: CardViewProps): ReactElement {
  const { title, description, color, fields = [] } = card;
  return (
    <View className="flex-row overflow-hidden rounded-input bg-surface2">
      <View className="w-1" style={{ backgroundColor: color || identityColors.violet.name }} />
      <View className="flex-1 gap-2 py-3.5 ps-2.5 pe-3.5">
        <View className="gap-1">
          <Text variant="title">{title}</Text>
          {Boolean(description) && <Text color="textSecondary">{description}</Text>}
        </View>
        {fields.length > 0 && (
          <View className="flex-row flex-wrap gap-y-2">
            {fields.map(({ name, value }, index) => (
              <View key={index} accessible className="min-w-[30%] max-w-full pe-3">
                <Text variant="caption" color="textTertiary">
                  {name}
                </Text>
                <Text variant="labelStrong">{value}</Text>
              </View>
            ))}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
