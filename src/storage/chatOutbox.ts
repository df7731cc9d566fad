import { z } from 'zod';

import { buildLenientListSchema } from './buildLenientListSchema';
import { chatDraftSchema } from './chatDrafts';
import type { ChatDraft } from './chatDrafts';
import { buildAccountKey } from './deviceStorage';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';

export interface UnsentMessage extends ChatDraft {
  clientId: string;
  state: 'sending' | 'failed';
}

// A send does not outlive the process, so every message is read back as failed.
const unsentMessageSchema = chatDraftSchema
  .extend({ clientId: z.string() })
  .transform((message): UnsentMessage => ({ ...message, state: 'failed' }));

/** The messages that the backend has not confirmed, oldest first. */
export const getChatOutboxStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'chatOutbox'),
    schema: z.object({ messages: buildLenientListSchema(unsentMessageSchema) }),
    initialState: { messages: [] },
  }),
);

export function listUnsentMessages(did: string): UnsentMessage[] {
  return getChatOutboxStore(did).getState().messages;
}

export function addUnsentMessage(did: string, message: UnsentMessage): void {
  getChatOutboxStore(did).setState({ messages: [...listUnsentMessages(did), message] });
}

export function setUnsentState(
  did: string,
  clientIds: string[],
  state: UnsentMessage['state'],
): void {
  const messages = listUnsentMessages(did).map((message) =>
    clientIds.includes(message.clientId) ? { ...message, state } : message,
  );
  getChatOutboxStore(did).setState({ messages });
}

export function removeUnsentMessages(did: string, clientIds: string[]): void {
  const storedMessages = listUnsentMessages(did);
  const messages = storedMessages.filter(({ clientId }) => !clientIds.includes(clientId));
  if (messages.length < storedMessages.length) getChatOutboxStore(did).setState({ messages });
}
