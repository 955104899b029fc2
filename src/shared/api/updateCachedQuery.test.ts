import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { createQueryClient } from './queryClient';
import { updateCachedQuery } from './updateCachedQuery';

const queryKey = ['numbers'];

function createClient() {
  return createQueryClient(createFakeDevice().crashReporter);
}

test('applies an update to the result of a fetch that was in flight', async () => {
  const queryClient = createClient();
  const fetching = queryClient.fetchQuery({ queryKey, queryFn: async () => [1] });

  updateCachedQuery<number[]>(queryClient, queryKey, numbers => [...numbers, 2]);
  updateCachedQuery<number[]>(queryClient, queryKey, numbers => [...numbers, 3]);
  await fetching;

  expect(queryClient.getQueryData(queryKey)).toEqual([1, 2, 3]);
});

test('leaves a stale query stale', async () => {
  const queryClient = createClient();
  queryClient.setQueryData(queryKey, [1]);
  await queryClient.invalidateQueries();

  updateCachedQuery(queryClient, queryKey, () => [2]);

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('creates no data for a query that was never fetched', () => {
  const queryClient = createClient();

  updateCachedQuery(queryClient, queryKey, () => [2]);

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
