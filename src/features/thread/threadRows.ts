import type { Post, Thread, ThreadEntry, ThreadReply } from '@/api/generated/types.gen';

/** Deeper replies keep this indentation and name their parent instead. */
const MAX_INDENT_LEVEL = 3;

export interface ReplyRow {
  type: 'reply';
  key: string;
  entry: ThreadEntry;
  /** 1 for a direct reply to the focused post. */
  depth: number;
  indentLevel: number;
  parent: ThreadEntry;
  /** True if the indentation does not identify `parent`. */
  showsParent: boolean;
}

export interface MoreRepliesRow {
  type: 'moreReplies';
  key: string;
  postUri: string;
  indentLevel: number;
  isAuthorChain: boolean;
  isRequested: boolean;
}

export type ThreadRow =
  | { type: 'parentPlaceholder'; key: string }
  | { type: 'moreParents'; key: string; topPost: Post }
  | { type: 'parent'; key: string; entry: ThreadEntry; isOnlyParent: boolean }
  | { type: 'focused'; key: string; entry: ThreadEntry }
  | ReplyRow
  | MoreRepliesRow;

/** The replies below each post that the user has expanded, or undefined while they load. */
export type Expansions = ReadonlyMap<string, ThreadReply[] | undefined>;

interface Ancestor {
  entry: ThreadEntry;
  level: number;
  /** True for the focused post and the unbroken run of replies in which its author continues it. */
  isAuthorChain: boolean;
}

export function getEntryPost(entry: ThreadEntry | undefined): Post | undefined {
  return entry?.type === 'post' ? entry.post : undefined;
}

export function getRowPost(row: ThreadRow): Post | undefined {
  return 'entry' in row ? getEntryPost(row.entry) : undefined;
}

function buildParentRows({ parents, hasMoreParents }: Thread): ThreadRow[] {
  const isOnlyParent = parents.length === 1;
  const rows = parents.map<ThreadRow>((entry) => ({
    type: 'parent',
    key: entry.uri,
    entry,
    isOnlyParent,
  }));
  const topPost = getEntryPost(parents[0]);
  if (!hasMoreParents || !topPost) return rows;
  return [{ type: 'moreParents', key: 'moreParents', topPost }, ...rows];
}

function insertExpansions(replies: ThreadReply[], expansions: Expansions): ThreadReply[] {
  return replies.flatMap((reply) => {
    const expansion = reply.hasMoreReplies && expansions.get(reply.entry.uri);
    if (!expansion) return reply;
    const descendants = expansion.map((child) => ({ ...child, depth: reply.depth + child.depth }));
    return [{ ...reply, hasMoreReplies: false }, ...insertExpansions(descendants, expansions)];
  });
}

function buildReplyRows(
  focused: ThreadEntry,
  replies: ThreadReply[],
  expansions: Expansions,
): ThreadRow[] {
  const authorDid = getEntryPost(focused)?.author.did;
  const root: Ancestor = { entry: focused, level: -1, isAuthorChain: authorDid !== undefined };
  const ancestorsByDepth = [root];

  return replies.flatMap(({ entry, depth, hasMoreReplies }, index) => {
    const parent = ancestorsByDepth[depth - 1] ?? root;
    const isFirstChild = (replies[index - 1]?.depth ?? 0) < depth;
    const isByAuthor = getEntryPost(entry)?.author.did === authorDid;
    const isAuthorChain = parent.isAuthorChain && isFirstChild && isByAuthor;
    const level = isAuthorChain ? 0 : parent.level + 1;
    ancestorsByDepth[depth] = { entry, level, isAuthorChain };

    const indentLevel = Math.min(level, MAX_INDENT_LEVEL);
    const isBelowChain = parent !== root && parent.isAuthorChain && !isFirstChild;
    const showsParent = isBelowChain || level > MAX_INDENT_LEVEL;
    const { uri } = entry;
    const rows: ThreadRow[] = [
      { type: 'reply', key: uri, entry, depth, indentLevel, parent: parent.entry, showsParent },
    ];
    if (hasMoreReplies) {
      rows.push({
        type: 'moreReplies',
        key: `${uri}/more`,
        postUri: uri,
        indentLevel,
        isAuthorChain,
        isRequested: expansions.has(uri),
      });
    }
    return rows;
  });
}

export function buildThreadRows(thread: Thread, expansions: Expansions): ThreadRow[] {
  const { focused, replies } = thread;
  return [
    ...buildParentRows(thread),
    { type: 'focused', key: focused.uri, entry: focused },
    ...buildReplyRows(focused, insertExpansions(replies, expansions), expansions),
  ];
}

/** The rows for a cached `post` whose thread has not loaded. */
export function buildInitialRows(post: Post, isLoading: boolean): ThreadRow[] {
  const { uri, replyParentUri } = post;
  const focusedRow: ThreadRow = { type: 'focused', key: uri, entry: { type: 'post', uri, post } };
  if (!isLoading || !replyParentUri) return [focusedRow];
  return [{ type: 'parentPlaceholder', key: 'parentPlaceholder' }, focusedRow];
}

/** A deleted post keeps its row, so that the replies to it keep their context. */
export function markDeletedRows(rows: ThreadRow[], deletedUris: ReadonlySet<string>): ThreadRow[] {
  return rows.map((row) => {
    if (!('entry' in row) || !deletedUris.has(row.entry.uri)) return row;
    return { ...row, entry: { type: 'unavailable', uri: row.entry.uri, reason: 'deleted' } };
  });
}
