import { queryOptions } from '@tanstack/react-query';
import type { UnusedSkipTokenOptions } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type {
  ContentFilterChange,
  ContentFilters,
  MutedWord,
  MutedWordList,
  Report,
} from './generated/types.gen';
import { zContentFilters, zMutedWordList } from './generated/zod.gen';

export const MUTED_WORDS_QUERY_KEY = ['mutedWords'];
export const CONTENT_FILTERS_QUERY_KEY = ['contentFilters'];

const MUTED_WORDS_REQUEST = { path: '/muted-words', schema: zMutedWordList };
const CONTENT_FILTERS_PATH = '/content-filters';

export function getMutedWordsQueryOptions(api: ApiClient): UnusedSkipTokenOptions<MutedWordList> {
  return queryOptions<MutedWordList>({
    queryKey: MUTED_WORDS_QUERY_KEY,
    queryFn: ({ signal }) => api.request({ ...MUTED_WORDS_REQUEST, signal }),
  });
}

export function addMutedWord(api: ApiClient, word: MutedWord): Promise<MutedWordList> {
  return api.request({ ...MUTED_WORDS_REQUEST, method: 'POST', body: word });
}

export function removeMutedWord(api: ApiClient, { value }: MutedWord): Promise<MutedWordList> {
  return api.request({ ...MUTED_WORDS_REQUEST, method: 'DELETE', query: { value } });
}

export function getContentFiltersQueryOptions(
  api: ApiClient,
): UnusedSkipTokenOptions<ContentFilters> {
  return queryOptions<ContentFilters>({
    queryKey: CONTENT_FILTERS_QUERY_KEY,
    queryFn: ({ signal }) =>
      api.request({ path: CONTENT_FILTERS_PATH, schema: zContentFilters, signal }),
  });
}

export function changeContentFilter(api: ApiClient, body: ContentFilterChange): Promise<void> {
  return api.request({ method: 'PATCH', path: CONTENT_FILTERS_PATH, body, schema: z.void() });
}

export function createReport(api: ApiClient, body: Report): Promise<void> {
  return api.request({ method: 'POST', path: '/reports', body, schema: z.void() });
}
