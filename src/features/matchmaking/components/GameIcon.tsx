import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { radii } from '@shared/theme/tokens';
import { getGameStyle } from '../games';

export function GameIcon({ gameId }: { gameId: string }): ReactElement {
  const { icon, gradient } = getGameStyle(gameId);
  return (
    <View className="h-touch w-touch items-center justify-center">
      <Gradient colors={gradient} locations={[0, 0.78]} angle={165} radius={radii.control} />
      <Icon name={icon} size={24} color="onDangerFill" />
    </View>
  );
}
