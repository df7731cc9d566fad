import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from '@/api/ApiError';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useSetting } from '@/hooks/useSetting';
import { getPositionStore } from '@/storage/timelineStorage';

import { syncTimeline } from './timelineSync';

const QUERY_KEY = ['timelineSync'];

interface TimelineSync {
  error: Error | null;
  refetch: () => Promise<void>;
}

/**
 * Runs `syncTimeline` on launch, on foregrounding, on reconnecting and after each saved position.
 * It is a query for the sake of react-query's backoff, cancellation and offline pause.
 */
export function useTimelineSync(): TimelineSync {
  const scope = useAccountScope();
  const settings = [useSetting('cloudSync'), useSetting('unifiedReplies')];
  const { failureReason } = useQuery({
    queryKey: [...QUERY_KEY, ...settings],
    queryFn: ({ signal }) => syncTimeline(scope, signal).then(() => null),
    retry: (_failureCount, error) => isTransientError(error),
    // Only a query that has data is restarted, rather than awaited, by a refetch.
    initialData: null,
    staleTime: 0,
    refetchOnReconnect: true,
  });

  // `refetchOnWindowFocus` would await a sync suspended in the background, and use its stale read.
  useAppStateChange((isForeground) => {
    if (isForeground) void restartSync(scope);
  });

  useEffect(
    () =>
      getPositionStore(scope.did).subscribe((state, previousState) => {
        const isNewPosition = state.position?.updatedAt !== previousState.position?.updatedAt;
        if (state.isPending && isNewPosition) void restartSync(scope);
      }),
    [scope],
  );

  return { error: failureReason, refetch: () => restartSync(scope) };
}

function restartSync({ queryClient }: AccountScope): Promise<void> {
  return queryClient.refetchQueries({ queryKey: QUERY_KEY, type: 'active' });
}
