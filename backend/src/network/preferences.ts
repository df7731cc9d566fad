import type { InferInput, TypedObjectSchema } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { AccountContext } from '../shared/context.js';
import { SingleFlight } from '../shared/single-flight.js';
import { callLeniently } from './lenient-call.js';
import { selectValidItems } from './lexicon-matching.js';

export type Preferences = app.bsky.actor.defs.Preferences;

/** The longest delay before a change made in another app applies. */
export const PREFERENCES_TTL_MS = 30_000;
const MAX_CACHED_ACCOUNT_COUNT = 1000;

interface CacheEntry {
  preferences?: Preferences;
  /** By context: a poller's read can wait for minutes, and another session's can be revoked. */
  reads: SingleFlight<AccountContext, Preferences>;
}

const cacheByDid = new LRUCache<string, CacheEntry>({
  max: MAX_CACHED_ACCOUNT_COUNT,
  ttl: PREFERENCES_TTL_MS,
  ttlAutopurge: true,
  memoMethod: () => ({ reads: new SingleFlight() }),
});
const writeQueuesByDid = new Map<string, PQueue>();

/** Reads every entry from the PDS as stored, including unknown types and fields. */
export async function readPreferences(account: AccountContext): Promise<Preferences> {
  const { preferences } = await callLeniently(account.client, app.bsky.actor.getPreferences, {
    service: null,
    keepsMalformedItems: true,
  });
  return preferences;
}

/** Resolves to the same array until `PREFERENCES_TTL_MS` elapses or `updatePreferences` runs. */
export async function readCachedPreferences(account: AccountContext): Promise<Preferences> {
  const entry = cacheByDid.memo(account.did);
  entry.preferences ??= await entry.reads.run(account, () => readPreferences(account));
  return entry.preferences;
}

export function clearCachedPreferences(did: string): void {
  cacheByDid.delete(did);
}

/** Returns the valid entries of the type that `schema` describes. */
export function selectPreferences<EntrySchema extends TypedObjectSchema>(
  schema: EntrySchema,
  preferences: Preferences,
): InferInput<EntrySchema>[] {
  const entries = preferences.filter((entry) => entry.$type === schema.$type);
  return selectValidItems(schema, entries);
}

function getWriteQueue(did: string): PQueue {
  const activeQueue = writeQueuesByDid.get(did);
  if (activeQueue) return activeQueue;

  const queue = new PQueue({ concurrency: 1 });
  queue.on('idle', () => writeQueuesByDid.delete(did));
  writeQueuesByDid.set(did, queue);
  return queue;
}

/**
 * Stores and returns `update(current)`. The PDS replaces the whole array without compare-and-swap,
 * so writes are serialized per DID, and `update` must copy the entries and fields it does not know.
 */
export function updatePreferences(
  account: AccountContext,
  update: (current: Preferences) => Preferences,
): Promise<Preferences> {
  return getWriteQueue(account.did).add(async () => {
    const preferences = update(await readPreferences(account));
    try {
      await account.client.call(app.bsky.actor.putPreferences, { preferences }, { service: null });
    } finally {
      // A write whose response was lost may have been stored.
      cacheByDid.delete(account.did);
    }
    return preferences;
  });
}
