import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

const updatesDuringFetch = new WeakMap<object, (() => void)[]>();

/**
 * Applies an event to the cached data of `queryKey`, if there is any.
 *
 * Unlike `setQueryData`, it leaves a stale query stale, keeps the identity of unchanged objects,
 * and applies `update` again to the result of a fetch in flight, which can predate the event.
 * `update` must therefore be idempotent.
 */
export function updateCachedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const query = queryClient.getQueryCache().get<Data>(hashKey(queryKey));
  if (!query) {
    return;
  }
  const applyUpdate = (): void => {
    const { data } = query.state;
    const updated = data === undefined ? data : update(data);
    if (updated !== data) {
      query.setState({ data: updated });
    }
  };
  applyUpdate();
  if (query.state.fetchStatus !== 'idle') {
    repeatAfterFetch(queryClient, query, applyUpdate);
  }
}

function repeatAfterFetch<Data>(
  queryClient: QueryClient,
  query: Query<Data>,
  applyUpdate: () => void,
): void {
  const queuedUpdates = updatesDuringFetch.get(query);
  if (queuedUpdates) {
    queuedUpdates.push(applyUpdate);
    return;
  }
  const updates = [applyUpdate];
  updatesDuringFetch.set(query, updates);
  const unsubscribe = queryClient.getQueryCache().subscribe(() => {
    if (query.state.fetchStatus === 'idle') {
      unsubscribe();
      updatesDuringFetch.delete(query);
      updates.forEach(apply => {
        apply();
      });
    }
  });
}
