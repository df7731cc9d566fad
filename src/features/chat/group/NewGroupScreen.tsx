import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { Actor } from '@/api/generated/types.gen';
import { createGroup } from '@/api/groups';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { StackHeader } from '@/components/StackHeader';
import { useFormExit } from '@/hooks/useFormExit';

import { openConversation } from '../chatRoutes';
import { ChatScreenFrame } from '../ChatScreenFrame';
import { useConversationMutation } from '../useConversationMutation';
import { MemberPicker } from './MemberPicker';
import { showMemberErrorToast } from './showMemberErrorToast';
import { useGroupNameForm } from './useGroupNameForm';

export function NewGroupScreen(): ReactNode {
  const form = useGroupNameForm('');
  const [selectedActors, setSelectedActors] = useState<Actor[]>([]);
  const createMutation = useConversationMutation(createGroup, showMemberErrorToast);
  const memberDids = selectedActors.map(({ did }) => did);

  const { isDirty } = useFormState({ control: form.control });
  useFormExit({
    hasChanges: isDirty || memberDids.length > 0,
    isSubmitted: createMutation.isSuccess,
  });
  useEffect(() => {
    if (createMutation.data) openConversation(createMutation.data);
  }, [createMutation.data]);

  const createButton = (
    <Button
      label="Create"
      size="small"
      disabled={memberDids.length === 0}
      isLoading={createMutation.isPending}
      onPress={form.handleSubmit(({ name }) => createMutation.mutate({ name, memberDids }))}
    />
  );

  return (
    <ChatScreenFrame header={<StackHeader title="New group" trailing={createButton} />}>
      <View className="px-4 pt-3">
        <FormField control={form.control} name="name" label="Group name" />
      </View>
      <MemberPicker selectedActors={selectedActors} onChange={setSelectedActors} />
    </ChatScreenFrame>
  );
}
