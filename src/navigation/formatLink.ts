import { BLUESKY_WEB_URL } from '@/config/urls';

import { APP_PROTOCOL } from './parseLink';
import type { BlueskyLink, RecordLink } from './parseLink';

const RECORD_TYPES: RecordLink['type'][] = ['post', 'feed', 'list', 'starterPack'];
const COLLECTIONS: Record<RecordLink['type'], string> = {
  post: 'app.bsky.feed.post',
  feed: 'app.bsky.feed.generator',
  list: 'app.bsky.graph.list',
  starterPack: 'app.bsky.graph.starterpack',
};

function joinPath(...segments: string[]): string {
  // A colon is valid in a path, and a DID is easier to read with it.
  return `/${segments.map(encodeURIComponent).join('/').replaceAll('%3A', ':')}`;
}

function formatQuery(name: string, value: string | undefined): string {
  return value ? `?${name}=${encodeURIComponent(value)}` : '';
}

/** Returns the path and query of `link`, which are the same on `bsky.app` and in the app. */
function formatLinkPath(link: BlueskyLink): string {
  switch (link.type) {
    case 'profile':
      return joinPath('profile', link.actor);
    case 'post':
    case 'feed':
      return joinPath('profile', link.actor, link.type, link.recordKey);
    case 'list':
      return joinPath('profile', link.actor, 'lists', link.recordKey);
    case 'starterPack':
      return joinPath('starter-pack', link.actor, link.recordKey);
    case 'hashtag':
      return joinPath('hashtag', link.tag) + formatQuery('author', link.author);
    case 'search':
      return joinPath('search') + formatQuery('q', link.query);
    case 'invite':
      return joinPath('chat', link.code);
    case 'conversation':
      return joinPath('messages', link.convoId);
    case 'compose':
      return joinPath('intent', 'compose') + formatQuery('text', link.text);
    case 'shortLink':
      return joinPath('starter-pack-short', link.code);
  }
}

export function formatWebUrl(link: BlueskyLink): string {
  return `${BLUESKY_WEB_URL}${formatLinkPath(link)}`;
}

export function formatAppUrl(link: BlueskyLink): string {
  return `${APP_PROTOCOL}/${formatLinkPath(link)}`;
}

export function formatRecordUri({ type, actor, recordKey }: RecordLink): string {
  return `at://${actor}/${COLLECTIONS[type]}/${recordKey}`;
}

export function findRecordType(collection: string): RecordLink['type'] | undefined {
  return RECORD_TYPES.find((type) => COLLECTIONS[type] === collection);
}
