import { useState } from 'react';
import type { ReactNode } from 'react';

import type { Actor } from '@/api/generated/types.gen';
import { addMembers } from '@/api/groups';
import { Button } from '@/components/Button';
import { StackHeader } from '@/components/StackHeader';
import { useFormExit } from '@/hooks/useFormExit';

import { ChatScreenFrame } from '../ChatScreenFrame';
import { useConversation } from '../useConversation';
import { useConversationMutation } from '../useConversationMutation';
import { MemberPicker } from './MemberPicker';
import { showMemberErrorToast } from './showMemberErrorToast';
import { useMembers } from './useMembers';

export function AddMembersScreen({ convoId }: { convoId: string }): ReactNode {
  const { conversation } = useConversation(convoId);
  const { members } = useMembers(convoId, conversation?.group?.memberCount);
  const [selectedActors, setSelectedActors] = useState<Actor[]>([]);
  const addMutation = useConversationMutation(
    (api) => addMembers(api, convoId, { memberDids: selectedActors.map(({ did }) => did) }),
    showMemberErrorToast,
  );
  useFormExit({ hasChanges: selectedActors.length > 0, isSubmitted: addMutation.isSuccess });

  const addButton = (
    <Button
      label="Add"
      size="small"
      disabled={selectedActors.length === 0}
      isLoading={addMutation.isPending}
      onPress={() => addMutation.mutate()}
    />
  );

  return (
    <ChatScreenFrame header={<StackHeader title="Add members" trailing={addButton} />}>
      <MemberPicker
        selectedActors={selectedActors}
        memberDids={members.map(({ did }) => did)}
        onChange={setSelectedActors}
      />
    </ChatScreenFrame>
  );
}
