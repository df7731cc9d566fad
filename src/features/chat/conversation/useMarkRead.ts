import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markConversationRead } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';

import { recordConversation } from '../live/liveChanges';

const MAX_READ_RETRY_COUNT = 3;

/** Marks each message as read that arrives, or is already unread, while `isVisible`. */
export function useMarkRead({ id, rev, unreadCount }: Conversation, isVisible: boolean): void {
  const { api, did } = useAccountScope();
  const { mutate: markRead } = useMutation({
    mutationFn: () => markConversationRead(api, id),
    retry: MAX_READ_RETRY_COUNT,
    onSuccess: (conversation) => recordConversation(did, id, conversation),
  });

  const unreadRev = isVisible && unreadCount > 0 ? rev : undefined;
  useEffect(() => {
    if (unreadRev) markRead();
  }, [unreadRev, markRead]);
}
