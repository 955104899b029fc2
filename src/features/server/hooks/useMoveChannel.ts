import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useAction } from '@shared/hooks/useAction';
import { buildChannelListItems, type ChannelListItem } from '../channelListItems';
import { type ChannelStructure, moveChannelListItem } from '../channelOrder';
import { useServerCache } from './useServerCache';

/** Returns the `onDrop` of a list that shows `items`. */
export function useMoveChannel(
  server: Schemas['Server'],
  items: readonly ChannelListItem[],
): (index: number, gapIndex: number) => void {
  const { http } = useAccountScope();
  const cache = useServerCache(server.id);
  const saving = useAction((structure: ChannelStructure) => {
    const body = {
      categoryIds: structure.categories.map(({ id }) => id),
      channels: buildChannelListItems(structure, []).flatMap(item =>
        item.type === 'channel' && item.channel.type !== 'ticket'
          ? { id: item.id, categoryId: item.channel.categoryId }
          : [],
      ),
    };
    return cache.applyOptimistically(
      structure,
      http('put', '/servers/{serverId}/channel-order', { path: { serverId: server.id }, body }),
    );
  });
  return (index, gapIndex) => saving.mutate(moveChannelListItem(server, items, index, gapIndex));
}
