import type { AtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { LENIENT_RESPONSE } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { parseThreadNode } from './thread-node.js';
import { mapThread } from './thread.mapper.js';
import type { Thread, ThreadReplies } from './thread.validation.js';

const MAX_REPLY_DEPTH = 6;
const MAX_PARENT_COUNT = 80;

const threadgateSchema = z.object({ record: z.object({ hiddenReplies: z.array(z.string()) }) });

async function fetchThreadView(
  { client }: AccountContext,
  uri: AtUriString,
  parentHeight: number,
): Promise<{ thread: unknown; threadgate?: unknown }> {
  const params = { uri, parentHeight, depth: MAX_REPLY_DEPTH };
  try {
    return await client.call(app.bsky.feed.getPostThread, params, LENIENT_RESPONSE);
  } catch (error) {
    if (!hasXrpcErrorName(error, 'NotFound')) throw error;
    return { thread: app.bsky.feed.defs.notFoundPost.build({ uri, notFound: true }) };
  }
}

export async function readThread(
  account: AccountContext,
  postUri: AtUriString,
  maxParentCount = MAX_PARENT_COUNT,
): Promise<Thread> {
  const moderation = await loadModerationContext(account);
  const { thread, threadgate } = await fetchThreadView(account, postUri, maxParentCount);
  const focused = parseThreadNode(thread, moderation);
  if (!focused) throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', 'The focused post is malformed');

  const hiddenReplyUris = new Set(
    threadgateSchema.safeParse(threadgate).data?.record.hiddenReplies,
  );
  return mapThread(focused, { moderation, hiddenReplyUris });
}

export async function readReplies(
  account: AccountContext,
  postUri: AtUriString,
): Promise<ThreadReplies> {
  const { replies } = await readThread(account, postUri, 0);
  return { replies };
}
