import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useIsLargeText } from '@shared/hooks/useIsLargeText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { getGameStyle } from '../../../games';

const SHOWN_GAME_COUNT = 6;

type Game = Schemas['Game'];

interface GameGridProps {
  games: readonly Game[];
  selectedGame: Game;
  onSelect: (game: Game) => void;
}

export function GameGrid({ games, selectedGame, onSelect }: GameGridProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const firstGames = games.slice(0, SHOWN_GAME_COUNT);
  const shownGames = firstGames.includes(selectedGame)
    ? firstGames
    : [selectedGame, ...firstGames.slice(0, -1)];

  return (
    <View role="radiogroup" aria-label={t('teamUp.game')} className="-m-1 flex-row flex-wrap">
      {shownGames.map(game => {
        const { icon, gradient } = getGameStyle(game.id);
        const isSelected = game === selectedGame;
        return (
          <Touchable
            key={game.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(game)}
            className={clsx(
              'rounded-cardLarge border-2 p-0.5',
              isLargeText ? 'w-1/2' : 'w-1/3',
              isSelected ? 'border-primary' : 'border-transparent',
            )}
          >
            <View className="min-h-[104px] grow justify-between gap-1 overflow-hidden rounded-card p-2.5">
              <Gradient colors={gradient} locations={[0, 0.78]} angle={165} />
              <View className="absolute -end-5 -top-1 opacity-10">
                <Icon name={icon} size={92} color="onDangerFill" />
              </View>
              <View className="flex-row justify-between">
                <Icon name={icon} size={30} color="onDangerFill" />
                {isSelected && <Icon name="check-circle" color="onDangerFill" />}
              </View>
              <View>
                <Text
                  variant="tabLabelActive"
                  color="onDangerFill"
                  style={{ fontSize: 14, lineHeight: 17 }}
                >
                  {game.name}
                </Text>
                <Text variant="caption" color="onDangerFill">
                  {t('teamUp.queuedCount', { count: game.queuedCount })}
                </Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
