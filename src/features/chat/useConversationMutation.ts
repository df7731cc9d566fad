import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';

import { recordConversation } from './live/liveChanges';

/** Runs a write that answers with the conversation, which every screen then shows. */
export function useConversationMutation<Variables = void>(
  write: (api: ApiClient, variables: Variables) => Promise<Conversation>,
  onError: (error: Error) => void = showErrorToast,
): UseMutationResult<Conversation, Error, Variables> {
  const { api, did } = useAccountScope();
  return useMutation({
    mutationFn: (variables: Variables) => write(api, variables),
    onSuccess: (conversation) => recordConversation(did, conversation.id, conversation),
    onError,
  });
}
