import { useEffect } from 'react';

import type { ConversationStatus } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { getChatListCacheStore } from '@/storage/chatListCache';

import { useConversations } from './useConversations';

const MAX_CACHED_CONVERSATIONS = 50;

/** Keeps the device's copy of the list current. */
export function useChatListCache(status: ConversationStatus): void {
  const { did } = useAccountScope();
  const { query, conversations } = useConversations(status, { refetchOnMount: false });
  const hasResponse = query.dataUpdatedAt > 0;

  useEffect(() => {
    if (!hasResponse) return;
    getChatListCacheStore(did).setState({
      [status]: conversations.slice(0, MAX_CACHED_CONVERSATIONS),
    });
  }, [did, status, hasResponse, conversations]);
}
