import { useQuery } from '@tanstack/react-query';

import type { FeedItem } from '@/api/generated/types.gen';
import { MAX_RECHECK_ITEM_COUNT, recheckItems } from '@/api/recheck';
import { useAccountScope } from '@/auth/AccountScope';

import { applyOverride, createOverrides } from './itemOverrides';
import type { ItemOverrides } from './itemOverrides';

/**
 * Returns a custom feed's `items` under the current moderation rules. They are rechecked instead of
 * fetched again, because a feed generator would answer with other posts in another order.
 */
export function useRecheckedItems(feedUri: string, items: FeedItem[]): FeedItem[] {
  const { api } = useAccountScope();
  const { data: overrides } = useQuery<ItemOverrides>({
    queryKey: ['feedRecheck', feedUri],
    queryFn: async ({ signal }) => {
      const batch = items.slice(-MAX_RECHECK_ITEM_COUNT);
      return createOverrides(batch, await recheckItems(api, feedUri, batch, signal));
    },
    // It runs only when `refreshModeratedContent` invalidates it.
    initialData: {},
    staleTime: Infinity,
  });

  return items.flatMap((item) => applyOverride(item, overrides[item.itemKey]) ?? []);
}
