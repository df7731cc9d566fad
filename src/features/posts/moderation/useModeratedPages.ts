import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { FeedPage } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { getPositionStore } from '@/storage/timelineStorage';

import { invalidateExpiredResults, recheckNearbyItems, setLoadedPages } from './followingRecheck';
import { applyOverrides, getOverrideStore } from './itemOverrides';

/**
 * Returns Following's `pages` under the current moderation rules. The pages themselves stay as they
 * were loaded, so undoing a change brings their items back.
 */
export function useModeratedPages(pages: FeedPage[]): FeedPage[] {
  const scope = useAccountScope();
  const overrides = useStore(getOverrideStore(scope.did), (state) => state.overrides);

  // A layout effect precedes the caching of the first pages, which would make them count as stale.
  useLayoutEffect(() => setLoadedPages(scope.did, pages), [scope, pages]);

  useEffect(() => {
    void recheckNearbyItems(scope);
    return getPositionStore(scope.did).subscribe(() => void recheckNearbyItems(scope));
  }, [scope, pages]);

  useAppStateChange((isForeground) => {
    if (!isForeground) return;
    invalidateExpiredResults(scope.did);
    void recheckNearbyItems(scope);
  });

  return applyOverrides(pages, overrides);
}
