import { router } from 'expo-router';

import { setConversationMuted } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import type { SheetAction } from '@/components/actionSheet';
import { blockActor } from '@/features/posts/moderation/actorModeration';
import { getReportRoute } from '@/navigation/routes';

import { openConversationDetails } from './chatRoutes';
import { useConversationMutation } from './useConversationMutation';
import { useLeaveConversation } from './useLeaveConversation';

function buildBlockActions(
  scope: AccountScope,
  { group, restriction, members: [recipient] }: Conversation,
): SheetAction[] {
  if (group || !recipient || restriction === 'blocking') return [];
  return [
    {
      label: `Block @${recipient.handle}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => blockActor(scope, recipient),
    },
  ];
}

/** A report names the other person, or the owner of a group. */
function buildReportActions({
  id: convoId,
  group,
  members: [recipient],
}: Conversation): SheetAction[] {
  const did = group ? group.ownerDid : recipient?.did;
  if (!did || group?.isOwner) return [];
  return [
    {
      label: 'Report chat',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => router.push(getReportRoute({ type: 'conversation', did, convoId })),
    },
  ];
}

/** Returns a function that shows a chat's options. */
export function useConversationMenu(onLeft?: () => void): (conversation: Conversation) => void {
  const scope = useAccountScope();
  const leaveConversation = useLeaveConversation(onLeft);
  const { mutate: toggleMute } = useConversationMutation((api, { id, isMuted }: Conversation) =>
    setConversationMuted(api, id, !isMuted),
  );

  return (conversation) =>
    showActionSheet({
      title: conversation.name,
      actions: [
        {
          label: conversation.group ? 'Group details' : 'View profile',
          icon: conversation.group ? 'people-outline' : 'person-outline',
          onPress: () => openConversationDetails(conversation),
        },
        {
          label: conversation.isMuted ? 'Unmute chat' : 'Mute chat',
          icon: conversation.isMuted ? 'notifications-outline' : 'notifications-off-outline',
          onPress: () => toggleMute(conversation),
        },
        ...buildBlockActions(scope, conversation),
        ...buildReportActions(conversation),
        {
          label: 'Leave chat',
          icon: 'log-out-outline',
          isDestructive: true,
          onPress: () => leaveConversation(conversation),
        },
      ],
    });
}
