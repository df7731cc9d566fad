import type { ReactNode } from 'react';
import { View } from 'react-native';

import { acceptChatRequest } from '@/api/conversations';
import type { Conversation } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { unblockActor } from '@/features/posts/moderation/actorModeration';
import { navigateBack } from '@/navigation/navigateBack';

import { useConversationMutation } from '../useConversationMutation';
import { useLeaveConversation } from '../useLeaveConversation';
import { MessageInput } from './MessageInput';

const RESTRICTION_TEXTS = {
  locked: 'This group is locked, so nobody can send messages.',
  blocking: 'You have blocked this account.',
  recipientUnavailable: "This person can't be messaged.",
};

function FooterNotice({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3 border-t border-border p-4">
      <Text variant="small" tone="muted" className="text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}

function RequestFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const declineRequest = useLeaveConversation(navigateBack);
  const acceptMutation = useConversationMutation(acceptChatRequest);

  return (
    <FooterNotice
      text={conversation.group ? 'You were added to this group.' : 'Accept this request to reply.'}
    >
      <View className="flex-row gap-3">
        <Button
          label="Decline"
          variant="destructive"
          size="large"
          onPress={() => declineRequest(conversation)}
          className="flex-1"
        />
        <Button
          label="Accept"
          size="large"
          isLoading={acceptMutation.isPending}
          onPress={() => acceptMutation.mutate(conversation.id)}
          className="flex-1"
        />
      </View>
    </FooterNotice>
  );
}

export function ConversationFooter({ conversation }: { conversation: Conversation }): ReactNode {
  const scope = useAccountScope();
  const {
    id,
    status,
    restriction,
    members: [recipient],
  } = conversation;

  if (restriction) {
    return (
      <FooterNotice text={RESTRICTION_TEXTS[restriction]}>
        {restriction === 'blocking' && recipient && (
          <Button
            label="Unblock"
            variant="secondary"
            size="large"
            onPress={() => unblockActor(scope, recipient)}
          />
        )}
      </FooterNotice>
    );
  }
  return status === 'request' ? (
    <RequestFooter conversation={conversation} />
  ) : (
    <MessageInput convoId={id} />
  );
}
