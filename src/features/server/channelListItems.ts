import type { Schemas } from '@shared/api/types';

export type ChannelListItem =
  | { type: 'category'; id: string; name: string; isCollapsed: boolean }
  | { type: 'channel'; id: string; channel: Schemas['Channel'] };

/** Lists the channels without a category first, then each category with its channels. */
export function buildChannelListItems(
  { categories, channels }: Pick<Schemas['Server'], 'categories' | 'channels'>,
  collapsedCategoryIds: readonly string[],
): ChannelListItem[] {
  const listChannels = (categoryId: string | undefined): ChannelListItem[] =>
    channels
      .filter(channel => channel.categoryId === categoryId)
      .map(channel => ({ type: 'channel', id: channel.id, channel }));

  return [
    ...listChannels(undefined),
    ...categories.flatMap(({ id, name }): ChannelListItem[] => {
      const isCollapsed = collapsedCategoryIds.includes(id);
      return [
        { type: 'category', id, name, isCollapsed },
        ...(isCollapsed ? [] : listChannels(id)),
      ];
    }),
  ];
}
