import fc from 'fast-check';
import { buildChannel } from '@test/factories';
import { buildChannelListItems } from './channelListItems';
import { findStepGapIndex, moveChannelListItem } from './channelOrder';

const structure = {
  categories: ['A', 'B', 'C'].map(id => ({ id, name: id })),
  channels: ['x', 'A1', 'A2', 'C1', 'C2'].map(id =>
    buildChannel({ id, categoryId: id[1] && id[0] }),
  ),
};
const items = buildChannelListItems(structure, []);

function moveItem(index: number, gapIndex: number, shownItems = items) {
  const moved = moveChannelListItem(structure, shownItems, index, gapIndex);
  return buildChannelListItems(moved, []).map(({ id }) => id);
}

test('a channel lands in the gap where it was dropped', () => {
  const channelIndexes = items.flatMap((item, index) => (item.type === 'channel' ? index : []));
  fc.assert(
    fc.property(fc.constantFrom(...channelIndexes), fc.nat(items.length), (index, gapIndex) => {
      const { id } = items[index]!;
      const listOtherIds = (part: typeof items) =>
        part.map(item => item.id).filter(other => other !== id);
      const expected = [
        ...listOtherIds(items.slice(0, gapIndex)),
        id,
        ...listOtherIds(items.slice(gapIndex)),
      ];
      expect(moveItem(index, gapIndex)).toEqual(expected);
    }),
  );
});

test('a category takes its channels along', () => {
  expect(moveItem(1, items.length).join(' ')).toBe('x B C C1 C2 A A1 A2');
});

test('a channel dropped below a collapsed category joins it', () => {
  expect(moveItem(0, 2, buildChannelListItems(structure, ['A'])).join(' ')).toBe(
    'A x A1 A2 B C C1 C2',
  );
});

test('a step moves a category past its neighbour', () => {
  expect(moveItem(1, findStepGapIndex(items, 1, 'down')!).join(' ')).toBe('x B A A1 A2 C C1 C2');
});

test('the first category has no step up', () => {
  expect(findStepGapIndex(items, 1, 'up')).toBeUndefined();
});
