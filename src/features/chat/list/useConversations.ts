import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { getConversationsQueryOptions } from '@/api/conversations';
import type { Conversation, ConversationStatus } from '@/api/generated/types.gen';
import { useAccountScope, useCurrentAccount } from '@/auth/AccountScope';
import { getChatListCacheStore } from '@/storage/chatListCache';

import { applyChanges, getLiveChangesStore } from '../live/liveChanges';

export interface ConversationsState {
  query: UseInfiniteQueryResult;
  /** Most recently active first. */
  conversations: Conversation[];
}

function getActivityTimeMs({ updatedAt }: Conversation): number {
  return updatedAt ? Date.parse(updatedAt) : 0;
}

/** Starts from the device's copy of the list. */
export function useConversations(
  status: ConversationStatus,
  options?: { refetchOnMount: boolean },
): ConversationsState {
  const { api, did } = useAccountScope();
  const changes = useStore(getLiveChangesStore(did), (state) => state.conversations);
  const query = useInfiniteQuery({
    ...getConversationsQueryOptions(api, status),
    ...options,
    enabled: useCurrentAccount().hasChatAccess,
    initialData: () => {
      const items = getChatListCacheStore(did).getState()[status];
      return items && { pages: [{ items, requestedAtMs: 0 }], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
  });

  const conversations = applyChanges(query.data?.pages, changes)
    .filter((conversation) => conversation.status === status && conversation.updatedAt)
    .sort((first, second) => getActivityTimeMs(second) - getActivityTimeMs(first));
  return { query, conversations };
}
