import type { Actor } from '../actor/actor.validation.js';
import type { FeedItem } from '../feed/feed.validation.js';
import type { LinkEmbed } from '../post/media-embed.validation.js';
import type { Post } from '../post/post.validation.js';

/** What a digest needs of a feed item. The post itself is fetched again when it is listed. */
export interface BacklogEntry {
  itemKey: string;
  postUri: string;
  parentUri?: string;
  sortedAt: string;
  /** The reposter, or else the author. */
  actor: Actor;
  isRepost: boolean;
  isCollapsed: boolean;
  hasMedia: boolean;
  likeCount: number;
  link?: LinkEmbed;
}

/** Returns the link card, or else the first link in the text. */
function findLink({ embed, segments }: Post): LinkEmbed | undefined {
  if (embed.media?.type === 'link') return embed.media;
  const segment = segments.find((candidate) => candidate.type === 'link');
  return segment && { type: 'link', uri: segment.uri, title: '', description: '' };
}

export function mapBacklogEntry(item: FeedItem): BacklogEntry {
  const { itemKey, sortedAt, post, parentPost, repostedBy } = item;
  const mediaType = post.embed.media?.type;
  return {
    itemKey,
    postUri: post.uri,
    parentUri: parentPost?.uri,
    sortedAt,
    actor: repostedBy ?? post.author,
    isRepost: repostedBy !== undefined,
    isCollapsed: post.moderation?.action === 'collapse',
    hasMedia: mediaType === 'images' || mediaType === 'video',
    likeCount: post.likeCount,
    // A link is shown without its post, where no warning could cover it.
    link: post.moderation ? undefined : findLink(post),
  };
}
