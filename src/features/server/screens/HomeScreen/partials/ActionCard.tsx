import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@shared/components/Gradient';
import { Icon, type IconName } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { IconTile } from '@shared/components/Tile';
import { Touchable } from '@shared/components/Touchable';
import { gradients, type IdentityColor, radii, shadows } from '@shared/theme/tokens';

interface ActionCardProps {
  icon: IconName;
  /** Without it the card is the primary action. */
  tileColor?: IdentityColor;
  title: string;
  description: string;
  onPress: () => void;
}

export function ActionCard({
  icon,
  tileColor,
  title,
  description,
  onPress,
}: ActionCardProps): ReactElement {
  const isPrimary = tileColor === undefined;
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3.5 rounded-card bg-surface2 p-4"
      style={isPrimary ? { boxShadow: shadows.primary } : undefined}
    >
      {isPrimary ? (
        <>
          <Gradient colors={gradients.primary} angle={120} radius={radii.card} />
          <View className="h-12 w-12 items-center justify-center rounded-input bg-onPrimary">
            <Icon name={icon} size={24} color="text" />
          </View>
        </>
      ) : (
        <IconTile icon={icon} color={tileColor} size={48} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="title" color={isPrimary ? 'onPrimary' : 'text'}>
          {title}
        </Text>
        <Text variant="bodySmall" color={isPrimary ? 'onPrimary' : 'textSecondary'}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" color={isPrimary ? 'onPrimary' : 'textTertiary'} />
    </Touchable>
  );
}
