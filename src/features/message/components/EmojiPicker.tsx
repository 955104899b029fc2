import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Sheet } from '@shared/components/Sheet';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EMOJI_GROUPS, QUICK_EMOJIS } from '../emojis';
import { useReactions } from '../hooks/useReactions';
import type { Reaction } from '../reactions';

const TILE_CLASSES = 'h-[52px] items-center justify-center rounded-input border-2';
const GROUP_NAMES = Object.keys(EMOJI_GROUPS) as (keyof typeof EMOJI_GROUPS)[];

interface EmojiTileProps {
  emoji: string;
  /** Present when the tile toggles a reaction to a message. */
  reactions?: readonly Reaction[];
  onPress: (emoji: string) => void;
}

function EmojiTile({ emoji, reactions, onPress }: EmojiTileProps): ReactElement {
  const { t } = useTranslation();
  const isOwn = reactions?.some(reaction => reaction.emoji === emoji && reaction.isOwn);
  return (
    <View className="w-1/6 p-1">
      <Touchable
        aria-label={reactions ? t(isOwn ? 'reaction.remove' : 'reaction.add', { emoji }) : emoji}
        onPress={() => onPress(emoji)}
        className={clsx(
          TILE_CLASSES,
          isOwn ? 'border-primary bg-primaryContainer' : 'border-surface2 bg-surface2',
        )}
      >
        <Text allowFontScaling={false} style={{ fontSize: 24, lineHeight: 32 }}>
          {emoji}
        </Text>
      </Touchable>
    </View>
  );
}

interface QuickReactionsProps {
  message: Schemas['Message'];
  onShowMore: () => void;
  onDone: () => void;
}

export function QuickReactions({ message, onShowMore, onDone }: QuickReactionsProps): ReactElement {
  const { t } = useTranslation();
  const { reactions, toggleReaction } = useReactions(message);
  return (
    <View className="-mx-1 flex-row">
      {QUICK_EMOJIS.map(emoji => (
        <EmojiTile
          key={emoji}
          emoji={emoji}
          reactions={reactions}
          onPress={() => {
            onDone();
            toggleReaction(emoji);
          }}
        />
      ))}
      <View className="w-1/6 p-1">
        <Touchable
          aria-label={t('reaction.more')}
          onPress={() => {
            onDone();
            onShowMore();
          }}
          className={clsx(TILE_CLASSES, 'border-surface2 bg-surface2')}
        >
          <Icon name="emoticon-plus-outline" size={24} />
        </Touchable>
      </View>
    </View>
  );
}

interface ReactionSheetProps {
  message: Schemas['Message'];
  onClose: () => void;
}

export function ReactionSheet({ message, onClose }: ReactionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { reactions, toggleReaction } = useReactions(message);
  return (
    <EmojiSheet
      label={t('reaction.pick')}
      reactions={reactions}
      onSelect={toggleReaction}
      onClose={onClose}
    />
  );
}

interface EmojiSheetProps {
  label: string;
  reactions?: readonly Reaction[];
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

export function EmojiSheet({ label, reactions, onSelect, onClose }: EmojiSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet label={label} onClose={onClose}>
      {close =>
        GROUP_NAMES.map(name => (
          <View key={name} className="gap-1">
            <Text role="heading" variant="overline" color="textTertiary">
              {t(`reaction.groups.${name}`)}
            </Text>
            <View className="-mx-1 flex-row flex-wrap">
              {EMOJI_GROUPS[name].split(' ').map(emoji => (
                <EmojiTile
                  key={emoji}
                  emoji={emoji}
                  reactions={reactions}
                  onPress={() => {
                    close();
                    onSelect(emoji);
                  }}
                />
              ))}
            </View>
          </View>
        ))
      }
    </Sheet>
  );
}
