import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import type { SavedFeed } from '@/api/generated/types.gen';
import { fetchSavedFeeds } from '@/api/savedFeeds';
import { useAccountScope } from '@/auth/AccountScope';
import { getSavedFeedsCacheStore } from '@/storage/savedFeedsCache';

export const SAVED_FEEDS_QUERY_KEY = ['savedFeeds'];

/** Starts from the device's copy, so that the pinned feeds show before any response. */
export function useSavedFeeds(): UseQueryResult<SavedFeed[]> {
  const { api, did } = useAccountScope();
  const cacheStore = getSavedFeedsCacheStore(did);

  return useQuery({
    queryKey: SAVED_FEEDS_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { items } = await fetchSavedFeeds(api, signal);
      cacheStore.setState({ items });
      return items;
    },
    initialData: () => cacheStore.getState().items,
    initialDataUpdatedAt: 0,
    // The user's other apps edit the same list.
    refetchOnWindowFocus: true,
  });
}
