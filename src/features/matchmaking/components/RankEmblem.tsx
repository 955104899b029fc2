import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import Bronze from '@shared/assets/rank-bronze.svg';
import Diamond from '@shared/assets/rank-diamond.svg';
import Gold from '@shared/assets/rank-gold.svg';
import Master from '@shared/assets/rank-master.svg';
import Platinum from '@shared/assets/rank-platinum.svg';
import Silver from '@shared/assets/rank-silver.svg';
import { Icon } from '@shared/components/Icon';

const EMBLEMS = [Bronze, Silver, Gold, Platinum, Diamond, Master];
const EMBLEM_NAMES = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond'];

/** A tier named after a material has its emblem. Another has one for its height on the ladder. */
function getEmblemIndex({ tiers }: Schemas['Game'], tierIndex: number): number {
  const namedIndexes = tiers.map(tier => EMBLEM_NAMES.indexOf(tier));
  if (namedIndexes.every(index => index === -1)) {
    return Math.floor((tierIndex / tiers.length) * EMBLEMS.length);
  }
  const diamondIndex = tiers.indexOf('Diamond');
  return diamondIndex !== -1 && tierIndex > diamondIndex
    ? EMBLEMS.length - 1
    : Math.max(0, ...namedIndexes.slice(0, tierIndex + 1));
}

interface RankEmblemProps {
  game: Schemas['Game'];
  tierIndex: number | undefined;
  size: number;
}

export function RankEmblem({ game, tierIndex, size }: RankEmblemProps): ReactElement {
  const Emblem = tierIndex === undefined ? undefined : EMBLEMS[getEmblemIndex(game, tierIndex)];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {Emblem ? (
        <Emblem width={size} height={size} />
      ) : (
        <Icon name="hexagon-outline" size={size * 0.8} color="textTertiary" />
      )}
    </View>
  );
}
