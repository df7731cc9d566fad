import type { Picture } from '../pictures/picture.js';
import type { Username } from './usernames.js';
import type { SeedWebPage } from './web-pages.js';

export type LinkTarget = string | { postKey: string };

export interface Interaction {
  actor: Username;
  minutesAgo: number;
}

interface PostOptions {
  /** Identifies the post to quotes, links, pins, bookmarks and callers of `seedNetwork`. */
  key?: string;
  language?: 'ar' | 'de' | 'es' | 'ja' | 'pt';
  /** Link facets by the substring of `text` that they cover. */
  links?: Record<string, LinkTarget>;
  /** More than four become a gallery. */
  images?: Picture[];
  omitsAspectRatio?: boolean;
  videoPresentation?: 'default' | 'gif';
  webPage?: SeedWebPage;
  /** The key of an older post, or of a feed, list or starter pack. */
  quoteKey?: string;
  unknownEmbed?: Record<string, unknown>;
  /** Totals, including accounts outside the seed. */
  likeCount?: number;
  repostCount?: number;
  likes?: Interaction[];
  reposts?: Interaction[];
  replies?: SeedPost[];
  /** An empty array disables replies. */
  replyRules?: ('followingRule' | 'mentionRule')[];
  disablesQuotes?: boolean;
  /** The key of a quoting post that the author detached. */
  detachedQuoteKey?: string;
  label?: string;
  isEdited?: boolean;
  isDeleted?: boolean;
}

export interface SeedPost extends PostOptions {
  author: Username;
  minutesAgo: number;
  text: string;
}

export function definePost(
  author: Username,
  minutesAgo: number,
  text: string,
  options: PostOptions = {},
): SeedPost {
  return { author, minutesAgo, text, ...options };
}
