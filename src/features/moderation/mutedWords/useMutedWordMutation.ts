import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { MutedWord, MutedWordList } from '@/api/generated/types.gen';
import { MUTED_WORDS_QUERY_KEY } from '@/api/moderation';
import { useAccountScope } from '@/auth/AccountScope';
import { refreshModeratedContent } from '@/features/posts/moderation/refreshModeratedContent';

/** `sendChange` adds or removes a word, and resolves to the resulting list. */
export function useMutedWordMutation(
  sendChange: (api: ApiClient, word: MutedWord) => Promise<MutedWordList>,
): UseMutationResult<MutedWordList, Error, MutedWord> {
  const scope = useAccountScope();

  return useMutation({
    // One at a time, so that the last response holds every change.
    scope: { id: 'mutedWords' },
    mutationFn: (word) => sendChange(scope.api, word),
    onSuccess: (list) => {
      scope.queryClient.setQueryData(MUTED_WORDS_QUERY_KEY, list);
      refreshModeratedContent(scope);
    },
  });
}
