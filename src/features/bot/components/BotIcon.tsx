import type { ReactElement } from 'react';
import type { Schemas } from '@shared/api/types';
import { IconTile } from '@shared/components/Tile';
import { getIdentityColor } from '@shared/theme/identity';
import { templateTiles } from '../appearance';

export function BotIcon({ bot, size }: { bot: Schemas['Bot']; size: number }): ReactElement {
  return bot.template ? (
    <IconTile {...templateTiles[bot.template]} size={size} />
  ) : (
    <IconTile icon="robot" color={getIdentityColor(bot.id)} size={size} />
  );
}
