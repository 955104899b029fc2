import type { Schemas } from '@shared/api/types';
import { moveToGap } from '@shared/reorder/dropTarget';
import type { ChannelListItem } from './channelListItems';

export type ChannelStructure = Pick<Schemas['Server'], 'categories' | 'channels'>;

/** Drops `items[index]` before `items[gapIndex]`. A category takes its channels along. */
export function moveChannelListItem(
  { categories, channels }: ChannelStructure,
  items: readonly ChannelListItem[],
  index: number,
  gapIndex: number,
): ChannelStructure {
  const item = items[index];
  const itemsAbove = items.slice(0, gapIndex);
  if (item?.type !== 'channel') {
    const categoryIndex = categories.findIndex(({ id }) => id === item?.id);
    const categoryGapIndex = itemsAbove.filter(({ type }) => type === 'category').length;
    return { categories: moveToGap(categories, categoryIndex, categoryGapIndex), channels };
  }

  const previous = itemsAbove.findLast(other => other !== item);
  const categoryId = previous?.type === 'channel' ? previous.channel.categoryId : previous?.id;
  const otherChannels = channels.filter(({ id }) => id !== item.id);
  // Ticket channels stay first.
  const insertionIndex =
    otherChannels.findLastIndex(({ id, type }) => id === previous?.id || type === 'ticket') + 1;
  return {
    categories,
    channels: otherChannels.toSpliced(insertionIndex, 0, { ...item.channel, categoryId }),
  };
}

/** Returns the gap that moves `items[index]` one step, or undefined at the end of its range. */
export function findStepGapIndex(
  items: readonly ChannelListItem[],
  index: number,
  direction: 'up' | 'down',
): number | undefined {
  const isPassable = ({ type }: ChannelListItem): boolean =>
    items[index]?.type === 'channel' || type === 'category';
  const passedIndex =
    direction === 'up'
      ? items.findLastIndex((item, otherIndex) => otherIndex < index && isPassable(item))
      : items.findIndex((item, otherIndex) => otherIndex > index && isPassable(item));
  if (passedIndex === -1) {
    return undefined;
  }
  return direction === 'up' ? passedIndex : passedIndex + 1;
}
