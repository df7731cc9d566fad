import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { isTransientError } from '@/api/ApiError';
import type { ChatItem } from '@/api/generated/types.gen';
import { zMessageSendResult } from '@/api/generated/zod.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { showErrorToast } from '@/components/toast';
import { getRealtimeConnection } from '@/realtime/connection';
import type { ChatDraft } from '@/storage/chatDrafts';
import {
  addUnsentMessage,
  listUnsentMessages,
  removeUnsentMessages,
  setUnsentState,
} from '@/storage/chatOutbox';
import type { UnsentMessage } from '@/storage/chatOutbox';
import { createUuid } from '@/utils/uuid';

import { buildSendRequest } from './buildSendRequest';
import { recordChatItem } from './liveChanges';

/** A message stays in the `sending` state through about 15 seconds without a socket. */
const RETRY_DELAYS_MS = [500, 1000, 2000, 4000, 4000, 4000];

function listSendingMessages(did: string, convoId: string): UnsentMessage[] {
  return listUnsentMessages(did).filter(
    (message) => message.convoId === convoId && message.state === 'sending',
  );
}

async function deliverMessage(scope: AccountScope, unsentMessage: UnsentMessage): Promise<void> {
  const { did } = scope;
  const { convoId, clientId } = unsentMessage;
  const isSending = listSendingMessages(did, convoId).some((other) => other.clientId === clientId);
  if (!isSending) return;

  const request = await buildSendRequest(scope, unsentMessage);
  const connection = getRealtimeConnection(scope);
  const { message } = await connection.request('message.send', request, zMessageSendResult);
  if (message) recordChatItem(did, convoId, message);
  removeUnsentMessages(did, [clientId]);
}

function handleDeliveryError(
  did: string,
  { convoId, clientId }: UnsentMessage,
  error: Error,
): void {
  if (isTransientError(error)) {
    // The messages queued behind this one fail too, so that none is delivered out of order.
    const clientIds = listSendingMessages(did, convoId).map((message) => message.clientId);
    setUnsentState(did, clientIds, 'failed');
    AccessibilityInfo.announceForAccessibility('Message not sent');
  } else {
    setUnsentState(did, [clientId], 'failed');
    showErrorToast(error);
  }
}

/** Mutations that share a scope run one at a time, which keeps a chat's messages in order. */
function enqueueMessage(scope: AccountScope, message: UnsentMessage): void {
  const observer = new MutationObserver(scope.queryClient, {
    scope: { id: `outbox/${message.convoId}` },
    mutationFn: () => deliverMessage(scope, message),
    retry: (failureCount, error) =>
      failureCount < RETRY_DELAYS_MS.length && isTransientError(error) && onlineManager.isOnline(),
    retryDelay: (failureCount) => RETRY_DELAYS_MS[failureCount] ?? 0,
    onError: (error) => handleDeliveryError(scope.did, message, error),
  });
  void Promise.allSettled([observer.mutate()]).then(() => observer.reset());
}

export function sendMessage(scope: AccountScope, draft: ChatDraft): void {
  const message: UnsentMessage = { ...draft, clientId: createUuid(), state: 'sending' };
  addUnsentMessage(scope.did, message);
  enqueueMessage(scope, message);
}

/** The backend recognizes the `clientId`, so a message that did arrive is not sent twice. */
export function retryMessage(scope: AccountScope, message: UnsentMessage): void {
  setUnsentState(scope.did, [message.clientId], 'sending');
  enqueueMessage(scope, message);
}

export function listClientIds(items: ChatItem[]): string[] {
  return items.flatMap((item) => (item.type === 'message' ? (item.clientId ?? []) : []));
}

/** Clears the messages whose acknowledgement was lost, once they appear in `items`. */
export function removeDeliveredMessages(did: string, items: ChatItem[]): void {
  removeUnsentMessages(did, listClientIds(items));
}
