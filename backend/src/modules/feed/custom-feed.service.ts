import { asAtUriString, XrpcResponseError } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import {
  LENIENT_RESPONSE,
  readNonEmptyPage,
  selectValidItems,
} from '../../network/lenient-page.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { isMutedRepost } from './feed-filter.js';
import { mapFeedItem } from './feed.mapper.js';
import type { FeedPage } from './feed.validation.js';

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
): Promise<{ feed: unknown[]; cursor?: string }> {
  const uri = asAtUriString(feedUri);
  const paging = { cursor, limit: PAGE_SIZE };
  const headers = acceptLanguage ? { 'Accept-Language': acceptLanguage } : undefined;
  const options = { ...LENIENT_RESPONSE, headers };

  try {
    return uri.includes(`/${app.bsky.graph.list.$type}/`)
      ? await client.call(app.bsky.feed.getListFeed, { list: uri, ...paging }, options)
      : await client.call(app.bsky.feed.getFeed, { feed: uri, ...paging }, options);
  } catch (error) {
    if (!(error instanceof XrpcResponseError)) throw error;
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
    const items = selectValidItems(app.bsky.feed.defs.feedViewPost, networkPage.feed)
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
