import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { type Reactions, useReactions } from '../hooks/useReactions';
import { useRowContext } from '../hooks/useRowContext';

const CHIP_CLASSES =
  'min-h-8 min-w-touch flex-row items-center justify-center gap-1.5 rounded-control border px-2.5';
const CHIP_HIT_SLOP = { top: 6, bottom: 6 };

export function ReactionBar({ message }: { message: Schemas['Message'] }): ReactElement | null {
  const state = useReactions(message);
  return state.reactions.length > 0 ? <ReactionChips message={message} {...state} /> : null;
}

function ReactionChips({
  message,
  reactions,
  toggleReaction,
}: Reactions & { message: Schemas['Message'] }): ReactElement {
  const { t } = useTranslation();
  const { canReact, onPickEmoji } = useRowContext();
  return (
    <View className="flex-row flex-wrap gap-1.5 py-1.5">
      {reactions.map(({ emoji, count, isOwn }) => (
        <Touchable
          key={emoji}
          aria-label={t(isOwn ? 'reaction.ownCount' : 'reaction.count', { emoji, count })}
          disabled={!canReact}
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => toggleReaction(emoji)}
          className={clsx(
            CHIP_CLASSES,
            isOwn ? 'border-primary bg-primaryContainer' : 'border-surface2 bg-surface2',
          )}
        >
          <Text>{emoji}</Text>
          <Text variant="labelSmall" color={isOwn ? 'text' : 'textSecondary'}>
            {t('common.number', { value: count })}
          </Text>
        </Touchable>
      ))}
      {canReact && (
        <Touchable
          aria-label={t('reaction.pick')}
          hitSlop={CHIP_HIT_SLOP}
          onPress={() => onPickEmoji(message)}
          className={clsx(CHIP_CLASSES, 'border-surface2 bg-surface2')}
        >
          <Icon name="emoticon-plus-outline" size={18} color="textTertiary" />
        </Touchable>
      )}
    </View>
  );
}
