import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { fetchCatchUpItems } from '@/api/catchUp';
import type { CatchUpItemsQuery } from '@/api/catchUp';
import type { FeedItem } from '@/api/generated/types.gen';
import { cursorPagingOptions, flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';

import { CATCH_UP_QUERY_KEY } from './useCatchUp';

interface CatchUpItems {
  query: UseInfiniteQueryResult;
  items: FeedItem[];
}

/** Fetches nothing if `filter` is undefined. */
export function useCatchUpItems(
  catchUpId: string,
  filter: CatchUpItemsQuery | undefined,
): CatchUpItems {
  const { api, queryClient } = useAccountScope();
  const query = useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: ['catchUpItems', catchUpId, filter],
    queryFn: filter
      ? ({ pageParam: cursor, signal }) =>
          fetchCatchUpItems(api, catchUpId, { ...filter, cursor }, signal)
      : skipToken,
    staleTime: Infinity,
  });

  const isExpired = hasErrorCode(query.error, 'NOT_FOUND');
  useEffect(() => {
    if (isExpired) void queryClient.resetQueries({ queryKey: CATCH_UP_QUERY_KEY });
  }, [isExpired, queryClient]);

  return { query, items: flattenPages(query.data?.pages, (item) => item.post.uri) };
}
