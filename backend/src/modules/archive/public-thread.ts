import { asStringFormat } from '@atproto/lex';
import type { AtUriString, Client } from '@atproto/lex';

import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import type { Post } from '../post/post.validation.js';
import { fetchThread } from '../thread/fetch-thread.js';
import { sortReplies } from '../thread/reply-order.js';
import { parseThreadNode } from '../thread/thread-node.js';
import type { ThreadNode } from '../thread/thread-node.js';
import type { ThreadEntry } from '../thread/thread.validation.js';
import { loadPublicModeration } from './public-moderation.js';

/** A server can reduce a greater depth, so deeper replies are requested separately. */
const REQUEST_DEPTH = 10;

interface ThreadSource {
  client: Client;
  moderation: ModerationContext;
  hiddenReplyUris: Set<string>;
  focusedAuthorDid: string;
}

interface ThreadRow {
  entry: ThreadEntry;
  depth: number;
}

export interface PublicThread {
  focusedPost: Post;
  /** In reading order. */
  rows: ThreadRow[];
  isTruncated: boolean;
}

function requirePublicPost(entry: ThreadEntry): Post {
  if (entry.type === 'post' && entry.post.moderation?.action !== 'collapse') return entry.post;
  if (entry.type === 'unavailable' && entry.reason === 'deleted') {
    throw new HttpError(404, 'POST_NOT_FOUND', 'rootUri names no post');
  }
  throw new HttpError(403, 'ARCHIVE_NOT_ALLOWED', 'The post at rootUri is not public');
}

/** Lists the ancestors of `node`, oldest first, and then `node` itself. */
function listAncestorRows(node: ThreadNode, moderation: ModerationContext): ThreadRow[] {
  const parent = parseThreadNode(node.parentView, moderation);
  return [...(parent ? listAncestorRows(parent, moderation) : []), { entry: node.entry, depth: 0 }];
}

async function fetchReplyViews(
  { client, moderation }: ThreadSource,
  { entry, replyViews }: ThreadNode,
): Promise<unknown[]> {
  if (replyViews) return replyViews;
  if (entry.type !== 'post' || entry.post.replyCount === 0) return [];

  const params = {
    uri: asStringFormat(entry.uri, 'at-uri'),
    parentHeight: 0,
    depth: REQUEST_DEPTH,
  };
  const { focused } = await fetchThread(client, moderation, params);
  return focused.replyViews ?? [];
}

/** The focused author's continuation of their own thread stays at depth 0. */
async function* walkReplies(
  source: ThreadSource,
  node: ThreadNode,
  nodeDepth: number,
): AsyncGenerator<ThreadRow> {
  const { moderation, hiddenReplyUris, focusedAuthorDid } = source;
  const replies = (await fetchReplyViews(source, node))
    .flatMap((view) => parseThreadNode(view, moderation) ?? [])
    .filter(({ entry }) => !hiddenReplyUris.has(entry.uri));

  for (const reply of sortReplies(replies, node, focusedAuthorDid)) {
    const { entry } = reply;
    const isByFocusedAuthor = entry.type === 'post' && entry.post.author.did === focusedAuthorDid;
    const depth = isByFocusedAuthor && nodeDepth === 0 ? 0 : nodeDepth + 1;
    yield { entry, depth };
    yield* walkReplies(source, reply, depth);
  }
}

/** Reads the post at `uri` with its parents and replies, as a signed-out visitor may see them. */
export async function fetchPublicThread(
  account: AccountContext,
  uri: AtUriString,
  maxPostCount: number,
): Promise<PublicThread> {
  const client = account.app.network.publicClient;
  const moderation = await loadPublicModeration(account);
  const params = { uri, parentHeight: Math.floor(maxPostCount / 2), depth: REQUEST_DEPTH };
  const { focused, hiddenReplyUris } = await fetchThread(client, moderation, params);
  const focusedPost = requirePublicPost(focused.entry);

  const rows = listAncestorRows(focused, moderation);
  const source = { client, moderation, hiddenReplyUris, focusedAuthorDid: focusedPost.author.did };
  for await (const row of walkReplies(source, focused, 0)) {
    if (rows.length >= maxPostCount) return { focusedPost, rows, isTruncated: true };
    rows.push(row);
  }

  const topEntry = rows[0]?.entry;
  const hasEarlierPosts = topEntry?.type === 'post' && topEntry.post.replyParentUri !== undefined;
  return { focusedPost, rows, isTruncated: hasEarlierPosts };
}
