import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { GroupName } from '@/api/generated/types.gen';
import { renameGroup } from '@/api/groups';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { StackHeader } from '@/components/StackHeader';
import { useFormExit } from '@/hooks/useFormExit';
import { navigateBack } from '@/navigation/navigateBack';

import { ChatScreenFrame } from '../ChatScreenFrame';
import { useConversation } from '../useConversation';
import { useConversationMutation } from '../useConversationMutation';
import { useGroupNameForm } from './useGroupNameForm';

export function RenameGroupScreen({ convoId }: { convoId: string }): ReactNode {
  const form = useGroupNameForm(useConversation(convoId).conversation?.name ?? '');
  const renameMutation = useConversationMutation((api, body: GroupName) =>
    renameGroup(api, convoId, body),
  );
  const { isDirty } = useFormState({ control: form.control });
  useFormExit({ hasChanges: isDirty, isSubmitted: renameMutation.isSuccess });

  const submitForm = form.handleSubmit((body) => renameMutation.mutate(body));
  const saveButton = (
    <Button
      label="Save"
      size="small"
      disabled={!isDirty}
      isLoading={renameMutation.isPending}
      onPress={submitForm}
    />
  );

  return (
    <ChatScreenFrame header={<StackHeader title="Rename group" trailing={saveButton} />}>
      <View className="p-4">
        <FormField
          autoFocus
          control={form.control}
          name="name"
          label="Group name"
          enterKeyHint="done"
          onSubmitEditing={isDirty ? submitForm : navigateBack}
        />
      </View>
    </ChatScreenFrame>
  );
}
