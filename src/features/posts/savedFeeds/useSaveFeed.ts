import type { SavedFeed } from '@/api/generated/types.gen';
import { saveFeed } from '@/api/savedFeeds';

import { useSavedFeedsMutation } from './useSavedFeedsMutation';

/** Saves a feed at the end of the list, pinned or unpinned. */
export function useSaveFeed(): (feed: SavedFeed) => void {
  return useSavedFeedsMutation<SavedFeed>(
    (api, { uri, isPinned }) => saveFeed(api, uri, isPinned),
    (feeds, savedFeed) => [...feeds.filter(({ uri }) => uri !== savedFeed.uri), savedFeed],
  );
}
