import type { LegendListRef } from '@legendapp/list/react-native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { use, useRef } from 'react';
import type { ReactNode } from 'react';

import { fetchFeedPage } from '@/api/feedItems';
import type { FeedItem } from '@/api/generated/types.gen';
import { cursorPagingOptions, flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import type { ListProps } from '@/components/List';
import { ActivePageContext } from '@/features/posts/embeds/videoVisibility';
import { FeedItemList } from '@/features/posts/FeedItemList';
import { useRecheckedItems } from '@/features/posts/moderation/useRecheckedItems';
import { useTabReselect } from '@/hooks/useTabReselect';

interface CustomFeedListProps extends Pick<
  ListProps<FeedItem>,
  'ListHeaderComponent' | 'scrollsToTop'
> {
  /** The URI of a feed generator or a list, with a DID as its authority. */
  feedUri: string;
}

export function CustomFeedList({ feedUri, ...listProps }: CustomFeedListProps): ReactNode {
  const { api } = useAccountScope();
  const query = useInfiniteQuery({
    ...cursorPagingOptions,
    queryKey: ['feed', feedUri],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const { items, olderCursor } = await fetchFeedPage(api, feedUri, { cursor }, signal);
      return { items, cursor: olderCursor ?? undefined };
    },
    // Opening the preview of a pinned feed must not reorder its page on Home.
    staleTime: Infinity,
  });
  const loadedItems = flattenPages(query.data?.pages, (item) => item.post.uri);
  const items = useRecheckedItems(feedUri, loadedItems);

  const listRef = useRef<LegendListRef>(null);
  const isPageActive = use(ActivePageContext);
  useTabReselect(() => {
    if (isPageActive) void listRef.current?.scrollToOffset({ offset: 0 });
  });

  return (
    <FeedItemList
      ref={listRef}
      query={query}
      items={items}
      emptyState={
        <EmptyState
          icon="newspaper-outline"
          title="Nothing here yet"
          message="This feed has no posts right now."
          action={{ label: 'Check again', onPress: query.refetch }}
        />
      }
      {...listProps}
    />
  );
}
