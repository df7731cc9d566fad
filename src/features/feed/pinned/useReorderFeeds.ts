import type { SavedFeed } from '@/api/generated/types.gen';
import { reorderSavedFeeds } from '@/api/savedFeeds';
import { useSavedFeedsMutation } from '@/features/posts/savedFeeds/useSavedFeedsMutation';

function sortFeeds(feeds: SavedFeed[], feedUris: string[]): SavedFeed[] {
  const namedFeeds = feedUris.flatMap((uri) => feeds.filter((feed) => feed.uri === uri));
  return [...namedFeeds, ...feeds.filter((feed) => !namedFeeds.includes(feed))];
}

export function useReorderFeeds(): (feedUris: string[]) => void {
  return useSavedFeedsMutation(reorderSavedFeeds, sortFeeds);
}
