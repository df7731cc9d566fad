import type { InfiniteData } from '@tanstack/react-query';

import { getConversationsQueryOptions } from '@/api/conversations';
import type { Snapshot } from '@/api/conversations';
import type { Conversation, ConversationPage } from '@/api/generated/types.gen';
import { zConversationStatus } from '@/api/generated/zod.gen';
import type { AccountScope } from '@/auth/AccountScope';

import { applyChanges, getLiveChangesStore } from './liveChanges';

/** Searches the loaded pages of the chat list and of the requests. */
export function findListedConversation(
  { did, api, queryClient }: AccountScope,
  convoId: string,
): Conversation | undefined {
  const changes = getLiveChangesStore(did).getState().conversations;
  return zConversationStatus.options
    .map((status) => getConversationsQueryOptions(api, status).queryKey)
    .map((queryKey) => queryClient.getQueryData<InfiniteData<Snapshot<ConversationPage>>>(queryKey))
    .flatMap((list) => applyChanges(list?.pages, changes))
    .find(({ id }) => id === convoId);
}
