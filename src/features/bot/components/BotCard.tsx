import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { BotIcon } from './BotIcon';

interface BotCardProps {
  bot: Schemas['Bot'];
  caption?: string;
  /** Something that needs the user's attention. */
  warning?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function BotCard({
  bot,
  caption,
  warning,
  trailing = <Icon name="chevron-right" color="textTertiary" />,
  onPress,
}: BotCardProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-end gap-3 rounded-card bg-surface1 p-3.5"
    >
      <BotIcon bot={bot} size={48} />
      <View className="shrink grow basis-[144px] gap-0.5">
        <Text variant="titleSmall" numberOfLines={2}>
          {bot.name}
        </Text>
        {bot.description !== '' && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
            {bot.description}
          </Text>
        )}
        {caption !== undefined && (
          <Text variant="caption" color="textTertiary">
            {caption}
          </Text>
        )}
        {warning !== undefined && (
          <View className="flex-row gap-1 pt-0.5">
            <Icon name="alert" size={15} color="warning" />
            <Text variant="caption" color="warning" className="flex-1">
              {warning}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}
