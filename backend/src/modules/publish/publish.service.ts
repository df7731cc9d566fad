import { app } from '@bsky/sdk/lexicons';
import pRetry from 'p-retry';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import { fetchPostReference } from '../post/fetch-post-reference.js';
import { buildPostUri, buildWrites } from './build-writes.js';
import type { PublishRequest, PublishResult } from './publish.validation.js';

const INDEXING_RETRY_OPTIONS = { minTimeout: 100, maxRetryTime: 2000 };

async function isPostStored(account: AccountContext, recordKey: string): Promise<boolean> {
  try {
    await account.client.getRecord(app.bsky.feed.post.$type, recordKey);
    return true;
  } catch (error) {
    if (hasXrpcErrorName(error, 'RecordNotFound')) return false;
    throw error;
  }
}

/** Gives the AppView a moment, so that the app's next read includes the post. Never rejects. */
async function waitForIndexing(account: AccountContext, postUri: string): Promise<void> {
  try {
    await pRetry(() => fetchPostReference(account, postUri), INDEXING_RETRY_OPTIONS);
  } catch (error) {
    account.app.logger.warn({ err: error }, 'A published post is not indexed yet');
  }
}

/** Writes all posts or none, and at most once for the record key of the first. */
export async function publishPosts(
  account: AccountContext,
  request: PublishRequest,
): Promise<PublishResult> {
  const recordKey = request.posts[0]?.recordKey;
  if (!recordKey) throw new HttpError(400, 'INVALID_REQUEST', 'posts is empty');
  const uri = buildPostUri(account, recordKey);
  if (await isPostStored(account, recordKey)) return { uri, isDuplicate: true };

  const writes = await buildWrites(account, request);
  try {
    await account.client.applyWrites(() => writes);
  } catch (error) {
    if (hasXrpcErrorName(error, 'BlobNotFound')) {
      throw new HttpError(422, 'MEDIA_EXPIRED', 'A blob has expired and must be uploaded again');
    }
    // The response may have been lost, or a concurrent retry may have written the key first.
    if (!(await isPostStored(account, recordKey))) throw error;
  }

  await waitForIndexing(account, uri);
  return { uri, isDuplicate: false };
}
