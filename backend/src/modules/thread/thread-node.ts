import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { matchesLexicon } from '../../network/lexicon-matching.js';
import { isBlocked } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { mapPost } from '../post/post.mapper.js';
import type { ThreadEntry } from './thread.validation.js';

const { blockedPost, notFoundPost, postView, threadViewPost } = app.bsky.feed.defs;

/** Unlike the lexicon it is not recursive, so a malformed node does not invalidate its ancestors. */
const nodeViewSchema = z.discriminatedUnion('$type', [
  z.object({
    $type: z.literal(threadViewPost.$type),
    post: z.unknown(),
    parent: z.unknown().optional(),
    replies: z.array(z.unknown()).optional(),
  }),
  z.object({ $type: z.literal([notFoundPost.$type, blockedPost.$type]), uri: z.string() }),
]);

/** One moderated node of the network's tree, with its neighbours still unparsed. */
export interface ThreadNode {
  entry: ThreadEntry;
  isAuthorFollowed?: boolean;
  parentView?: unknown;
  /** Undefined below the depth that the network served. */
  replyViews?: unknown[];
}

/** Returns undefined if `nodeView` is absent, malformed or of an unknown type. */
export function parseThreadNode(
  nodeView: unknown,
  moderation: ModerationContext,
): ThreadNode | undefined {
  const node = nodeViewSchema.safeParse(nodeView).data;
  if (!node) return undefined;
  if (node.$type !== threadViewPost.$type) {
    const reason = node.$type === blockedPost.$type ? 'blocked' : 'deleted';
    return { entry: { type: 'unavailable', uri: node.uri, reason } };
  }

  const view = node.post;
  if (!matchesLexicon(postView, view)) return undefined;

  const { uri, author } = view;
  const post = mapPost(view, moderation, 'direct');
  const reason = isBlocked(author) ? 'blocked' : 'moderated';
  return {
    entry: post ? { type: 'post', uri, post } : { type: 'unavailable', uri, reason },
    isAuthorFollowed: author.viewer?.following !== undefined,
    parentView: node.parent,
    replyViews: node.replies,
  };
}
