import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './ApiError';

const MAX_RETRY_COUNT = 1;
const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A refetch would reorder the list that the user is reading.
        refetchOnWindowFocus: false,
        refetchOnReconnect: (query) => query.state.status === 'error',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // An offline mutation fails at once and rolls back, instead of pausing with no feedback.
      mutations: { networkMode: 'always' },
    },
  });
}
