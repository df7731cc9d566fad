import type { Href } from 'expo-router';

import { formatRecordUri, formatWebUrl } from './formatLink';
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

/** A link whose screen is unknown without a request, or is on the web, leads to `/link`. */
export function getLinkRoute(link: BlueskyLink): Href {
  switch (link.type) {
    case 'profile':
      return getProfileRoute(link.actor);
    case 'post':
      return getThreadRoute(formatRecordUri(link));
    case 'feed':
    case 'list':
      return getFeedRoute(formatRecordUri(link));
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
      return { pathname: '/link', params: { url: formatWebUrl(link) } };
  }
}
