import { Link } from 'expo-router';

import { getLinkRoute } from './getLinkRoute';
import { APP_PROTOCOL, parseLink } from './parseLink';

const APP_URL_PREFIX_PATTERN = new RegExp(`^${APP_PROTOCOL}/+`);
/** The first path segments of the screens that every tab has, except for those of chats. */
const HOME_TAB_SEGMENTS = [
  'connections',
  'feed',
  'feeds',
  'hashtag',
  'link',
  'post-activity',
  'profile',
  'saved',
  'search',
  'settings',
  'suggested-feeds',
  'thread',
];

/**
 * Returns the route for a URL with which the system opens the app. The route of a screen that every
 * tab has names one tab. Any other URL is left to the router.
 */
export function getSystemLinkPath(url: string): string {
  const link = parseLink(url);
  const path = link
    ? Link.resolveHref(getLinkRoute(link))
    : url.replace(APP_URL_PREFIX_PATTERN, '/');
  const [, firstSegment = ''] = path.split(/[/?#]/);

  // expo-sharing opens the app at this path when another app shares something.
  if (firstSegment === 'expo-sharing') return '/share';
  if (firstSegment === 'messages') return `/(chats)${path}`;
  if (HOME_TAB_SEGMENTS.includes(firstSegment)) return `/(home)${path}`;
  return link ? path : url;
}
