import type { InfiniteData } from '@tanstack/react-query';

import type { NotificationPage } from '@/api/generated/types.gen';

export type NotificationPages = InfiniteData<NotificationPage>;

/**
 * Adds the new notifications of `newestPage` above the loaded ones, which keep their unread marks.
 * If the two do not overlap there may be a gap between them, so `newestPage` replaces the list.
 */
export function mergeNewestPage(
  data: NotificationPages | undefined,
  newestPage: NotificationPage,
): NotificationPages {
  const [firstPage, ...olderPages] = data?.pages ?? [];
  const loadedUris = new Set(firstPage?.items.map(({ uri }) => uri));
  const newItems = newestPage.items.filter(({ uri }) => !loadedUris.has(uri));
  if (!data || !firstPage || newItems.length === newestPage.items.length) {
    return { pages: [newestPage], pageParams: [undefined] };
  }

  const newSubjectUris = new Set(newItems.map(({ subjectUri }) => subjectUri));
  const mergedPage = {
    items: [...newItems, ...firstPage.items],
    posts: [...firstPage.posts, ...newestPage.posts.filter(({ uri }) => newSubjectUris.has(uri))],
    cursor: firstPage.cursor,
    seenAt: newestPage.seenAt,
  };
  return { ...data, pages: [mergedPage, ...olderPages] };
}
