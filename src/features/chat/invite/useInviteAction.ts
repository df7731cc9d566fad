import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import { getConversationQueryKey } from '@/api/conversations';
import type { Invite, ValidInvite } from '@/api/generated/types.gen';
import { getInviteQueryOptions, joinGroup, withdrawJoinRequest } from '@/api/invites';
import { useAccountScope } from '@/auth/AccountScope';

/** Joins the group, or withdraws the request if one is pending. */
export function useInviteAction(invite: ValidInvite): UseMutationResult<Invite, Error, void> {
  const { api, queryClient } = useAccountScope();
  const { code, state, convoId } = invite;

  function showInvite(newInvite: Invite): void {
    queryClient.setQueryData(getInviteQueryOptions(api, code).queryKey, newInvite);
  }

  return useMutation({
    mutationFn: async () => {
      if (state === 'member') return invite;
      return state === 'pending' ? withdrawJoinRequest(api, code) : joinGroup(api, code);
    },
    onSuccess: (newInvite) => {
      if (newInvite.state === 'member') {
        void queryClient.invalidateQueries({ queryKey: getConversationQueryKey(convoId) });
      } else {
        showInvite(newInvite);
      }
    },
    onError: (error) => {
      if (hasErrorCode(error, 'INVITE_INVALID')) showInvite({ code, state: 'invalid' });
    },
  });
}
