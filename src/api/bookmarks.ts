import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { ApiClient } from './client';
import type { Bookmark, BookmarkPage, Post } from './generated/types.gen';
import { zBookmarkPage } from './generated/zod.gen';
import { buildPagedQueryOptions } from './paging';
import type { PagedQueryOptions } from './paging';

const QUERY_KEY = ['savedPosts'];

function getBookmarkPath(postUri: string): string {
  return `/bookmarks/${encodeURIComponent(postUri)}`;
}

export function getBookmarksQueryOptions(api: ApiClient): PagedQueryOptions<BookmarkPage> {
  return buildPagedQueryOptions(api, QUERY_KEY, { path: '/bookmarks', schema: zBookmarkPage });
}

export function createBookmark(api: ApiClient, { uri, cid }: Post): Promise<void> {
  return api.request({
    method: 'PUT',
    path: getBookmarkPath(uri),
    body: { cid },
    schema: z.void(),
  });
}

export function deleteBookmark(api: ApiClient, postUri: string): Promise<void> {
  return api.request({ method: 'DELETE', path: getBookmarkPath(postUri), schema: z.void() });
}

function updateCachedPages(
  queryClient: QueryClient,
  updateItems: (items: Bookmark[], pageIndex: number) => Bookmark[],
): void {
  queryClient.setQueryData<InfiniteData<BookmarkPage>>(
    QUERY_KEY,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

/** Puts `post` first in the loaded list, because the network lists a new bookmark after a delay. */
export function addCachedBookmark(queryClient: QueryClient, post: Post): void {
  const bookmark = { postUri: post.uri, post, isDeleted: false };
  updateCachedPages(queryClient, (items, pageIndex) =>
    pageIndex === 0 ? [bookmark, ...items] : items,
  );
}

export function removeCachedBookmark(queryClient: QueryClient, postUri: string): void {
  updateCachedPages(queryClient, (items) => items.filter((item) => item.postUri !== postUri));
}
