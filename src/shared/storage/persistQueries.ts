import { partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { AccountStorage } from './AccountStorage';
import type { StoredFormat } from './StoredFormat';

const WRITE_DELAY_MS = 500;

export interface StoredQuery<Data> {
  queryKey: QueryKey;
  data: Data;
}

/** Declares that the queries under `keyPrefix` stay readable offline and after a restart. */
export interface PersistedQuery<Data = unknown> {
  keyPrefix: QueryKey;
  format: StoredFormat<StoredQuery<Data>>;
  /** Reduces the data to the part that is worth storing. */
  compact?(data: Data): Data;
}

/** Fills `queryClient` with the stored data, marked stale. */
export function restoreQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  persistedQueries: readonly PersistedQuery[],
): void {
  for (const { keyPrefix, format } of persistedQueries) {
    for (const { queryKey, data } of storage.readAll(format)) {
      queryClient.setQueryData(queryKey, data);
    }
    void queryClient.invalidateQueries({ queryKey: keyPrefix });
  }
}

/** Stores each changed query under its own key. Returns the function that stops doing so. */
export function persistQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  persistedQueries: readonly PersistedQuery[],
  onError: (error: unknown) => void,
): () => void {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function writeQuery(persisted: PersistedQuery, queryKey: QueryKey, id: string): Promise<void> {
    const data = queryClient.getQueryData(queryKey);
    return data === undefined
      ? storage.remove(persisted.format, id)
      : storage.write(persisted.format, { queryKey, data: persisted.compact?.(data) ?? data }, id);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    const queryKey = query.queryKey as QueryKey;
    const persisted = persistedQueries.find(({ keyPrefix }) =>
      partialMatchKey(queryKey, keyPrefix),
    );
    if (!persisted || (type !== 'updated' && type !== 'removed') || timers.has(query.queryHash)) {
      return;
    }
    const timer = setTimeout(() => {
      timers.delete(query.queryHash);
      writeQuery(persisted, queryKey, query.queryHash).catch(onError);
    }, WRITE_DELAY_MS);
    timers.set(query.queryHash, timer);
  });

  return () => {
    unsubscribe();
    timers.forEach(clearTimeout);
  };
}
