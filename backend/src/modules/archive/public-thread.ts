import type { AtUriString, Client } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';
import { z } from 'zod';

import { LENIENT_RESPONSE } from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import { mapPost } from '../post/post.mapper.js';
import type { Post } from '../post/post.validation.js';
import { loadPublicModeration } from './public-moderation.js';

/** A server can reduce a greater depth, so deeper replies are requested separately. */
const REQUEST_DEPTH = 10;

type PostView = app.bsky.feed.defs.PostView;

/** A deleted, blocked or malformed post does not match. */
const threadNodeSchema = z.object({
  post: z.custom<PostView>((view) => app.bsky.feed.defs.postView.matches(view, { strict: false })),
  parent: z.unknown().optional(),
  replies: z.array(z.unknown()).optional(),
});
const threadgateSchema = z.object({ record: z.object({ hiddenReplies: z.array(z.string()) }) });

type ThreadNode = z.infer<typeof threadNodeSchema>;

interface ThreadSource {
  client: Client;
  focusedNode: ThreadNode;
  /** The replies that the thread's author has hidden. */
  hiddenUris: Set<string>;
}

interface ViewRow {
  view?: PostView;
  depth: number;
}

export interface PublicThread {
  focusedPost: Post;
  /** In reading order. A row has no post if the post is deleted or not public. */
  rows: { post?: Post; depth: number }[];
  isTruncated: boolean;
}

async function fetchThreadSource(
  client: Client,
  uri: AtUriString,
  parentHeight: number,
): Promise<ThreadSource | undefined> {
  const result = await client.xrpcSafe(app.bsky.feed.getPostThread, {
    ...LENIENT_RESPONSE,
    params: { uri, parentHeight, depth: REQUEST_DEPTH },
  });
  if (hasXrpcErrorName(result, 'NotFound')) return undefined;
  if (!result.success) throw result;

  const focusedNode = threadNodeSchema.safeParse(result.body.thread).data;
  const threadgate = threadgateSchema.safeParse(result.body.threadgate).data;
  return (
    focusedNode && { client, focusedNode, hiddenUris: new Set(threadgate?.record.hiddenReplies) }
  );
}

function listParentRows({ parent }: ThreadNode): ViewRow[] {
  if (parent === undefined) return [];
  const node = threadNodeSchema.safeParse(parent).data;
  return [...(node ? listParentRows(node) : []), { view: node?.post, depth: 0 }];
}

/** Orders the focused author's replies first, oldest first, then the others by likes. */
async function fetchReplyNodes(source: ThreadSource, node: ThreadNode): Promise<ThreadNode[]> {
  const hasUnloadedReplies = !node.replies && Boolean(node.post.replyCount);
  const replies = hasUnloadedReplies
    ? (await fetchThreadSource(source.client, node.post.uri, 0))?.focusedNode.replies
    : node.replies;
  const nodes = (replies ?? [])
    .flatMap((reply) => threadNodeSchema.safeParse(reply).data ?? [])
    .filter(({ post }) => !source.hiddenUris.has(post.uri))
    .sort((first, second) => first.post.indexedAt.localeCompare(second.post.indexedAt));

  const authorDid = source.focusedNode.post.author.did;
  const otherNodes = nodes
    .filter(({ post }) => post.author.did !== authorDid)
    .sort((first, second) => (second.post.likeCount ?? 0) - (first.post.likeCount ?? 0));
  return [...nodes.filter(({ post }) => post.author.did === authorDid), ...otherNodes];
}

/** The author's continuation of their own thread stays at depth 0. */
async function* walkReplies(
  source: ThreadSource,
  node: ThreadNode,
  nodeDepth: number,
): AsyncGenerator<ViewRow> {
  for (const reply of await fetchReplyNodes(source, node)) {
    const isContinuation = nodeDepth === 0 && reply.post.author.did === node.post.author.did;
    const depth = isContinuation ? 0 : nodeDepth + 1;
    yield { view: reply.post, depth };
    yield* walkReplies(source, reply, depth);
  }
}

/** Reads the post at `uri` with its parents and replies, as a signed-out visitor may see them. */
export async function fetchPublicThread(
  account: AccountContext,
  uri: AtUriString,
  maxPostCount: number,
): Promise<PublicThread> {
  const [moderation, source] = await Promise.all([
    loadPublicModeration(account),
    fetchThreadSource(account.app.network.publicClient, uri, Math.floor(maxPostCount / 2)),
  ]);
  if (!source) throw new HttpError(404, 'POST_NOT_FOUND', 'rootUri names no post');
  const focusedPost = mapPost(source.focusedNode.post, moderation);
  if (!focusedPost || focusedPost.moderation?.action === 'collapse') {
    throw new HttpError(403, 'ARCHIVE_NOT_ALLOWED', 'The post at rootUri is not public');
  }

  const parentRows = listParentRows(source.focusedNode);
  const topView = parentRows.length > 0 ? parentRows[0]?.view : source.focusedNode.post;
  let isTruncated = topView?.record.reply !== undefined;

  const mapRow = ({ view, depth }: ViewRow): PublicThread['rows'][number] => ({
    post: view && mapPost(view, moderation),
    depth,
  });
  const rows = [...parentRows.map(mapRow), { post: focusedPost, depth: 0 }];
  for await (const replyRow of walkReplies(source, source.focusedNode, 0)) {
    if (rows.length >= maxPostCount) {
      isTruncated = true;
      break;
    }
    rows.push(mapRow(replyRow));
  }
  return { focusedPost, rows, isTruncated };
}
