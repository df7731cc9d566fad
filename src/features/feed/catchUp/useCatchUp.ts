import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/ApiError';
import { continueCatchUp, startCatchUp } from '@/api/catchUp';
import type { ApiClient } from '@/api/client';
import type { CatchUp, CatchUpInput } from '@/api/generated/types.gen';
import { zCatchUpInput } from '@/api/generated/zod.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { useSetting } from '@/hooks/useSetting';
import { getPositionStore } from '@/storage/timelineStorage';

export const CATCH_UP_QUERY_KEY = ['catchUp'];

const STEP_INTERVAL_MS = 20;

async function fetchNextStep(
  api: ApiClient,
  input: CatchUpInput,
  previous: CatchUp | undefined,
  signal: AbortSignal,
): Promise<CatchUp> {
  if (!previous || previous.digest) return startCatchUp(api, input, signal);
  try {
    return await continueCatchUp(api, previous.id, signal);
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) throw error;
    return startCatchUp(api, input, signal);
  }
}

/** Each fetch scans one step further, so `data` reports progress until it has the digest. */
export function useCatchUp(): UseQueryResult<CatchUp> {
  const { api, did, queryClient } = useAccountScope();
  const position = useStore(getPositionStore(did), (state) => state.position ?? undefined);
  // Parsing drops the position's other fields, whose changes must not restart the scan.
  const input = zCatchUpInput.parse({ position, includeReplies: useSetting('unifiedReplies') });

  return useQuery({
    queryKey: [...CATCH_UP_QUERY_KEY, input],
    queryFn: ({ queryKey, signal }): Promise<CatchUp> =>
      fetchNextStep(api, input, queryClient.getQueryData(queryKey), signal),
    refetchInterval: ({ state }) =>
      state.status === 'success' && !state.data?.digest && STEP_INTERVAL_MS,
    // A digest stays unchanged while a screen shows it, and the next visit computes a new one.
    staleTime: Infinity,
    gcTime: 0,
  });
}
