import fc from 'fast-check';
import { findGapIndex, getScrollStep, moveToGap } from './dropTarget';

const items = ['a', 'b', 'c', 'd', 'e'];
const moves = [fc.nat(items.length - 1), fc.nat(items.length)] as const;

test('a move keeps the order of the other items', () => {
  fc.assert(
    fc.property(...moves, (index, gapIndex) => {
      const others = moveToGap(items, index, gapIndex).filter(item => item !== items[index]);
      expect(others).toEqual(items.toSpliced(index, 1));
    }),
  );
});

test('a moved item follows exactly the items above the gap', () => {
  fc.assert(
    fc.property(...moves, (index, gapIndex) => {
      const moved = moveToGap(items, index, gapIndex);
      const expected = items.slice(0, gapIndex).filter(item => item !== items[index]);
      expect(moved.slice(0, moved.indexOf(items[index]!))).toEqual(expected);
    }),
  );
});

test('the gap changes at the centre of a row', () => {
  const rows = [
    { y: 0, height: 40 },
    { y: 40, height: 120 },
  ];

  expect([19, 21, 99, 101].map(y => findGapIndex(rows, y))).toEqual([0, 1, 1, 2]);
});

test('only the edges of the viewport scroll', () => {
  expect([0, 300, 600].map(y => Math.sign(getScrollStep(y, 600)))).toEqual([-1, 0, 1]);
});
