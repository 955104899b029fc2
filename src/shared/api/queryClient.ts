import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { CrashReporter } from '@shared/device/Device';
import { hasFailureCode, RequestError } from './RequestError';

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof RequestError)) {
      crashReporter.reportError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        reportUnexpectedError(error);
        if (hasFailureCode(error, 'not_found', 'forbidden')) {
          query.setState({ data: undefined });
        }
      },
    }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      // Events keep data current, and each socket connection revalidates it. A failure is shown
      // at once, with Retry.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: 'always' },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

/** Refetches the queries in use and marks the others stale. */
export async function revalidateQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would keep a first fetch that is in flight, and its result can predate
  // the events that were missed.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
