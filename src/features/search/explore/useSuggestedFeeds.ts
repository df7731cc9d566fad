import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { getSuggestedFeedsQueryOptions } from '@/api/explore';
import type { FeedSummary } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';

export interface SuggestedFeeds {
  query: UseInfiniteQueryResult;
  feeds: FeedSummary[];
}

export function useSuggestedFeeds(): SuggestedFeeds {
  const { api } = useAccountScope();
  const query = useInfiniteQuery(getSuggestedFeedsQueryOptions(api));
  return { query, feeds: flattenPages(query.data?.pages, (feed) => feed.uri) };
}
