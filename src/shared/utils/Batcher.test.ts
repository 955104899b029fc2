import { Batcher } from './Batcher';

function createBatcher() {
  const batches: number[][] = [];
  return { batches, batcher: new Batcher<number>(100, items => batches.push(items)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('delivers the first item at once', () => {
  const { batcher, batches } = createBatcher();

  batcher.add(1);

  expect(batches).toEqual([[1]]);
});

test('delivers the items of one pause together', () => {
  const { batcher, batches } = createBatcher();

  [1, 2, 3].forEach(item => batcher.add(item));
  jest.advanceTimersByTime(100);

  expect(batches).toEqual([[1], [2, 3]]);
});

test('delivers an overdue batch while timers are suspended', () => {
  const { batcher, batches } = createBatcher();
  [1, 2].forEach(item => batcher.add(item));

  jest.setSystemTime(Date.now() + 5000);
  batcher.add(3);

  expect(batches).toEqual([[1], [2, 3]]);
});

test('keeps collecting after a render that outlasts the pause', () => {
  const { batcher, batches } = createBatcher();
  batcher.add(1);

  jest.setSystemTime(Date.now() + 300);
  batcher.add(2);

  expect(batches).toEqual([[1]]);
});
