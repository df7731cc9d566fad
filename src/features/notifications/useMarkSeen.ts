import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  markNotificationsSeen,
  NOTIFICATION_LISTS_QUERY_KEY,
  UNREAD_NOTIFICATION_COUNT_QUERY_KEY,
} from '@/api/notifications';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { memoizeByAccount } from '@/storage/instanceCache';

const getSeenState = memoizeByAccount(() => ({ seenAt: '' }));

async function advanceSeenTime(
  { did, api, queryClient }: AccountScope,
  seenAt: string,
): Promise<void> {
  const seenState = getSeenState(did);
  if (seenAt <= seenState.seenAt) return;

  await markNotificationsSeen(api, seenAt);
  seenState.seenAt = seenAt;
  queryClient.setQueryData(UNREAD_NOTIFICATION_COUNT_QUERY_KEY, 0);
  // The count no longer tells the other filter's list that it lacks these notifications.
  await queryClient.invalidateQueries({
    queryKey: NOTIFICATION_LISTS_QUERY_KEY,
    type: 'inactive',
    refetchType: 'none',
  });
}

/** Marks everything before `seenAt` as seen. After a failure the badge stays until the next view. */
export function useMarkSeen(seenAt: string | undefined): void {
  const scope = useAccountScope();
  const { mutate: markSeen } = useMutation({
    mutationFn: (time: string) => advanceSeenTime(scope, time),
    scope: { id: 'notificationsSeen' },
  });

  useEffect(() => {
    if (seenAt) markSeen(seenAt);
  }, [seenAt, markSeen]);
}
