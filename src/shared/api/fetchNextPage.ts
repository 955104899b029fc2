import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetching'> & {
  fetchNextPage: () => Promise<unknown>;
};

/** Loads the next page, unless that would cancel a fetch in flight, such as a revalidation. */
export function fetchNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}
