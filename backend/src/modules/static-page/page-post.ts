import type { TextSegment } from '../rich-text/rich-text.validation.js';

const BLUESKY_WEB_URL = 'https://bsky.app';
const MAX_CARD_TITLE_LENGTH = 300;

const dateTimeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

export interface PageImage {
  alt: string;
  /** Relative to the page. Absent if the image could not be copied. */
  path?: string;
  aspectRatio?: number;
}

/** A link to something that the page does not hold, such as a web page or a video. */
export interface PageCard {
  href: string;
  title: string;
  caption: string;
}

export interface PageTextRun {
  text: string;
  href?: string;
}

/** A post as a self-contained page shows it. */
export interface PagePost {
  authorName: string;
  handle: string;
  avatarPath?: string;
  href: string;
  time: string;
  textRuns: PageTextRun[];
  images: PageImage[];
  videoPath?: string;
  card?: PageCard;
  /** Explains media that the page omits. */
  mediaNotice?: string;
  quote?: PageEntry;
  /** Links to a parent and a quote that the page does not hold. */
  parentHref?: string;
  quoteHref?: string;
}

/** A post, or the notice that replaces one. */
export type PageEntry = { post: PagePost } | { notice: string };

export function formatPageTime(time: Date): string {
  return `${dateTimeFormat.format(time)} UTC`;
}

const WEB_PATHS: Record<string, (actor: string, rkey: string) => string> = {
  'app.bsky.feed.post': (actor, rkey) => `profile/${actor}/post/${rkey}`,
  'app.bsky.feed.generator': (actor, rkey) => `profile/${actor}/feed/${rkey}`,
  'app.bsky.graph.list': (actor, rkey) => `profile/${actor}/lists/${rkey}`,
  'app.bsky.graph.starterpack': (actor, rkey) => `starter-pack/${actor}/${rkey}`,
};

/** Returns the web address of a record, or of its author if the record has none. */
export function buildWebUrl(atUri: string): string {
  const [actor = '', collection = '', rkey = ''] = atUri.replace('at://', '').split('/');
  return `${BLUESKY_WEB_URL}/${WEB_PATHS[collection]?.(actor, rkey) ?? `profile/${actor}`}`;
}

/** `uri` must be an HTTP(S) URL. The network does not limit the length of `title`. */
export function buildLinkCard({ uri, title }: { uri: string; title: string }): PageCard {
  const { hostname } = new URL(uri);
  const characters = [...title.replace(/\s+/g, ' ').trim()].slice(0, MAX_CARD_TITLE_LENGTH);
  return { href: uri, title: characters.join('') || hostname, caption: hostname };
}

function getSegmentHref(segment: TextSegment): string | undefined {
  if (segment.type === 'link') return segment.uri;
  if (segment.type === 'mention') return `${BLUESKY_WEB_URL}/profile/${segment.did}`;
  if (segment.type === 'tag')
    return `${BLUESKY_WEB_URL}/hashtag/${encodeURIComponent(segment.tag)}`;
  return undefined;
}

export function mapTextRuns(segments: TextSegment[]): PageTextRun[] {
  return segments.map((segment) => ({ text: segment.text, href: getSegmentHref(segment) }));
}
