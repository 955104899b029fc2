import type { ReactElement, ReactNode } from 'react';
import { RowsSkeleton } from './Skeleton';
import { ErrorState } from './StateView';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows the data of a query, including stale data, or else its loading or error state. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null || query.isFetching) {
    return skeleton;
  }
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
