import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import type { Invite, ValidInvite } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { InlineError } from '@/components/InlineError';
import { Text } from '@/components/Text';
import { formatQuantity } from '@/utils/formatCount';
import { isolateName } from '@/utils/isolateName';

import { useInviteAction } from './useInviteAction';
import { closeAndOpenConversation } from '../chatRoutes';

const STATE_TEXTS: Record<ValidInvite['state'], { note?: string; actionLabel?: string }> = {
  open: { actionLabel: 'Join' },
  approvalRequired: { note: 'The owner approves each new member.', actionLabel: 'Ask to join' },
  pending: {
    note: 'Waiting for approval. The group will appear in your chats once the owner lets you in.',
    actionLabel: 'Withdraw request',
  },
  followRequired: { note: 'Only people that the owner follows can join this group.' },
  member: { note: "You're already a member.", actionLabel: 'Open chat' },
};

function openJoinedChat(invite: Invite): void {
  if (invite.state === 'member') closeAndOpenConversation({ id: invite.convoId });
}

export function InvitePreview({ invite }: { invite: ValidInvite }): ReactNode {
  const { state, name, owner, memberCount } = invite;
  const { note, actionLabel } = STATE_TEXTS[state];
  const action = useInviteAction(invite);

  return (
    <View className="gap-4 px-6 pt-2">
      <View className="items-center gap-1.5 pb-2">
        <Avatar uri={owner.avatarUrl} size={84} />
        <Text variant="caption" tone="muted" className="mt-1 text-center">
          {isolateName(owner.displayName)} {state === 'member' ? 'runs' : 'invited you to'}
        </Text>
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Icon name="people-outline" size={18} tone="muted" />
          <Text variant="small" tone="muted">
            {formatQuantity(memberCount, 'member')}
          </Text>
        </View>
      </View>
      {note && (
        <Text aria-live="polite" variant="small" className="text-center">
          {note}
        </Text>
      )}
      {action.error && <InlineError message={getErrorMessage(action.error)} />}
      {actionLabel && (
        <Button
          label={actionLabel}
          variant={state === 'pending' ? 'secondary' : 'primary'}
          size="large"
          isLoading={action.isPending}
          onPress={() => action.mutate(undefined, { onSuccess: openJoinedChat })}
        />
      )}
    </View>
  );
}
