import { CONVERSATIONS_QUERY_KEY } from '@/api/conversations';
import type { ChatEvent } from '@/api/generated/types.gen';
import { zChatEvent, zChatEventBatch } from '@/api/generated/zod.gen';
import type { AccountScope } from '@/auth/AccountScope';
import { getRealtimeConnection } from '@/realtime/connection';
import { memoizeByAccount } from '@/storage/instanceCache';

import { findListedConversation } from './findListedConversation';
import { recordChatItem, recordConversation, recordDeletedMessage } from './liveChanges';
import { removeDeliveredMessages } from './outbox';

const EVENT_TYPES: ChatEvent['type'][] = [
  'message.new',
  'reaction',
  'convo.update',
  'read',
  'chat.reset',
];

interface SyncState {
  /** Every event up to this rev has been applied. */
  rev?: string;
  /** False from a disconnection until the events missed during it have been replayed. */
  isSynced: boolean;
}

const getSyncState = memoizeByAccount((): SyncState => ({ isSynced: false }));

function advanceRev(state: SyncState, rev: string): void {
  if (!state.rev || rev > state.rev) state.rev = rev;
}

async function refetchConversations({ queryClient }: AccountScope): Promise<void> {
  // An invalidation alone would accept a first response that is already under way.
  await queryClient.cancelQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
}

function clearUnreadCount(scope: AccountScope, convoId: string, readRev: string): void {
  const conversation = findListedConversation(scope, convoId);
  if (!conversation || conversation.rev > readRev) return;
  recordConversation(scope.did, convoId, { ...conversation, unreadCount: 0 });
}

/** Applying an event twice or out of order gives the same result. */
function applyEvent(scope: AccountScope, event: ChatEvent): void {
  const { did } = scope;
  switch (event.type) {
    case 'message.new':
    case 'reaction':
      recordChatItem(did, event.convoId, event.message);
      removeDeliveredMessages(did, [event.message]);
      break;
    case 'convo.update':
      recordConversation(did, event.convoId, event.conversation ?? null);
      for (const id of event.deletedMessageIds) recordDeletedMessage(did, event.convoId, id);
      break;
    case 'read':
      clearUnreadCount(scope, event.convoId, event.rev);
      break;
    case 'chat.reset':
      void refetchConversations(scope);
      break;
  }
}

/** Applies live events until the returned function runs. */
export function subscribeToChatEvents(scope: AccountScope): () => void {
  const connection = getRealtimeConnection(scope);
  const state = getSyncState(scope.did);

  function handleEvent(event: ChatEvent): void {
    applyEvent(scope, event);
    // A `convo.update` arrives before the messages that it summarizes.
    if (state.isSynced && event.type !== 'convo.update') advanceRev(state, event.rev);
  }

  const unsubscribeFunctions = [
    ...EVENT_TYPES.map((type) => connection.subscribe(type, zChatEvent, handleEvent)),
    connection.statusStore.subscribe(() => {
      state.isSynced = false;
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/** Replays the events since the last applied rev, and returns the rev that it reached. */
export async function syncChat(scope: AccountScope): Promise<string> {
  const state = getSyncState(scope.did);
  const connection = getRealtimeConnection(scope);
  const { events, rev } = await connection.request(
    'chat.sync',
    { rev: state.rev },
    zChatEventBatch,
  );
  for (const event of events) applyEvent(scope, event);
  advanceRev(state, rev);
  state.isSynced = true;
  return rev;
}
