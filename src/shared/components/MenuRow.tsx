import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, identityColors } from '@shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const toneColors = {
  primary: identityColors.blue.name,
  accent: identityColors.violet.name,
  warning: colors.warning,
  danger: colors.danger,
};

interface MenuRowProps {
  icon: IconName;
  tone?: keyof typeof toneColors;
  label: string;
  description?: string;
  value?: string;
  /** A count that needs attention. */
  badge?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

/** A row of a `ListGroup` whose icon is on a tinted tile. */
export function MenuRow({
  icon,
  tone = 'primary',
  label,
  description,
  value,
  badge,
  hasChevron = true,
  onPress,
}: MenuRowProps): ReactElement {
  const hasDescription = description !== undefined;
  const tileSize = hasDescription ? 40 : 34;
  return (
    <Touchable onPress={onPress} className="min-h-[50px] flex-row items-center gap-3 px-3 py-2">
      <View
        className="items-center justify-center rounded-control"
        style={{ width: tileSize, height: tileSize, backgroundColor: `${toneColors[tone]}26` }}
      >
        <Icon name={icon} size={20} tint={toneColors[tone]} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full grow">
          <Text
            variant={hasDescription ? 'titleSmall' : 'label'}
            color={tone === 'danger' ? 'danger' : 'text'}
            numberOfLines={2}
          >
            {label}
          </Text>
          {hasDescription && (
            <Text variant="bodySmall" color="textTertiary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textTertiary" numberOfLines={2} className="max-w-full">
            {value}
          </Text>
        )}
      </View>
      {badge !== undefined && (
        <View className="rounded-pill bg-dangerFill px-2 py-0.5">
          <Text variant="labelSmall" color="onDangerFill">
            {badge}
          </Text>
        </View>
      )}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </Touchable>
  );
}
