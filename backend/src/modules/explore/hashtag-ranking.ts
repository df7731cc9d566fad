import { isWithinTextLimit } from '../../shared/limited-text.js';
import type { TextSegment } from '../rich-text/rich-text.validation.js';

const MAX_TAG_GRAPHEMES = 64;
/** One word that is not solely digits and punctuation. */
const TAG_PATTERN = /^(?![\d\p{P}]*$)[^\s#\p{Bidi_Control}]+$/u;

interface TaggedPost {
  author: { did: string };
  segments: TextSegment[];
}

export interface RankedHashtag<Post> {
  /** As the first post spells it. */
  tag: string;
  /** The first post of each author who used the tag. */
  posts: Post[];
}

export function isValidTag(tag: string): boolean {
  return TAG_PATTERN.test(tag) && isWithinTextLimit(tag, MAX_TAG_GRAPHEMES);
}

/** Equal for tags that differ only in case or character width. */
export function getTagKey(tag: string): string {
  return tag.normalize('NFKC').toLowerCase();
}

/** Orders the hashtags of `posts` by their number of distinct authors, highest first. */
export function rankHashtags<Post extends TaggedPost>(posts: Post[]): RankedHashtag<Post>[] {
  const usageByKey = new Map<string, { tag: string; postsByAuthor: Map<string, Post> }>();

  for (const post of posts) {
    const tags = post.segments.flatMap((segment) => (segment.type === 'tag' ? segment.tag : []));
    for (const tag of tags.filter(isValidTag)) {
      const key = getTagKey(tag);
      const usage = usageByKey.get(key) ?? { tag, postsByAuthor: new Map<string, Post>() };
      if (!usage.postsByAuthor.has(post.author.did)) usage.postsByAuthor.set(post.author.did, post);
      usageByKey.set(key, usage);
    }
  }

  return [...usageByKey.values()]
    .map(({ tag, postsByAuthor }) => ({ tag, posts: [...postsByAuthor.values()] }))
    .sort((first, second) => second.posts.length - first.posts.length);
}
