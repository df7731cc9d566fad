import type { UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type {
  ActorPage,
  HashtagSuggestions,
  PostPage,
  SearchPostsData,
} from './generated/types.gen';
import { zActorPage, zHashtagSuggestions, zPostPage } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

export const MAX_SEARCH_QUERY_LENGTH = 500;

type PostSearch = Omit<SearchPostsData['query'], 'cursor'>;

export function getPostSearchQueryOptions(
  api: ApiClient,
  search: PostSearch,
): PagedQueryOptions<PostPage> {
  return buildPagedQueryOptions(api, ['search', 'posts', search], {
    path: '/search/posts',
    query: search,
    schema: zPostPage,
  });
}

export function getActorSearchQueryOptions(
  api: ApiClient,
  q: string,
): PagedQueryOptions<ActorPage> {
  return buildPagedQueryOptions(api, ['search', 'actors', q], {
    path: '/search/actors',
    query: { q },
    schema: zActorPage,
  });
}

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
