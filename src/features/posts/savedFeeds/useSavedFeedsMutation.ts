import { useMutation } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { SavedFeed } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { getSavedFeedsCacheStore } from '@/storage/savedFeedsCache';

import { SAVED_FEEDS_QUERY_KEY } from './useSavedFeeds';

/**
 * Shows a change to the saved feeds at once and sends changes one at a time. After the last one,
 * the list returns to what the backend has confirmed, which rolls back any that failed.
 */
export function useSavedFeedsMutation<Change>(
  sendChange: (api: ApiClient, change: Change) => Promise<void>,
  applyChange: (feeds: SavedFeed[], change: Change) => SavedFeed[],
): (change: Change) => void {
  const { api, did, queryClient } = useAccountScope();
  const cacheStore = getSavedFeedsCacheStore(did);
  const queryKey = SAVED_FEEDS_QUERY_KEY;

  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: 'savedFeeds' },
    mutationFn: (change: Change) => sendChange(api, change),
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<SavedFeed[]>(queryKey, (feeds) => applyChange(feeds ?? [], change));
    },
    onSuccess: (_result, change) =>
      cacheStore.setState(({ items }) => ({ items: applyChange(items ?? [], change) })),
    onError: showErrorToast,
    onSettled: () => {
      const hasLaterChange = queryClient.isMutating({ mutationKey: queryKey }) > 1;
      if (hasLaterChange) return;
      queryClient.setQueryData(queryKey, cacheStore.getState().items ?? []);
      void queryClient.invalidateQueries({ queryKey });
    },
  });
  return mutate;
}
