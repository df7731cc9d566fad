import type { ApiClient } from './client';
import type { FeedPage, GetFeedItemsData } from './generated/types.gen';
import { zFeedPage } from './generated/zod.gen';

export const FOLLOWING_FEED_KEY = 'following';

export type FeedQuery = NonNullable<GetFeedItemsData['query']>;

export function fetchFeedPage(
  api: ApiClient,
  feedKey: string,
  query: FeedQuery,
  signal?: AbortSignal,
): Promise<FeedPage> {
  const path = `/feeds/${encodeURIComponent(feedKey)}/items`;
  return api.request({ path, query, schema: zFeedPage, signal });
}
