import { router } from 'expo-router';
import { z } from 'zod';

import type { ChatMessage, MessageReference } from '@/api/generated/types.gen';
import type { AccountScope } from '@/auth/AccountScope';
import type { SheetAction } from '@/components/actionSheet';
import { copyToClipboard } from '@/components/copyToClipboard';
import { confirmAction } from '@/components/dialog';
import { showErrorToast } from '@/components/toast';
import { buildSegmentActions } from '@/features/posts/accessibility/buildCustomActions';
import type { CustomActions } from '@/features/posts/accessibility/buildCustomActions';
import { openCollection } from '@/features/posts/actions/openCollection';
import { getInviteRoute, getReportRoute, getThreadRoute } from '@/navigation/routes';
import { getRealtimeConnection } from '@/realtime/connection';
import { expandShortenedLinks } from '@/utils/expandShortenedLinks';

import { recordDeletedMessage } from '../live/liveChanges';

async function deleteMessage(scope: AccountScope, reference: MessageReference): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete for you?',
    message: 'Everyone else in the chat will still see this message.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  try {
    await getRealtimeConnection(scope).request('message.delete', reference, z.void());
    recordDeletedMessage(scope.did, reference.convoId, reference.messageId);
  } catch (error) {
    showErrorToast(error);
  }
}

/** Empty for a message without text. */
export function buildCopyActions(text: string): SheetAction[] {
  if (text === '') return [];
  return [
    {
      label: 'Copy text',
      icon: 'copy-outline',
      onPress: () => copyToClipboard(text, 'Text copied'),
    },
  ];
}

export function buildMessageActions(
  scope: AccountScope,
  convoId: string,
  message: ChatMessage,
): SheetAction[] {
  const reference = { convoId, messageId: message.id };
  const reportAction: SheetAction = {
    label: 'Report message',
    icon: 'flag-outline',
    isDestructive: true,
    onPress: () =>
      router.push(getReportRoute({ type: 'message', did: message.senderDid, ...reference })),
  };
  return [
    ...buildCopyActions(expandShortenedLinks(message)),
    {
      label: 'Delete for me',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteMessage(scope, reference),
    },
    ...(message.senderDid === scope.did ? [] : [reportAction]),
  ];
}

/** One action for each link and card in a message, since a screen reader stops only on the whole. */
export function buildContentActions(message: ChatMessage): CustomActions {
  const { record, invite } = message;
  return {
    ...(record?.type === 'quote' && {
      'Open post': () => router.push(getThreadRoute(record.post.uri)),
    }),
    ...(record?.type === 'collection' && { [`Open ${record.name}`]: () => openCollection(record) }),
    ...(invite && { 'Open invite': () => router.push(getInviteRoute(invite.code)) }),
    ...buildSegmentActions(message),
  };
}
