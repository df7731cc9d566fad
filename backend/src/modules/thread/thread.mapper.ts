import type { ModerationContext } from '../moderation/moderation-context.js';
import { sortReplies } from './reply-order.js';
import { parseThreadNode } from './thread-node.js';
import type { ThreadNode } from './thread-node.js';
import type { Thread, ThreadEntry, ThreadReply } from './thread.validation.js';

interface ThreadContext {
  moderation: ModerationContext;
  /** The replies that the author of the root post has hidden. */
  hiddenReplyUris: Set<string>;
}

function mapParents(node: ThreadNode, moderation: ModerationContext): ThreadEntry[] {
  const parent = parseThreadNode(node.parentView, moderation);
  return parent ? [...mapParents(parent, moderation), parent.entry] : [];
}

function parseReplyNode(view: unknown, context: ThreadContext): ThreadNode | undefined {
  const node = parseThreadNode(view, context.moderation);
  if (node?.entry.type !== 'post') return node;

  const { uri, author } = node.entry.post;
  const isHidden = context.hiddenReplyUris.has(uri) && author.did !== context.moderation.viewerDid;
  return isHidden ? { entry: { type: 'unavailable', uri, reason: 'hiddenByAuthor' } } : node;
}

function mapReplies(parent: ThreadNode, depth: number, context: ThreadContext): ThreadReply[] {
  const nodes = (parent.replyViews ?? []).flatMap((view) => parseReplyNode(view, context) ?? []);
  // The PDS inserts the viewer's recent replies even if the AppView already lists them.
  const uniqueNodes = [...new Map(nodes.map((node) => [node.entry.uri, node])).values()];

  return sortReplies(uniqueNodes, parent, context.moderation.viewerDid).flatMap((node) => {
    const { entry, replyViews } = node;
    const hasMoreReplies = !replyViews && entry.type === 'post' && entry.post.replyCount > 0;
    return [{ entry, depth, hasMoreReplies }, ...mapReplies(node, depth + 1, context)];
  });
}

export function mapThread(focused: ThreadNode, context: ThreadContext): Thread {
  const parents = mapParents(focused, context.moderation);
  const [topParent] = parents;
  return {
    parents,
    hasMoreParents: topParent?.type === 'post' && topParent.post.replyParentUri !== undefined,
    focused: focused.entry,
    replies: mapReplies(focused, 1, context),
  };
}
