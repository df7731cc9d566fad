// The browser extension bundles this file, so it must not import React Native or Expo.

import { cleanPastedText } from '@/utils/cleanPastedText';

/** `actor` is a handle or a DID. */
export interface RecordLink {
  type: 'post' | 'feed' | 'list' | 'starterPack';
  actor: string;
  recordKey: string;
}

export type BlueskyLink =
  | RecordLink
  | { type: 'profile'; actor: string }
  | { type: 'hashtag'; tag: string; author?: string }
  | { type: 'search'; query: string }
  | { type: 'invite'; code: string }
  | { type: 'conversation'; convoId: string }
  | { type: 'compose'; text: string }
  | { type: 'shortLink'; code: string };

export const APP_PROTOCOL = 'dogear:';
const WEB_HOSTS = ['bsky.app', 'www.bsky.app'];
const SHORT_LINK_HOST = 'go.bsky.app';

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;
const DID_PATTERN = /^did:[a-z]+:[\w.:%-]*[\w.-]$/;
const HANDLE_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)+$/;
const RECORD_KEY_PATTERN = /^[\w.:~-]{1,512}$/;
/** The digit tells an id from a page such as `/messages/inbox`. */
const CONVO_ID_PATTERN = /^(?=.*\d)[\w-]+$/;
const SHORT_LINK_CODE_PATTERN = /^[\w-]{1,64}$/;
const INVITE_CODE_PATTERN = /^[a-z\d]{7,10}$/i;

const POST_SUBPAGES = ['liked-by', 'reposted-by', 'quotes', 'image', 'edit-history'];
const RECORD_TYPES_BY_SEGMENT = new Map<string, RecordLink['type']>([
  ['post', 'post'],
  ['feed', 'feed'],
  ['lists', 'list'],
]);

/** An address without a scheme is read as HTTPS. */
function parseUrl(text: string): URL | undefined {
  const address = cleanPastedText(text);
  try {
    return new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
  } catch {
    return undefined;
  }
}

/** Returns the HTTP(S) URL that `text` leads to, which for an outbound redirect is its target. */
export function parseWebUrl(text: string): URL | undefined {
  const url = parseUrl(text);
  const isRedirect = url?.host === SHORT_LINK_HOST && url.pathname === '/redirect';
  const destination = isRedirect ? parseUrl(url.searchParams.get('u') ?? '') : url;
  return destination && /^https?:$/.test(destination.protocol) ? destination : undefined;
}

/** Returns no segments if the percent-encoding of `path` is malformed. */
function splitPath(path: string): string[] {
  try {
    return path.split('/').filter(Boolean).map(decodeURIComponent);
  } catch {
    return [];
  }
}

function parseActor(segment = ''): string | undefined {
  const identifier = cleanPastedText(segment).replace(/^@/, '');
  if (DID_PATTERN.test(identifier)) return identifier;
  const handle = identifier.toLowerCase();
  return HANDLE_PATTERN.test(handle) ? handle : undefined;
}

function parseRecordPath(
  type: RecordLink['type'],
  [actorSegment, recordKey = '', ...subpath]: string[],
): RecordLink | undefined {
  const actor = parseActor(actorSegment);
  const isKnownPage =
    subpath.length === 0 || (type === 'post' && POST_SUBPAGES.includes(subpath.join('/')));
  if (!actor || !RECORD_KEY_PATTERN.test(recordKey) || !isKnownPage) return undefined;
  return { type, actor, recordKey };
}

function parseProfilePath([actorSegment = '', page, ...subpath]: string[]):
  BlueskyLink | undefined {
  if (page === undefined) {
    const actor = parseActor(actorSegment);
    return actor ? { type: 'profile', actor } : undefined;
  }
  const recordType = RECORD_TYPES_BY_SEGMENT.get(page);
  return recordType && parseRecordPath(recordType, [actorSegment, ...subpath]);
}

function parsePath(path: string, query: URLSearchParams): BlueskyLink | undefined {
  const [section, ...segments] = splitPath(path);
  if (section === 'profile') return parseProfilePath(segments);
  if (section === 'starter-pack' || section === 'start') {
    return parseRecordPath('starterPack', segments);
  }
  if (segments.length > 1) return undefined;

  const [value = ''] = segments;
  switch (section) {
    case 'hashtag': {
      const tag = value.replace(/^#/, '');
      const author = parseActor(query.get('author') ?? '');
      return tag ? { type: 'hashtag', tag, author } : undefined;
    }
    case 'search':
      return value ? undefined : { type: 'search', query: query.get('q') ?? '' };
    case 'topic':
      return { type: 'search', query: query.get('value') ?? value };
    case 'chat':
      return INVITE_CODE_PATTERN.test(value) ? { type: 'invite', code: value } : undefined;
    case 'messages':
      return CONVO_ID_PATTERN.test(value) ? { type: 'conversation', convoId: value } : undefined;
    case 'intent':
      return value === 'compose' ? { type: 'compose', text: query.get('text') ?? '' } : undefined;
    case 'starter-pack-short':
      return SHORT_LINK_CODE_PATTERN.test(value) ? { type: 'shortLink', code: value } : undefined;
    default:
      return undefined;
  }
}

/**
 * Parses a link to `bsky.app` or `go.bsky.app`, or a `dogear://` link with the same path. Returns
 * undefined for any other text.
 */
export function parseLink(text: string): BlueskyLink | undefined {
  const appUrl = parseUrl(text);
  if (appUrl?.protocol === APP_PROTOCOL) {
    // In `dogear://profile/…`, the first path segment is in the position of the host.
    return parsePath(appUrl.host + appUrl.pathname, appUrl.searchParams);
  }

  const url = parseWebUrl(text);
  if (!url) return undefined;
  if (url.host === SHORT_LINK_HOST) {
    return parsePath(`/starter-pack-short${url.pathname}`, url.searchParams);
  }
  return WEB_HOSTS.includes(url.host) ? parsePath(url.pathname, url.searchParams) : undefined;
}
