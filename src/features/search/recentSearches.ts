import { z } from 'zod';

import { MAX_SEARCH_QUERY_LENGTH } from '@/api/search';
import { buildLenientListSchema } from '@/storage/buildLenientListSchema';
import { buildAccountKey } from '@/storage/deviceStorage';
import { memoizeByAccount } from '@/storage/instanceCache';
import { createPersistedStore } from '@/storage/persistedStore';

const MAX_RECENT_SEARCH_COUNT = 8;

const searchSchema = z.object({
  query: z.string(),
  segment: z.enum(['posts', 'users', 'hashtags']),
});

export type Search = z.infer<typeof searchSchema>;
export type SearchSegment = Search['segment'];

/** Newest first. */
export const getRecentSearchStore = memoizeByAccount((did) =>
  createPersistedStore({
    key: buildAccountKey(did, 'recentSearches'),
    schema: z.object({ searches: buildLenientListSchema(searchSchema) }),
    initialState: { searches: [] },
  }),
);

function omitQuery(searches: Search[], query: string): Search[] {
  return searches.filter((search) => search.query.toLowerCase() !== query.toLowerCase());
}

export function addRecentSearch(did: string, search: Search): void {
  if (search.query === '' || search.query.length > MAX_SEARCH_QUERY_LENGTH) return;
  getRecentSearchStore(did).setState(({ searches }) => ({
    searches: [search, ...omitQuery(searches, search.query)].slice(0, MAX_RECENT_SEARCH_COUNT),
  }));
}

export function removeRecentSearch(did: string, query: string): void {
  getRecentSearchStore(did).setState(({ searches }) => ({ searches: omitQuery(searches, query) }));
}
