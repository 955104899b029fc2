import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import type { Schemas } from '@shared/api/types';
import { Gradient } from '@shared/components/Gradient';
import { Text } from '@shared/components/Text';
import { colors, radii } from '@shared/theme/tokens';
import { BotIcon } from './BotIcon';

const BACKGROUND_COLORS = [colors.primaryContainer, colors.surface1];

interface BotSummaryProps {
  bot: Schemas['Bot'];
  caption: string;
  action?: ReactNode;
}

/** The card at the top of a screen about one bot. */
export function BotSummary({ bot, caption, action }: BotSummaryProps): ReactElement {
  return (
    <View className="gap-3 p-4">
      <Gradient colors={BACKGROUND_COLORS} angle={140} radius={radii.cardLarge} />
      <View className="flex-row items-center gap-3.5">
        <BotIcon bot={bot} size={60} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="titleLarge" numberOfLines={2} className="max-w-full">
              {bot.name}
            </Text>
            <BotTag />
          </View>
          <Text variant="bodySmall" color="textSecondary">
            {caption}
          </Text>
        </View>
        {action}
      </View>
      {bot.description !== '' && <Text color="textSecondary">{bot.description}</Text>}
      {bot.commands.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {bot.commands.map(({ name }) => (
            <View key={name} className="rounded-tag bg-surface0/60 px-2 py-1">
              <Text variant="labelSmall" color="primary">
                /{name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
