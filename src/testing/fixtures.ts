import type { Actor, FeedItem, FeedPage, Post, Relationship } from '@/api/generated/types.gen';

const FEED_TOP_TIME_MS = Date.parse('2027-01-02T12:00:00Z');

export function buildActor(overrides: Partial<Actor> = {}): Actor {
  return { did: 'did:plc:author', handle: 'ash.test', displayName: 'Ash Lindqvist', ...overrides };
}

export function buildRelationship(overrides: Partial<Relationship> = {}): Relationship {
  return {
    isFollowing: false,
    isFollowedBy: false,
    isMuted: false,
    areRepostsMuted: false,
    isBlocking: false,
    isBlockedBy: false,
    ...overrides,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const text = overrides.text ?? 'A good map leaves out almost everything.';
  return {
    uri: 'at://did:plc:author/app.bsky.feed.post/3kaaa',
    cid: 'bafypost',
    author: buildActor(),
    text,
    segments: [{ type: 'text', text }],
    langs: ['en'],
    createdAt: new Date(FEED_TOP_TIME_MS).toISOString(),
    fetchedAt: new Date(FEED_TOP_TIME_MS).toISOString(),
    embedType: 'none',
    embed: {},
    likeCount: 0,
    repostCount: 0,
    replyCount: 0,
    quoteCount: 0,
    isSaved: false,
    isEdited: false,
    isThreadMuted: false,
    isReplyDisabled: false,
    isQuoteDisabled: false,
    labels: [],
    ...overrides,
  };
}

/** The item is `index` minutes older than the top of the feed. */
export function buildFeedItem(index: number, overrides: Partial<FeedItem> = {}): FeedItem {
  const post = buildPost({ uri: `at://did:plc:author/app.bsky.feed.post/${index}` });
  const sortedAt = new Date(FEED_TOP_TIME_MS - index * 60_000).toISOString();
  return { itemKey: post.uri, sortedAt, post, ...overrides };
}

export function buildFeedPage(items: FeedItem[], overrides: Partial<FeedPage> = {}): FeedPage {
  return {
    items,
    olderCursor: 'older',
    newerCursor: 'newer',
    newerItemCount: 0,
    isTop: true,
    ...overrides,
  };
}
