import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { FOLLOWING_FEED_KEY } from '@/api/feedItems';
import { memoizeByAccount } from '@/storage/instanceCache';

const getSelectionStore = memoizeByAccount(() =>
  createStore(() => ({ feedKey: FOLLOWING_FEED_KEY })),
);

export function selectFeed(did: string, feedKey: string): void {
  getSelectionStore(did).setState({ feedKey });
}

/** Returns the feed that Home shows. Unpinning that feed selects Following. */
export function useSelectedFeedKey(did: string, pinnedKeys: string[]): string {
  const { feedKey } = useStore(getSelectionStore(did));
  const isPinned = pinnedKeys.includes(feedKey);

  useEffect(() => {
    if (!isPinned) selectFeed(did, FOLLOWING_FEED_KEY);
  }, [did, isPinned]);

  return isPinned ? feedKey : FOLLOWING_FEED_KEY;
}
