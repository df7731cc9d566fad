import { isDidString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import { readNonEmptyPage } from '../../network/paging.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../../shared/errors/xrpc-error.js';
import { normalizeIdentifier } from '../../shared/typed-input.js';
import { mapActorSummaries } from '../actor/actor.mapper.js';
import type { ActorPage } from '../actor/actor.validation.js';
import { fetchProfileViews } from '../actor/fetch-profile-views.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import type { PostPage } from '../post/post.validation.js';
import { readPostPage } from '../post/read-post-page.js';
import { stripBidiControls } from '../rich-text/bidi-controls.js';
import type { ActorSearchQuery, PostSearchQuery } from './search.validation.js';

const PAGE_SIZE = 30;
const TYPEAHEAD_SIZE = 8;

/**
 * Keeps the zero-width joiners that emoji and Persian words need. A phone's keyboard types curly
 * quotes, and the network recognizes a phrase only in straight ones.
 */
export function normalizePostQuery(query: string): string {
  return stripBidiControls(query)
    .replaceAll('\u200B', '')
    .replaceAll(/[“”„]/g, '"')
    .replaceAll('＃', '#')
    .replaceAll(/\s+/g, ' ')
    .trim();
}

function throwSearchError(error: unknown): never {
  if (!hasXrpcErrorName(error, 'BadQueryString')) throw error;
  throw new HttpError(400, 'INVALID_SEARCH_QUERY', 'The network cannot parse q');
}

export async function searchPosts(
  account: AccountContext,
  query: PostSearchQuery,
): Promise<PostPage> {
  const q = normalizePostQuery(query.q);
  if (!q) return { items: [] };

  return readPostPage(account, query.cursor, (cursor) =>
    callLeniently(account.client, app.bsky.feed.searchPosts, {
      params: { ...query, q, cursor, limit: PAGE_SIZE },
    }),
  ).catch(throwSearchError);
}

export async function searchActors(
  account: AccountContext,
  query: ActorSearchQuery,
): Promise<ActorPage> {
  const q = normalizeIdentifier(query.q);
  if (!q) return { items: [] };

  const moderation = await loadModerationContext(account);
  // The network's search matches handles and names only.
  if (isDidString(q)) {
    return { items: mapActorSummaries(await fetchProfileViews(account, [q]), moderation) };
  }
  return readNonEmptyPage(query.cursor, async (cursor) => {
    const page = await callLeniently(account.client, app.bsky.actor.searchActors, {
      params: { q, cursor, limit: PAGE_SIZE },
    }).catch(throwSearchError);
    const items = mapActorSummaries(page.actors, moderation);
    return { items, cursor: page.cursor };
  });
}

export async function suggestActors(account: AccountContext, prefix: string): Promise<ActorPage> {
  const q = normalizeIdentifier(prefix);
  if (!q) return { items: [] };

  const moderation = await loadModerationContext(account);
  const { actors } = await callLeniently(account.client, app.bsky.actor.searchActorsTypeahead, {
    params: { q, limit: TYPEAHEAD_SIZE },
  });
  return { items: mapActorSummaries(actors, moderation) };
}
