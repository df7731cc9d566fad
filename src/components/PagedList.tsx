import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { List } from './List';
import type { ListProps } from './List';
import { ListStatusRow } from './ListStatusRow';
import { QueryFallback } from './QueryFallback';

export type PagedListProps<Item> = ListProps<Item> & {
  query: UseInfiniteQueryResult;
  skeleton: ReactNode;
  emptyState: ReactElement;
  endMessage?: string;
};

/** A list over an infinite query, with all of its states and pull to refresh. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyState,
  endMessage,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { hasNextPage, fetchNextPage, fetchStatus, isError, isSuccess } = query;
  const refreshProps = usePullToRefresh(query.refetch);
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);

  // Stays true after a page that adds no items, so that the page after it is requested too.
  const isAtEnd = items.length === 0 || items.length === itemCountAtEnd;
  const shouldFetch = isAtEnd && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (shouldFetch) void fetchNextPage({ cancelRefetch: false });
  }, [shouldFetch, fetchNextPage, query.dataUpdatedAt]);

  const hasItems = items.length > 0;
  const footer = (
    <ListStatusRow
      hasMore={hasNextPage}
      hasFailed={isError}
      onRetry={fetchNextPage}
      endMessage={endMessage}
    />
  );

  return (
    <List
      items={items}
      onEndReached={() => setItemCountAtEnd(items.length)}
      onEndReachedThreshold={2}
      ListEmptyComponent={
        isSuccess && !hasNextPage ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={hasItems ? footer : null}
      {...refreshProps}
      {...listProps}
    />
  );
}
