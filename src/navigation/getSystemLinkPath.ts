import { Link } from 'expo-router';

import { getLinkRoute } from './getLinkRoute';
import { APP_PROTOCOL, parseLink } from './parseLink';

const APP_URL_PREFIX_PATTERN = new RegExp(`^${APP_PROTOCOL}/+`);
/** expo-sharing opens the app at this path when another app shares something. */
const INCOMING_SHARE_PATTERN = /^\/expo-sharing\b/;
const HOME_TAB_PATTERN = /^\/(thread|profile|feed|hashtag|search|link)\b/;
const CHATS_TAB_PATTERN = /^\/messages\//;

/**
 * Returns the route for a URL with which the system opens the app. Every tab has the same screens,
 * so the route names a tab. Any other URL is left to the router.
 */
export function getSystemLinkPath(url: string): string {
  const link = parseLink(url);
  const path = link
    ? Link.resolveHref(getLinkRoute(link))
    : url.replace(APP_URL_PREFIX_PATTERN, '/');

  if (INCOMING_SHARE_PATTERN.test(path)) return '/share';
  if (HOME_TAB_PATTERN.test(path)) return `/(home)${path}`;
  if (CHATS_TAB_PATTERN.test(path)) return `/(chats)${path}`;
  return link ? path : url;
}
