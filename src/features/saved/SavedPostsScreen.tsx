import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getBookmarksQueryOptions } from '@/api/bookmarks';
import type { Bookmark } from '@/api/generated/types.gen';
import { flattenPages } from '@/api/paging';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { PagedPostList } from '@/features/posts/PagedPostList';
import { PostRow } from '@/features/posts/PostRow';
import { useEngagementLookup } from '@/features/posts/state/toggles';

import { UnavailableBookmarkRow } from './UnavailableBookmarkRow';

function getBookmarkKey(bookmark: Bookmark): string {
  return bookmark.postUri;
}

function renderBookmark(bookmark: Bookmark): ReactNode {
  if (bookmark.post) return <PostRow post={bookmark.post} />;
  return <UnavailableBookmarkRow key={bookmark.postUri} bookmark={bookmark} />;
}

function openHome(): void {
  router.dismissAll();
  router.navigate('/');
}

export function SavedPostsScreen(): ReactNode {
  const query = useInfiniteQuery(getBookmarksQueryOptions(useAccountScope().api));
  const getEngagement = useEngagementLookup();
  const bookmarks = flattenPages(query.data?.pages, getBookmarkKey).filter(
    ({ post }) => !post || getEngagement(post).isSaved,
  );

  return (
    <Screen header={<StackHeader title="Saved posts" />} edges={['top', 'bottom']}>
      <PagedPostList
        query={query}
        items={bookmarks}
        getPost={(bookmark) => bookmark.post}
        keyExtractor={getBookmarkKey}
        renderItem={renderBookmark}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Save posts to find them here."
            action={{ label: 'Go to Home', onPress: openHome }}
          />
        }
      />
    </Screen>
  );
}
