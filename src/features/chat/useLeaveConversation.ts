import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

import { getConversationQueryKey, leaveConversation } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { confirmAction } from '@/components/dialog';
import { showErrorToast } from '@/components/toast';

import { recordConversation } from './live/liveChanges';

function describeConsequence({ group }: Conversation): string {
  if (!group) return 'The chat is removed for you. The other person keeps it.';
  if (group.isOwner) {
    return 'You own this group, so leaving locks it: nobody can send more messages.';
  }
  return "You'll need a new invite to come back.";
}

function confirmLeaving(conversation: Conversation): Promise<boolean> {
  const isRequest = conversation.status === 'request';
  return confirmAction({
    title: isRequest ? 'Decline this request?' : 'Leave this chat?',
    message: describeConsequence(conversation),
    confirmLabel: isRequest ? 'Decline' : 'Leave',
    isDestructive: true,
  });
}

/** Returns a function that asks, then leaves a chat or declines a request. */
export function useLeaveConversation(
  onLeft?: () => void,
): (conversation: Conversation) => Promise<void> {
  const { api, did, queryClient } = useAccountScope();
  const navigation = useNavigation();
  const { mutate } = useMutation({
    mutationFn: (convoId: string) => leaveConversation(api, convoId),
    onSuccess: (_result, convoId) => {
      recordConversation(did, convoId, null);
      void queryClient.invalidateQueries({
        queryKey: getConversationQueryKey(convoId),
        refetchType: 'none',
      });
      if (navigation.isFocused()) onLeft?.();
    },
    onError: showErrorToast,
  });

  return async (conversation) => {
    if (await confirmLeaving(conversation)) mutate(conversation.id);
  };
}
