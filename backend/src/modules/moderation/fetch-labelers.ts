import type { DidString } from '@atproto/lex';
import { app as lexicons } from '@bsky/sdk/lexicons';
import { LRUCache } from 'lru-cache';

import { callLeniently } from '../../network/lenient-call.js';
import type { AppContext } from '../../shared/context.js';
import { memoizeByApp } from '../../shared/memoize-by-app.js';

const { defs, getServices } = lexicons.bsky.labeler;

const MAX_CACHED_LABELER_COUNT = 500;
const CACHE_TTL_MS = 10 * 60_000;

export type LabelerView = lexicons.bsky.labeler.defs.LabelerViewDetailed;

/** Anonymous, because all accounts share the result, so it must not pass through one's own PDS. */
async function fetchLabeler(app: AppContext, did: DidString): Promise<LabelerView | undefined> {
  const params = { dids: [did], detailed: true };
  const { views } = await callLeniently(app.network.publicClient, getServices, { params });
  return views.find((view) => defs.labelerViewDetailed.isTypeOf(view));
}

const getLabelerCache = memoizeByApp(
  (app) =>
    new LRUCache<DidString, LabelerView>({
      max: MAX_CACHED_LABELER_COUNT,
      ttl: CACHE_TTL_MS,
      allowStaleOnFetchRejection: true,
      ignoreFetchAbort: true,
      fetchMethod: (did) => fetchLabeler(app, did),
    }),
);

/** Labelers that no longer exist are omitted. */
export async function fetchLabelers(app: AppContext, dids: DidString[]): Promise<LabelerView[]> {
  const views = await Promise.all(dids.map((did) => getLabelerCache(app).fetch(did)));
  return views.filter((view) => view !== undefined);
}
