import type { DidString } from '@atproto/lex';
import { chat, type app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { buildRecordUri } from '../state/stored-record.js';

const { declaration } = chat.bsky.actor;

/** Reads who may message `did` and add it to groups. */
export function findChatDeclaration(
  state: NetworkState,
  did: DidString,
): app.bsky.actor.defs.ProfileAssociatedChat | undefined {
  const uri = buildRecordUri({ did, collection: declaration.$type, rkey: 'self' });
  const record = declaration.main.ifMatches(state.records.get(uri)?.value);
  return (
    record && { allowIncoming: record.allowIncoming, allowGroupInvites: record.allowGroupInvites }
  );
}
