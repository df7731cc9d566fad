import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { hasErrorCode } from '@/api/ApiError';
import { getConversationQueryOptions } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';

import { findListedConversation } from './live/findListedConversation';
import { applyChanges, getLiveChangesStore } from './live/liveChanges';

export interface ConversationState {
  query: UseQueryResult;
  conversation: Conversation | undefined;
  /** The account is not, or is no longer, a member. */
  isUnavailable: boolean;
}

export function useConversation(convoId: string): ConversationState {
  const scope = useAccountScope();
  const query = useQuery({
    ...getConversationQueryOptions(scope.api, convoId),
    initialData: () => {
      const listedConversation = findListedConversation(scope, convoId);
      return listedConversation && { ...listedConversation, requestedAtMs: 0 };
    },
    initialDataUpdatedAt: 0,
  });
  const { data } = query;
  const conversation = useStore(getLiveChangesStore(scope.did), ({ conversations }) => {
    const page = { items: data ? [data] : [], requestedAtMs: data?.requestedAtMs ?? 0 };
    return applyChanges([page], conversations).find(({ id }) => id === convoId);
  });

  if (hasErrorCode(query.error, 'CONVERSATION_NOT_FOUND')) {
    return { query, conversation: undefined, isUnavailable: !query.isFetching };
  }
  return {
    query,
    conversation,
    isUnavailable: !conversation && query.isSuccess && !query.isFetching,
  };
}
