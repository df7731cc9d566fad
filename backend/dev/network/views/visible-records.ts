import { AtUri } from '@atproto/syntax';

import type { NetworkState } from '../state/network-state.js';
import type { Collection, PostRecord, RecordOf } from '../state/stored-record.js';

/** Finds a record whose author is active. */
export function findVisibleRecord<Name extends Collection>(
  state: NetworkState,
  collection: Name,
  uri: string,
): RecordOf<Name> | undefined {
  const record = state.records.find(collection, uri);
  return record && state.accounts.findActive(record.did) ? record : undefined;
}

export function findVisiblePost(
  state: NetworkState,
  uri: string | undefined,
): PostRecord | undefined {
  return uri ? findVisibleRecord(state, 'app.bsky.feed.post', uri) : undefined;
}

/** Replaces a handle in the authority of `uri` with its DID. */
export function resolveUri(state: NetworkState, uri: string): string {
  const { host, pathname } = new AtUri(uri);
  return `at://${state.accounts.find(host)?.did ?? host}${pathname}`;
}
