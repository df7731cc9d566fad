import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';

import type { NotificationFilter } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { showErrorToast } from '@/components/toast';
import { PagedPostList } from '@/features/posts/PagedPostList';
import { useIsForeground } from '@/hooks/useIsForeground';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { getFullPost } from './groupNotifications';
import type { NotificationGroup } from './groupNotifications';
import { NotificationListSkeleton } from './NotificationListSkeleton';
import { NotificationRow } from './NotificationRow';
import { useNotificationGroups } from './useNotificationGroups';

const ESTIMATED_ROW_HEIGHT_PT = 120;
const TOP_THRESHOLD_PT = 40;
/** The likes of a popular post fill pages without adding a row, and would otherwise all load. */
const MAX_PAGES_WITHOUT_NEW_ROW = 10;

const EMPTY_STATES = {
  all: {
    icon: 'notifications-outline',
    title: 'No notifications yet',
    message: 'Likes, reposts, replies and new followers will show up here.',
  },
  mentions: {
    icon: 'at',
    title: 'No mentions yet',
    message: 'When someone mentions, replies to or quotes you, it will show up here.',
  },
} as const;

function getGroupKey(group: NotificationGroup): string {
  return group.key;
}

function isPagingPaused(pageCount: number, groups: NotificationGroup[]): boolean {
  const pagesWithoutNewRow = pageCount - 1 - (groups.at(-1)?.pageIndex ?? -1);
  return pagesWithoutNewRow > 0 && pagesWithoutNewRow % MAX_PAGES_WITHOUT_NEW_ROW === 0;
}

export function NotificationList({ filter }: { filter: NotificationFilter }): ReactNode {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const [isAtTop, setIsAtTop] = useState(true);
  const { query, groups, reloadList } = useNotificationGroups(filter, { isVisible, isAtTop });
  const refreshProps = usePullToRefresh(reloadList);
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);

  const isPaused = query.hasNextPage && isPagingPaused(query.data?.pages.length ?? 0, groups);
  const pausedProps = {
    query: { ...query, hasNextPage: false },
    ListFooterComponent: (
      <Button
        variant="secondary"
        label="Show older"
        isLoading={query.isFetching}
        onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
        className="m-4"
      />
    ),
  };

  return (
    <PagedPostList
      ref={listRef}
      query={query}
      items={groups}
      getPost={getFullPost}
      keyExtractor={getGroupKey}
      renderItem={(group) => <NotificationRow group={group} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
      onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y < TOP_THRESHOLD_PT)}
      skeleton={<NotificationListSkeleton />}
      emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
      {...refreshProps}
      {...(isPaused && pausedProps)}
    />
  );
}
