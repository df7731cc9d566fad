import { isDidString } from '@atproto/lex';
import type { AtUriString } from '@atproto/lex';
import { AtUri } from '@atproto/syntax';
import { app } from '@bsky/sdk/lexicons';
import pMap from 'p-map';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';
import { splitIntoBatches } from '../../shared/split-into-batches.js';
import { loadModerationContext } from '../moderation/moderation-context.js';
import { getFeedKind, mapFeedSummary } from './saved-feed.mapper.js';
import type { FeedView } from './saved-feed.mapper.js';
import type { FeedSummary } from './saved-feed.validation.js';

/** Bounds the length of the query string. */
const GENERATOR_BATCH_SIZE = 20;
const REQUEST_CONCURRENCY = 4;

async function fetchGeneratorViews(
  { client }: AccountContext,
  feeds: AtUriString[],
): Promise<FeedView[]> {
  const response = await callLeniently(client, app.bsky.feed.getFeedGenerators, {
    params: { feeds },
  });
  return response.feeds;
}

/** Returns no view for a deleted list, which the network reports with status 400. */
async function fetchListViews({ client }: AccountContext, list: AtUriString): Promise<FeedView[]> {
  try {
    const response = await callLeniently(client, app.bsky.graph.getList, {
      params: { list, limit: 1 },
    });
    return [response.list];
  } catch (error) {
    if (isXrpcResponseError(error) && error.status === 400) return [];
    throw error;
  }
}

/** `feedUris` name their creators by DID. Deleted and moderated feeds are omitted. */
export async function fetchFeedSummaries(
  account: AccountContext,
  feedUris: AtUriString[],
): Promise<FeedSummary[]> {
  const moderation = await loadModerationContext(account);
  const generatorUris = feedUris.filter((uri) => getFeedKind(uri) === 'feed');
  const listUris = feedUris.filter((uri) => getFeedKind(uri) === 'list');
  const generatorBatches = splitIntoBatches(generatorUris, GENERATOR_BATCH_SIZE);
  const options = { concurrency: REQUEST_CONCURRENCY };
  const views = await Promise.all([
    pMap(generatorBatches, (batch) => fetchGeneratorViews(account, batch), options),
    pMap(listUris, (uri) => fetchListViews(account, uri), options),
  ]);
  return views.flat(2).flatMap((view) => mapFeedSummary(view, moderation) ?? []);
}

/** Replaces a handle in the authority of `feedUri` with its DID. */
export async function resolveFeedUri(
  account: AccountContext,
  feedUri: AtUriString,
): Promise<AtUriString> {
  const { hostname, collection, rkey } = new AtUri(feedUri);
  if (isDidString(hostname)) return feedUri;
  const did = await account.app.network.resolveHandle(hostname);
  if (!did) throw new HttpError(404, 'NOT_FOUND', 'No account has the handle in feedUri');
  return AtUri.make(did, collection, rkey).toString();
}

export async function readFeedSummary(
  account: AccountContext,
  feedUri: AtUriString,
): Promise<FeedSummary> {
  const [summary] = await fetchFeedSummaries(account, [await resolveFeedUri(account, feedUri)]);
  if (!summary) throw new HttpError(404, 'NOT_FOUND', 'feedUri names a deleted or hidden feed');
  return summary;
}
