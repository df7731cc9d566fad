import { setTimeout as sleep } from 'node:timers/promises';

import { currentDatetimeString } from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { app } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { mapRelationship } from '../actor/actor.mapper.js';
import type { Relationship } from '../actor/actor.validation.js';
import { fetchProfileView } from '../actor/fetch-profile-view.js';

/** By the field of the viewer state that holds the record's URI. */
const COLLECTIONS = {
  following: app.bsky.graph.follow.$type,
  blocking: app.bsky.graph.block.$type,
} as const;
const RECENT_RECORD_COUNT = 25;
const INDEXING_POLL_DELAYS_MS = [50, 250, 700, 1500];

type RecordField = keyof typeof COLLECTIONS;
type Target = app.bsky.actor.defs.ProfileViewDetailed;

/** Idempotent: the PDS replaces the account's earlier record with the same subject. */
async function createRecord(
  account: AccountContext,
  field: RecordField,
  target: Target,
): Promise<void> {
  await account.client.createRecord({
    $type: COLLECTIONS[field],
    subject: target.did,
    createdAt: currentDatetimeString(),
  });
}

/** Also searches the PDS's newest records, which the AppView may not have indexed yet. */
async function deleteRecords(
  account: AccountContext,
  field: RecordField,
  target: Target,
): Promise<void> {
  const collection = COLLECTIONS[field];
  const { body } = await account.client.listRecords(collection, { limit: RECENT_RECORD_COUNT });
  const recentUri = body.records.find(({ value }) => value.subject === target.did)?.uri;

  for (const uri of new Set([recentUri, target.viewer?.[field]])) {
    // For a block through a moderation list, the viewer state names the list.
    if (uri?.startsWith(`at://${account.did}/${collection}/`)) {
      await account.client.deleteRecord(collection, new AtUri(uri).rkey);
    }
  }
}

export async function setFollow(
  account: AccountContext,
  target: Target,
  isFollowing: boolean,
): Promise<Relationship> {
  if (isFollowing) await createRecord(account, 'following', target);
  else await deleteRecords(account, 'following', target);
  return { ...mapRelationship(target), isFollowing };
}

/** Gives up after the last delay or a failed read, because the record is already written. */
async function waitUntilBlockIndexed(
  account: AccountContext,
  { did }: Target,
  isBlocking: boolean,
): Promise<void> {
  try {
    for (const delayMs of INDEXING_POLL_DELAYS_MS) {
      await sleep(delayMs);
      if (mapRelationship(await fetchProfileView(account, did)).isBlocking === isBlocking) return;
    }
  } catch (error) {
    account.app.logger.warn({ err: error }, 'Failed to read the state of a block');
  }
}

/** Waits for the AppView, so that the requests that follow are moderated by the new state. */
export async function setBlock(
  account: AccountContext,
  target: Target,
  isActive: boolean,
): Promise<Relationship> {
  if (isActive) await createRecord(account, 'blocking', target);
  else await deleteRecords(account, 'blocking', target);

  const isBlocking = isActive || target.viewer?.blockingByList !== undefined;
  await waitUntilBlockIndexed(account, target, isBlocking);
  return { ...mapRelationship(target), isBlocking };
}
