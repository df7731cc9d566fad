import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { NotificationFilter } from '@/api/generated/types.gen';
import { zUnreadNotificationCount } from '@/api/generated/zod.gen';
import {
  fetchNewestNotifications,
  getNotificationsQueryOptions,
  UNREAD_NOTIFICATION_COUNT_EVENT,
  UNREAD_NOTIFICATION_COUNT_QUERY_KEY,
} from '@/api/notifications';
import { useAccountScope } from '@/auth/AccountScope';
import { useRealtimeEvent } from '@/realtime/useRealtimeEvent';

import { groupNotifications } from './groupNotifications';
import type { NotificationGroup } from './groupNotifications';
import { mergeNewestPage } from './mergeNewestPage';
import type { NotificationPages } from './mergeNewestPage';
import { useMarkSeen } from './useMarkSeen';

/** For this long after the list is marked as seen, the network can still report the old count. */
const COUNT_DELAY_MS = 5000;

interface NotificationGroups {
  query: UseInfiniteQueryResult<NotificationPages>;
  groups: NotificationGroup[];
  /** Loads the first page again and drops the others. */
  reloadList: () => Promise<{ error: Error | null }>;
}

/**
 * Marks the list as seen while it `isVisible`. New notifications load only while it also `isAtTop`,
 * so that they never move the rows being read.
 */
export function useNotificationGroups(
  filter: NotificationFilter,
  { isVisible, isAtTop }: { isVisible: boolean; isAtTop: boolean },
): NotificationGroups {
  const { api, queryClient } = useAccountScope();
  const queryOptions = getNotificationsQueryOptions(api, filter);
  const { queryKey } = queryOptions;
  const query = useInfiniteQuery({ ...queryOptions, refetchOnMount: false });
  const canReload = isVisible && isAtTop;
  const pages = query.data?.pages;
  const groups = groupNotifications(pages ?? []);

  function reloadList(): Promise<{ error: Error | null }> {
    queryClient.setQueryData<NotificationPages>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      { updatedAt: query.dataUpdatedAt },
    );
    return query.refetch();
  }

  const reloadIfOutdated = useEffectEvent(() => {
    const hasUnread = Boolean(queryClient.getQueryData(UNREAD_NOTIFICATION_COUNT_QUERY_KEY));
    if (pages && (hasUnread || query.isStale)) void reloadList();
  });
  useEffect(() => {
    if (canReload) reloadIfOutdated();
  }, [canReload]);

  const { mutate: loadNewItems } = useMutation({
    mutationFn: () => fetchNewestNotifications(api, filter),
    onSuccess: async (page) => {
      // A page fetch in flight would overwrite the merged pages with its own copy.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<NotificationPages>(queryKey, (data) => mergeNewestPage(data, page));
    },
  });
  useRealtimeEvent(UNREAD_NOTIFICATION_COUNT_EVENT, zUnreadNotificationCount, ({ count }) => {
    const isCountCurrent = Date.now() - query.dataUpdatedAt > COUNT_DELAY_MS;
    if (count > 0 && isCountCurrent && canReload && !query.isFetching) loadNewItems();
  });

  useMarkSeen(isVisible ? pages?.[0]?.seenAt : undefined);

  return { query, groups, reloadList };
}
