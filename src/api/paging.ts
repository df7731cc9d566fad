import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import type { ApiRequest } from './transport';

interface CursorPage {
  cursor?: string;
}

interface CursorPagingOptions {
  initialPageParam: string | undefined;
  getNextPageParam(
    lastPage: CursorPage,
    pages: unknown,
    lastCursor: unknown,
    requestedCursors: (string | undefined)[],
  ): string | undefined;
}

/** Spread into `infiniteQueryOptions` for an endpoint that answers `{items, cursor}`. */
export const cursorPagingOptions: CursorPagingOptions = {
  initialPageParam: undefined,
  getNextPageParam: ({ cursor }, _pages, _lastCursor, requestedCursors) =>
    requestedCursors.includes(cursor) ? undefined : cursor,
};

/** Joins the items of all pages, keeping the first item with each key. */
export function flattenPages<Item>(
  pages: { items: Item[] }[] | undefined,
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of pages?.flatMap((page) => page.items) ?? []) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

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
