import { useInfiniteQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getMessagesQueryOptions } from '@/api/conversations';
import type { ChatItem } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';

import { applyChanges, getLiveChangesStore } from '../live/liveChanges';
import { removeDeliveredMessages } from '../live/outbox';

interface ChatItemsState {
  query: UseInfiniteQueryResult;
  /** Oldest first. */
  items: ChatItem[];
}

/** A reaction changes a message's `rev`, so `rev` cannot order the history. */
function compareItems(first: ChatItem, second: ChatItem): number {
  if (first.sentAt !== second.sentAt) return first.sentAt < second.sentAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

export function useChatItems(convoId: string): ChatItemsState {
  const { api, did } = useAccountScope();
  const query = useInfiniteQuery(getMessagesQueryOptions(api, convoId));
  const changes = useStore(getLiveChangesStore(did), (state) => state.itemsByConvoId.get(convoId));

  const pages = query.data?.pages;
  // A changed message from before the loaded pages would show above a gap.
  const oldestLoadedAt = query.hasNextPage ? pages?.at(-1)?.items.at(-1)?.sentAt : undefined;
  const items = applyChanges(pages, changes)
    .filter(({ sentAt }) => !oldestLoadedAt || sentAt >= oldestLoadedAt)
    .sort(compareItems);

  useEffect(() => removeDeliveredMessages(did, items), [did, items]);
  return { query, items };
}
