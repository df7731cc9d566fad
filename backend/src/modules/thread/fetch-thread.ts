import type { AtUriString, Client } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { LENIENT_RESPONSE } from '../../network/lenient-page.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { parseThreadNode } from './thread-node.js';
import type { ThreadNode } from './thread-node.js';

const threadgateSchema = z.object({ record: z.object({ hiddenReplies: z.array(z.string()) }) });

/** Reads one response of the network. `hiddenReplyUris` are hidden by the thread's author. */
export async function fetchThread(
  client: Client,
  moderation: ModerationContext,
  params: { uri: AtUriString; parentHeight: number; depth: number },
): Promise<{ focused: ThreadNode; hiddenReplyUris: Set<string> }> {
  const result = await client.xrpcSafe(app.bsky.feed.getPostThread, {
    ...LENIENT_RESPONSE,
    params,
  });
  if (hasXrpcErrorName(result, 'NotFound')) {
    const entry = { type: 'unavailable', uri: params.uri, reason: 'deleted' } as const;
    return { focused: { entry }, hiddenReplyUris: new Set() };
  }
  if (!result.success) throw result;

  const focused = parseThreadNode(result.body.thread, moderation);
  if (!focused) throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', 'The focused post is malformed');
  const threadgate = threadgateSchema.safeParse(result.body.threadgate).data;
  return { focused, hiddenReplyUris: new Set(threadgate?.record.hiddenReplies) };
}
