import { zUnreadNotificationCount } from '@/api/generated/zod.gen';
import {
  UNREAD_NOTIFICATION_COUNT_EVENT,
  UNREAD_NOTIFICATION_COUNT_QUERY_KEY,
} from '@/api/notifications';
import { useAccountScope } from '@/auth/AccountScope';
import { useRealtimeEvent } from '@/realtime/useRealtimeEvent';
import { useServices } from '@/services/DeviceServices';

/** Copies each unread count from the socket to its query and to the app icon's badge. */
export function useLiveUnreadCount(): void {
  const { queryClient } = useAccountScope();
  const { push } = useServices();

  useRealtimeEvent(UNREAD_NOTIFICATION_COUNT_EVENT, zUnreadNotificationCount, ({ count }) => {
    queryClient.setQueryData(UNREAD_NOTIFICATION_COUNT_QUERY_KEY, count);
    void push.setBadgeCount(count);
  });
}
