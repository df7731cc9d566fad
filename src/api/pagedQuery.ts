import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { cursorPagingOptions } from './paging';
import type { ApiRequest } from './transport';

export type PagedQueryOptions<Page> = UseInfiniteQueryOptions<
  Page,
  Error,
  InfiniteData<Page>,
  QueryKey,
  string | undefined
>;

/** Builds the infinite query over an endpoint that takes `cursor` and answers `{items, cursor}`. */
export function buildPagedQueryOptions<Page extends { cursor?: string }>(
  api: ApiClient,
  queryKey: QueryKey,
  request: ApiRequest<Page>,
): PagedQueryOptions<Page> {
  return {
    ...cursorPagingOptions,
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.request({ ...request, query: { ...request.query, cursor }, signal }),
  };
}
