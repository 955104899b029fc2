import type { TFunction } from 'i18next';
import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';
import { gameGradients } from '@shared/theme/tokens';
import { selectByHash } from '@shared/utils/text';

type Game = Schemas['Game'];

const styleById: Partial<Record<string, { icon: IconName; gradientIndex: number }>> = {
  valorant: { icon: 'crosshairs-gps', gradientIndex: 0 },
  'league-of-legends': { icon: 'sword-cross', gradientIndex: 1 },
  'counter-strike-2': { icon: 'bomb', gradientIndex: 2 },
  fortnite: { icon: 'parachute', gradientIndex: 4 },
  'rocket-league': { icon: 'car-sports', gradientIndex: 3 },
  'apex-legends': { icon: 'run-fast', gradientIndex: 5 },
  'dota-2': { icon: 'chess-rook', gradientIndex: 0 },
  overwatch: { icon: 'shield-account', gradientIndex: 2 },
  'marvel-rivals': { icon: 'lightning-bolt', gradientIndex: 4 },
  'rainbow-six-siege': { icon: 'wall', gradientIndex: 3 },
  'mobile-legends': { icon: 'shield-sword', gradientIndex: 1 },
  'pubg-mobile': { icon: 'airplane', gradientIndex: 2 },
  'brawl-stars': { icon: 'boxing-glove', gradientIndex: 5 },
};

export function getGameStyle(gameId: string): { icon: IconName; gradient: readonly string[] } {
  const style = styleById[gameId];
  return {
    icon: style?.icon ?? 'controller',
    gradient:
      gameGradients[style?.gradientIndex ?? -1] ??
      selectByHash<readonly string[]>(gameId, gameGradients),
  };
}

/** The backend's name is the key, and the text of a tier that this release has no name for. */
export function getTierName(t: TFunction, game: Game, tierIndex: number | undefined): string {
  const name = game.tiers[tierIndex ?? -1];
  return name === undefined ? t('teamUp.unranked') : t(`tiers.${name}`, { defaultValue: name });
}

/** Names the tiers that a player of `tierIndex` can be matched with. */
export function describeTierRange(t: TFunction, game: Game, tierIndex: number | undefined): string {
  if (tierIndex === undefined) {
    return t('teamUp.unranked');
  }
  return t('teamUp.tierRange', {
    lowest: getTierName(t, game, Math.max(0, tierIndex - 1)),
    highest: getTierName(t, game, Math.min(game.tiers.length - 1, tierIndex + 1)),
  });
}

/** Matches the name ignoring case, spaces and punctuation, or its initials, such as `cs2` or `lol`. */
export function searchGames(games: readonly Game[], query: string): Game[] {
  const splitWords = (text: string): string[] =>
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const needle = splitWords(query).join('');
  return games.filter(({ name }) => {
    const words = splitWords(name);
    const initials = words.map(word => word[0]).join('');
    return words.join('').includes(needle) || initials.startsWith(needle);
  });
}
