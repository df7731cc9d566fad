import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getRootUri } from '../state/post-content.js';
import type { PostRecord } from '../state/stored-record.js';
import { canReply } from '../views/gates.js';
import {
  buildBlockedPost,
  buildNotFoundPost,
  buildPostView,
  buildThreadgateView,
} from '../views/post-views.js';
import { hasBlockBetween, isBlocked } from '../views/relationships.js';
import { getViewContext, type ViewContext } from '../views/view-context.js';
import { findVisiblePost, resolveUri } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

/** A server may reduce `depth`, so a client must request deeper replies separately. */
const MAX_REPLY_DEPTH = 10;

type ThreadNode = app.bsky.feed.getPostThread.$OutputBody['thread'];

interface ThreadExtent {
  depth: number;
  parentHeight: number;
}

function buildParentNode(
  context: ViewContext,
  child: PostRecord,
  parentHeight: number,
): ThreadNode | undefined {
  const parentUri = child.value.reply?.parent.uri;
  if (!parentUri || parentHeight === 0) return undefined;

  const parent = findVisiblePost(context.state, parentUri);
  if (!parent) return buildNotFoundPost(parentUri);
  if (hasBlockBetween(context.state, parent.did, child.did))
    return buildBlockedPost(context, parent);
  return buildThreadNode(context, parent, { depth: 0, parentHeight: parentHeight - 1 });
}

function buildReplyNodes(
  context: ViewContext,
  parent: PostRecord,
  depth: number,
): ThreadNode[] | undefined {
  if (depth === 0) return undefined;
  const { state } = context;
  return state.records
    .listResponses('replies', parent.uri)
    .filter(
      ({ did }) =>
        state.accounts.findActive(did) &&
        canReply(state, parent, did) &&
        !hasBlockBetween(state, parent.did, did),
    )
    .reverse()
    .map((reply) => buildThreadNode(context, reply, { depth: depth - 1, parentHeight: 0 }));
}

function buildThreadNode(
  context: ViewContext,
  post: PostRecord,
  { depth, parentHeight }: ThreadExtent,
): ThreadNode {
  if (isBlocked(context, post.did)) return buildBlockedPost(context, post);
  return app.bsky.feed.defs.threadViewPost.build({
    post: buildPostView(context, post),
    parent: buildParentNode(context, post, parentHeight),
    replies: buildReplyNodes(context, post, depth),
  });
}

export function registerThreadMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.feed.getPostThread, ({ req, params: { uri, depth, parentHeight } }) => {
    const context = getViewContext(state, req);
    const post = findVisiblePost(state, resolveUri(state, uri));
    if (!post) throw new InvalidRequestError(`Post not found: ${uri}`, 'NotFound');

    const root = findVisiblePost(state, getRootUri(post));
    return toJsonOutput({
      thread: buildThreadNode(context, post, {
        depth: Math.min(depth, MAX_REPLY_DEPTH),
        parentHeight,
      }),
      threadgate: root && buildThreadgateView(context, root),
    });
  });
}
