import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { gameGradients, radii } from '@shared/theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

export const activityIcons = { game: 'controller', music: 'music-note' } as const;

const activityGradients = { game: gameGradients[0], music: gameGradients[4] };

/** The picture of a game or music activity, and of the linked account that reports it. */
export function ActivityTile({ provider }: { provider: Schemas['LinkProvider'] }): ReactElement {
  return (
    <View className="h-[46px] w-[46px] items-center justify-center">
      <Gradient
        colors={activityGradients[provider]}
        locations={[0, 0.78]}
        angle={165}
        radius={radii.control}
      />
      <Icon name={activityIcons[provider]} size={26} color="onDangerFill" />
    </View>
  );
}
