import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { SelectableCard } from '@shared/components/SelectableCard';
import { Text } from '@shared/components/Text';
import { useTranslation } from '@shared/i18n/useTranslation';
import { RankEmblem } from '../../../components/RankEmblem';
import { getTierName } from '../../../games';

const APPROXIMATE_CARD_WIDTH = 68;

interface RankPickerProps {
  game: Schemas['Game'];
  value: number | undefined;
  onChange: (tierIndex: number | undefined) => void;
}

export function RankPicker({ game, value, onChange }: RankPickerProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const revealSelection = (): void =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, (value ?? 0) - 1) * APPROXIMATE_CARD_WIDTH,
      animated: false,
    });

  return (
    <View
      role="radiogroup"
      aria-label={t('teamUp.rank')}
      className="overflow-hidden rounded-input bg-surface1"
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelection}
      >
        {[undefined, ...game.tiers.keys()].map(tierIndex => {
          const name = getTierName(t, game, tierIndex);
          return (
            <SelectableCard
              key={name}
              label={name}
              isSelected={tierIndex === value}
              onSelect={() => onChange(tierIndex)}
              className="min-w-16 gap-1 px-1.5 py-2"
            >
              <RankEmblem game={game} tierIndex={tierIndex} size={44} />
              <Text variant="caption" color={tierIndex === value ? 'text' : 'textTertiary'}>
                {name}
              </Text>
            </SelectableCard>
          );
        })}
      </ScrollView>
    </View>
  );
}
