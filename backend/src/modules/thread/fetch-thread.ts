import type { AtUriString, Client } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { parseThreadNode } from './thread-node.js';
import type { ThreadNode } from './thread-node.js';

/** The lexicon is recursive, so one malformed reply would invalidate the whole response. */
const responseSchema = z.object({
  thread: z.unknown(),
  threadgate: z
    .object({ record: z.object({ hiddenReplies: z.array(z.string()) }) })
    .optional()
    .catch(undefined),
});

/** Reads one response of the network. `hiddenReplyUris` are hidden by the thread's author. */
export async function fetchThread(
  client: Client,
  moderation: ModerationContext,
  params: { uri: AtUriString; parentHeight: number; depth: number },
): Promise<{ focused: ThreadNode; hiddenReplyUris: Set<string> }> {
  const result = await client.xrpcSafe(app.bsky.feed.getPostThread, {
    validateResponse: false,
    params,
  });
  if (hasXrpcErrorName(result, 'NotFound')) {
    const entry = { type: 'unavailable', uri: params.uri, reason: 'deleted' } as const;
    return { focused: { entry }, hiddenReplyUris: new Set() };
  }
  if (!result.success) throw result;

  const { thread, threadgate } = responseSchema.safeParse(result.body).data ?? {};
  const focused = parseThreadNode(thread, moderation);
  if (!focused) throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', 'The focused post is malformed');
  return { focused, hiddenReplyUris: new Set(threadgate?.record.hiddenReplies) };
}
