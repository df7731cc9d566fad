import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { NotificationFilter, NotificationPage } from './generated/types.gen';
import { zNotificationPage, zUnreadNotificationCount } from './generated/zod.gen';
import { cursorPagingOptions } from './paging';

export const NOTIFICATION_LISTS_QUERY_KEY = ['notifications', 'list'];
export const UNREAD_NOTIFICATION_COUNT_QUERY_KEY = ['notifications', 'unreadCount'];

export type NotificationPages = InfiniteData<NotificationPage>;

export function getNotificationsQueryOptions(
  api: ApiClient,
  filter: NotificationFilter,
): UseInfiniteQueryOptions<
  NotificationPage,
  Error,
  NotificationPages,
  string[],
  string | undefined
> {
  return infiniteQueryOptions({
    ...cursorPagingOptions,
    queryKey: [...NOTIFICATION_LISTS_QUERY_KEY, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request({
        path: '/notifications',
        query: { filter, cursor },
        schema: zNotificationPage,
        signal,
      }),
  });
}

export function getUnreadNotificationCountQueryOptions(
  api: ApiClient,
): UseQueryOptions<number, Error, number, string[]> {
  return queryOptions({
    queryKey: UNREAD_NOTIFICATION_COUNT_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const { count } = await api.request({
        path: '/notifications/unread-count',
        schema: zUnreadNotificationCount,
        signal,
      });
      return count;
    },
  });
}

export function markNotificationsSeen(api: ApiClient, seenAt: string): Promise<void> {
  return api.request({
    method: 'PUT',
    path: '/notifications/seen',
    body: { seenAt },
    schema: z.void(),
  });
}
