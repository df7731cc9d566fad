import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { ActorPage, HashtagSuggestions } from './generated/types.gen';
import { zActorPage, zHashtagSuggestions } from './generated/zod.gen';

/** `prefix` is the start of a handle or name, with or without `@`. An empty one has no matches. */
export function getActorSuggestionsQueryOptions(
  api: ApiClient,
  prefix: string,
): UseQueryOptions<ActorPage> {
  return {
    queryKey: ['search', 'actorSuggestions', prefix],
    queryFn: ({ signal }) =>
      api.request({
        path: '/suggestions/actors',
        query: { q: prefix },
        schema: zActorPage,
        signal,
      }),
  };
}

/** `text` is a tag or words, with or without `#`. An empty one lists the trending tags. */
export function getHashtagSuggestionsQueryOptions(
  api: ApiClient,
  text: string,
): UseQueryOptions<HashtagSuggestions> {
  return {
    queryKey: ['search', 'hashtagSuggestions', text],
    queryFn: ({ signal }) =>
      api.request({
        path: '/suggestions/hashtags',
        query: { q: text },
        schema: zHashtagSuggestions,
        signal,
      }),
  };
}
