import type { Post } from '../post/post.validation.js';
import type { ThreadNode } from './thread-node.js';

const GROUP_ORDER = ['author', 'viewer', 'followed', 'other', 'collapsed', 'unavailable'] as const;

type ReplyGroup = (typeof GROUP_ORDER)[number];

function getPost({ entry }: ThreadNode): Post | undefined {
  return entry.type === 'post' ? entry.post : undefined;
}

function getGroup(reply: ThreadNode, parent: ThreadNode, viewerDid: string): ReplyGroup {
  const post = getPost(reply);
  if (!post) return 'unavailable';
  if (post.author.did === getPost(parent)?.author.did) return 'author';
  if (post.author.did === viewerDid) return 'viewer';
  if (post.moderation?.action === 'collapse') return 'collapsed';
  return reply.isAuthorFollowed ? 'followed' : 'other';
}

function comparePosts(group: ReplyGroup, first?: Post, second?: Post): number {
  if (!first || !second) return 0;
  const timeDifference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  if (group === 'author' || group === 'viewer') return timeDifference;
  return second.likeCount - first.likeCount || timeDifference;
}

/**
 * Sorts the direct replies of `parent` by `GROUP_ORDER`. Those of its author and of the viewer are
 * oldest first, and the others most liked first.
 */
export function sortReplies(
  replies: ThreadNode[],
  parent: ThreadNode,
  viewerDid: string,
): ThreadNode[] {
  return GROUP_ORDER.flatMap((group) =>
    replies
      .filter((reply) => getGroup(reply, parent, viewerDid) === group)
      .sort((first, second) => comparePosts(group, getPost(first), getPost(second))),
  );
}
