import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { FeedSummaryPage, TrendingHashtags } from './generated/types.gen';
import { zFeedSummaryPage, zTrendingHashtags } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

const STALE_TIME_MS = 5 * 60_000;

export function getTrendingHashtagsQueryOptions(api: ApiClient): UseQueryOptions<TrendingHashtags> {
  return {
    queryKey: ['search', 'trendingHashtags'],
    queryFn: ({ signal }) =>
      api.request({ path: '/explore/hashtags', schema: zTrendingHashtags, signal }),
    staleTime: STALE_TIME_MS,
    // The Explore tab stays mounted, so it would otherwise show the trends of its first visit.
    refetchOnWindowFocus: true,
  };
}

export function getSuggestedFeedsQueryOptions(api: ApiClient): PagedQueryOptions<FeedSummaryPage> {
  return buildPagedQueryOptions(api, ['search', 'suggestedFeeds'], {
    path: '/explore/feeds',
    schema: zFeedSummaryPage,
  });
}
