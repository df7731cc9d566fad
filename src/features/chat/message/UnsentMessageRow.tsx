import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { showActionSheet } from '@/components/actionSheet';
import { confirmAction } from '@/components/dialog';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Span, Text } from '@/components/Text';
import { joinPhrases } from '@/features/posts/accessibility/describePost';
import { removeUnsentMessages } from '@/storage/chatOutbox';
import type { UnsentMessage } from '@/storage/chatOutbox';
import { parseRichText } from '@/utils/parseRichText';

import { buildCopyActions } from './messageActions';
import { MessageBubble } from './MessageBubble';
import { AttachedPost } from '../conversation/AttachedPost';
import { retryMessage } from '../live/outbox';

async function discardMessage(did: string, { clientId }: UnsentMessage): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Discard this message?',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) removeUnsentMessages(did, [clientId]);
}

function showFailureMenu(scope: AccountScope, message: UnsentMessage): void {
  showActionSheet({
    title: 'Message not sent',
    actions: [
      { label: 'Retry', icon: 'refresh', onPress: () => retryMessage(scope, message) },
      ...buildCopyActions(message.text),
      {
        label: 'Discard',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => discardMessage(scope.did, message),
      },
    ],
  });
}

export function UnsentMessageRow({ message }: { message: UnsentMessage }): ReactNode {
  const scope = useAccountScope();
  const { text, postUri, state } = message;
  const hasFailed = state === 'failed';

  return (
    <View className="px-3 pt-2.5">
      <View className="flex-row items-end justify-end gap-1.5">
        {!hasFailed && (
          <Text
            aria-hidden
            variant="badge"
            weight="semibold"
            tone="muted"
            numberOfLines={1}
            className="shrink pb-1"
          >
            Sending…
          </Text>
        )}
        <Pressable
          role="article"
          aria-label={joinPhrases([
            'You',
            text,
            postUri && 'Attached post',
            hasFailed ? 'Not sent' : 'Sending',
          ])}
          onPress={hasFailed ? () => showFailureMenu(scope, message) : undefined}
          className="max-w-[80%] items-end gap-1"
        >
          {postUri && <AttachedPost postUri={postUri} />}
          <MessageBubble
            segments={parseRichText(text)}
            variant={hasFailed ? 'failed' : 'outgoing'}
          />
        </Pressable>
      </View>
      {hasFailed && (
        <Pressable
          aria-label="Not sent. Retry"
          hitSlop={{ top: 6, bottom: 6 }}
          onPress={() => retryMessage(scope, message)}
          className="min-h-8 flex-row items-center gap-1 self-end"
        >
          <Icon name="alert-circle" size={15} tone="danger" />
          <Text variant="caption" tone="danger">
            Not sent ·{' '}
            <Span weight="extrabold" tone="danger">
              Retry
            </Span>
          </Text>
        </Pressable>
      )}
    </View>
  );
}
