import type { Href } from 'expo-router';

import type { ReportSubject } from '@/api/generated/types.gen';

export function getThreadRoute(postUri: string): Href {
  return { pathname: '/thread', params: { uri: postUri } };
}

/** `actor` is a DID or a handle. */
export function getProfileRoute(actor: string): Href {
  return { pathname: '/profile/[actor]', params: { actor } };
}

/** `feedUri` names a feed generator or a list. */
export function getFeedRoute(feedUri: string): Href {
  return { pathname: '/feed', params: { uri: feedUri } };
}

/** `tag` has no leading `#`. */
export function getHashtagRoute(tag: string, author?: string): Href {
  return { pathname: '/hashtag', params: { tag, author } };
}

export function getSearchRoute(query: string): Href {
  return { pathname: '/search', params: { q: query } };
}

export function getComposerRoute(
  params: { replyToUri?: string; quoteUri?: string; text?: string } = {},
): Href {
  return { pathname: '/compose', params };
}

export function getConversationRoute(convoId: string): Href {
  return { pathname: '/messages/[convoId]', params: { convoId } };
}

/** Opens the direct chat with `did`, starting it if there is none. */
export function getDirectChatRoute(did: string): Href {
  return { pathname: '/messages/direct', params: { did } };
}

export function getSendPostRoute(postUri: string): Href {
  return { pathname: '/send-post', params: { uri: postUri } };
}

export function getInviteRoute(code: string): Href {
  return { pathname: '/invite/[code]', params: { code } };
}

export function getArchiveThreadRoute(postUri: string): Href {
  return { pathname: '/archive-thread', params: { uri: postUri } };
}

export function getReportRoute(params: ReportSubject): Href {
  return { pathname: '/report', params };
}
