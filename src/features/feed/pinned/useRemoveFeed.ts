import type { SavedFeed } from '@/api/generated/types.gen';
import { removeSavedFeed } from '@/api/savedFeeds';
import { showToast } from '@/components/toast';
import { useSavedFeedsMutation } from '@/features/posts/savedFeeds/useSavedFeedsMutation';
import { useSaveFeed } from '@/features/posts/savedFeeds/useSaveFeed';

/** Removes a saved feed and offers Undo. */
export function useRemoveFeed(): (feed: SavedFeed) => void {
  const saveFeed = useSaveFeed();
  const removeFeed = useSavedFeedsMutation(removeSavedFeed, (feeds, feedUri) =>
    feeds.filter(({ uri }) => uri !== feedUri),
  );

  return (feed) => {
    removeFeed(feed.uri);
    showToast({
      message: 'Feed removed',
      action: { label: 'Undo', onPress: () => saveFeed(feed) },
    });
  };
}
