import type { Href } from 'expo-router';

import { isDid } from '@/utils/isDid';

import { formatLinkPath, formatRecordUri } from './formatLink';
import type { BlueskyLink } from './parseLink';
import {
  getComposerRoute,
  getConversationRoute,
  getFeedRoute,
  getHashtagRoute,
  getInviteRoute,
  getProfileRoute,
  getSearchRoute,
  getThreadRoute,
} from './routes';

/**
 * A link whose screen is not known without a request keeps its web path. The catch-all route
 * receives that path and resolves the link.
 */
export function getLinkRoute(link: BlueskyLink): Href {
  switch (link.type) {
    case 'profile':
      return getProfileRoute(link.actor);
    case 'post':
      return isDid(link.actor) ? getThreadRoute(formatRecordUri(link)) : formatLinkPath(link);
    case 'feed':
    case 'list':
      return isDid(link.actor) ? getFeedRoute(formatRecordUri(link)) : formatLinkPath(link);
    case 'hashtag':
      return getHashtagRoute(link.tag, link.author);
    case 'search':
      return getSearchRoute(link.query);
    case 'invite':
      return getInviteRoute(link.code);
    case 'conversation':
      return getConversationRoute(link.convoId);
    case 'compose':
      return getComposerRoute({ text: link.text });
    case 'starterPack':
    case 'shortLink':
      return formatLinkPath(link);
  }
}
