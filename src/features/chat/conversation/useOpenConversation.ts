import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { markConversationRead } from '@/api/conversations';
import type { Conversation, ConversationOpenRequest } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { getRealtimeConnection } from '@/realtime/connection';
import { useIsRealtimeConnected } from '@/realtime/useIsRealtimeConnected';

import { recordConversation } from '../live/liveChanges';

const MAX_READ_RETRY_COUNT = 3;

/** While `isVisible`, the backend polls at its fastest and sends no alert for this chat. */
export function useOpenConversation(convoId: string, isVisible: boolean): void {
  const connection = getRealtimeConnection(useAccountScope());
  const isConnected = useIsRealtimeConnected();
  const { mutate: reportOpenChat } = useMutation({
    mutationFn: (request: ConversationOpenRequest) =>
      connection.request('convo.open', request, z.void()),
  });

  useEffect(() => {
    if (!isVisible || !isConnected) return undefined;
    reportOpenChat({ convoId });
    return () => reportOpenChat({});
  }, [convoId, isVisible, isConnected, reportOpenChat]);
}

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
