import { currentDatetimeString } from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { app } from '@bsky/sdk/lexicons';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { fetchPostViews } from './fetch-posts.js';
import type { Engagement, EngagementParams } from './post-request.validation.js';

const COLLECTIONS = { like: app.bsky.feed.like.$type, repost: app.bsky.feed.repost.$type } as const;

/** Idempotent: the PDS replaces the account's earlier like or repost of the same post. */
export async function createEngagement(
  account: AccountContext,
  { postUri, engagementType }: EngagementParams,
  cid: string,
): Promise<Engagement> {
  const { body } = await account.client.createRecord({
    $type: COLLECTIONS[engagementType],
    subject: { uri: postUri, cid },
    createdAt: currentDatetimeString(),
  });
  return { recordUri: body.uri };
}

/**
 * Deletes `recordUri`, which the AppView may not have indexed yet, and the record that the AppView
 * reports, which differs if another device has replaced `recordUri`.
 */
export async function deleteEngagement(
  account: AccountContext,
  { postUri, engagementType }: EngagementParams,
  recordUri: string | undefined,
): Promise<void> {
  const collection = COLLECTIONS[engagementType];
  if (recordUri && !recordUri.startsWith(`at://${account.did}/${collection}/`)) {
    throw new HttpError(403, 'FORBIDDEN', `recordUri is not a ${engagementType} of the account`);
  }

  const [view] = await fetchPostViews(account, [postUri]);
  for (const uri of new Set([recordUri, view?.viewer?.[engagementType]])) {
    if (uri) await account.client.deleteRecord(collection, new AtUri(uri).rkey);
  }
}
