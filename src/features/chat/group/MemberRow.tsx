import type { ReactNode } from 'react';

import type { GroupMember } from '@/api/generated/types.gen';
import { removeMember } from '@/api/groups';
import { ActorRow } from '@/components/ActorRow';
import { confirmAction } from '@/components/dialog';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { openProfile } from '@/features/posts/actions/openProfile';

import { useConversationMutation } from '../useConversationMutation';

interface MemberRowProps {
  convoId: string;
  member: GroupMember;
  isViewerOwner: boolean;
}

export function MemberRow({ convoId, member, isViewerOwner }: MemberRowProps): ReactNode {
  const removeMutation = useConversationMutation((api, did: string) =>
    removeMember(api, convoId, did),
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.displayName}?`,
      message: "They can't rejoin with an invite link.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(member.did);
  }

  const ownerLabel = (
    <Text variant="caption" weight="extrabold" tone="accent">
      Owner
    </Text>
  );
  const removeButton = isViewerOwner && (
    <IconButton
      icon="person-remove-outline"
      label={`Remove ${member.displayName}`}
      onPress={confirmRemoval}
    />
  );

  return (
    <ActorRow
      actor={member}
      onPress={() => openProfile(member.did)}
      trailing={member.isOwner ? ownerLabel : removeButton}
    />
  );
}
