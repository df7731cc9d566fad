import { queryOptions } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { NotificationFilter, NotificationPage } from './generated/types.gen';
import { zNotificationPage, zUnreadNotificationCount } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';
import type { ApiRequest } from './transport';

export const NOTIFICATION_LISTS_QUERY_KEY = ['notifications', 'list'];
export const UNREAD_NOTIFICATION_COUNT_QUERY_KEY = ['notifications', 'unreadCount'];
export const UNREAD_NOTIFICATION_COUNT_EVENT = 'notification.count';

function buildListRequest(filter: NotificationFilter): ApiRequest<NotificationPage> {
  return { path: '/notifications', query: { filter }, schema: zNotificationPage };
}

export function getNotificationsQueryOptions(
  api: ApiClient,
  filter: NotificationFilter,
): PagedQueryOptions<NotificationPage> {
  const queryKey = [...NOTIFICATION_LISTS_QUERY_KEY, filter];
  return buildPagedQueryOptions(api, queryKey, buildListRequest(filter));
}

export function fetchNewestNotifications(
  api: ApiClient,
  filter: NotificationFilter,
): Promise<NotificationPage> {
  return api.request(buildListRequest(filter));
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
