import { queryOptions } from '@tanstack/react-query';
import type { UnusedSkipTokenOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { FeedSummary, SavedFeedList } from './generated/types.gen';
import { zFeedSummary, zSavedFeedList } from './generated/zod.gen';

const PATH = '/saved-feeds';

export function getFeedSummaryQueryOptions(
  api: ApiClient,
  feedUri: string,
): UnusedSkipTokenOptions<FeedSummary> {
  const path = `/feeds/${encodeURIComponent(feedUri)}/summary`;
  return queryOptions<FeedSummary>({
    queryKey: ['feedSummary', feedUri],
    queryFn: ({ signal }) => api.request({ path, schema: zFeedSummary, signal }),
  });
}

export function fetchSavedFeeds(api: ApiClient, signal: AbortSignal): Promise<SavedFeedList> {
  return api.request({ path: PATH, schema: zSavedFeedList, signal });
}

export function saveFeed(api: ApiClient, feedUri: string, isPinned: boolean): Promise<void> {
  const path = `${PATH}/${encodeURIComponent(feedUri)}`;
  return api.request({ method: 'PUT', path, body: { isPinned }, schema: z.void() });
}

export function removeSavedFeed(api: ApiClient, feedUri: string): Promise<void> {
  const path = `${PATH}/${encodeURIComponent(feedUri)}`;
  return api.request({ method: 'DELETE', path, schema: z.void() });
}

export function reorderSavedFeeds(api: ApiClient, feedUris: string[]): Promise<void> {
  return api.request({ method: 'PATCH', path: PATH, body: { feedUris }, schema: z.void() });
}
