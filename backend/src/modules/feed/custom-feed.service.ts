import { asAtUriString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import { readNonEmptyPage } from '../../network/paging.js';
import { isInCollection } from '../../shared/at-uri.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { isMutedRepost } from './feed-filter.js';
import { mapFeedItem } from './feed.mapper.js';
import type { FeedItemView } from './feed.mapper.js';
import type { FeedPage } from './feed.validation.js';

const { getFeed, getListFeed } = app.bsky.feed;

const PAGE_SIZE = 50;

interface CustomFeedRequest {
  /** The URI of a feed generator or a list. */
  feedUri: string;
  cursor: string | undefined;
  acceptLanguage: string | undefined;
}

async function fetchNetworkPage(
  { client }: AccountContext,
  { feedUri, cursor, acceptLanguage }: CustomFeedRequest,
): Promise<{ feed: FeedItemView[]; cursor?: string }> {
  const uri = asAtUriString(feedUri);
  const paging = { cursor, limit: PAGE_SIZE };
  const headers = acceptLanguage ? { 'Accept-Language': acceptLanguage } : undefined;

  try {
    return isInCollection(uri, app.bsky.graph.list.$type)
      ? await callLeniently(client, getListFeed, { params: { list: uri, ...paging }, headers })
      : await callLeniently(client, getFeed, { params: { feed: uri, ...paging }, headers });
  } catch (error) {
    if (!isXrpcResponseError(error)) throw error;
    // A generator's status passes through the network, so a 401 or 429 is not about the session.
    throw new HttpError(502, 'FEED_UNAVAILABLE', `The feed answered with status ${error.status}`);
  }
}

/** Custom feeds have no stable order, so they and lists page downward only. */
export async function readCustomFeedPage(
  account: AccountContext,
  request: CustomFeedRequest,
): Promise<FeedPage> {
  const moderation = await loadModerationContext(account);
  const page = await readNonEmptyPage(request.cursor, async (cursor) => {
    const networkPage = await fetchNetworkPage(account, { ...request, cursor });
    const items = networkPage.feed
      .filter((view) => !isMutedRepost(view))
      .flatMap((view) => mapFeedItem(view, moderation) ?? []);
    return { items, cursor: networkPage.cursor };
  });

  return {
    items: page.items,
    olderCursor: page.cursor ?? null,
    newerCursor: null,
    newerItemCount: 0,
    isTop: request.cursor === undefined,
  };
}
