import type { InferInput, TypedObjectSchema } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { AccountContext } from '../shared/context.js';
import { LENIENT_RESPONSE, selectValidItems } from './lenient-page.js';

export type Preferences = app.bsky.actor.defs.Preferences;

/** The longest delay before a change made in another app applies. */
const CACHE_TTL_MS = 30_000;
const MAX_CACHED_ACCOUNT_COUNT = 1000;

const cacheByDid = new LRUCache<string, Promise<Preferences>>({
  max: MAX_CACHED_ACCOUNT_COUNT,
  ttl: CACHE_TTL_MS,
});
const writeQueuesByDid = new Map<string, PQueue>();

/** Reads every entry from the PDS as stored, including unknown types and fields. */
export async function readPreferences(account: AccountContext): Promise<Preferences> {
  const { preferences } = await account.client.call(
    app.bsky.actor.getPreferences,
    {},
    { ...LENIENT_RESPONSE, service: null },
  );
  return preferences;
}

/** Resolves to the same array until `CACHE_TTL_MS` elapses or `updatePreferences` runs. */
export async function readCachedPreferences(account: AccountContext): Promise<Preferences> {
  const cachedRead = cacheByDid.get(account.did);
  if (cachedRead) return cachedRead;

  const read = readPreferences(account);
  cacheByDid.set(account.did, read);
  try {
    return await read;
  } catch (error) {
    cacheByDid.delete(account.did);
    throw error;
  }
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
