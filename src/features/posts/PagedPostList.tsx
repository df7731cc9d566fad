import type { ReactNode } from 'react';

import type { Post } from '@/api/generated/types.gen';
import { PagedList } from '@/components/PagedList';
import type { PagedListProps } from '@/components/PagedList';

import { PlayingPostsContext, useVideoVisibility } from './embeds/videoVisibility';
import { PostListSkeleton } from './PostListSkeleton';
import { useDeletedPostUris } from './state/deletedPosts';

const ESTIMATED_ROW_HEIGHT_PT = 240;

type PagedPostListProps<Item> = Omit<PagedListProps<Item>, 'skeleton'> & {
  getPost: (item: Item) => Post | undefined;
  skeleton?: ReactNode;
};

/** The props of a list that supplies its own rows. */
export type PostListProps<Item> = Omit<
  PagedPostListProps<Item>,
  'getPost' | 'keyExtractor' | 'renderItem'
>;

/** A `PagedList` whose rows hold posts: it drops deleted posts and plays the visible video. */
export function PagedPostList<Item>({
  items,
  getPost,
  skeleton,
  ...listProps
}: PagedPostListProps<Item>): ReactNode {
  const deletedUris = useDeletedPostUris();
  const { playingPostUris, viewabilityProps } = useVideoVisibility(getPost);
  const remainingItems = items.filter((item) => {
    const post = getPost(item);
    return !post || !deletedUris.has(post.uri);
  });

  return (
    <PlayingPostsContext value={playingPostUris}>
      <PagedList
        items={remainingItems}
        skeleton={skeleton ?? <PostListSkeleton />}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PT}
        getItemType={(item) => getPost(item)?.embedType ?? 'placeholder'}
        {...viewabilityProps}
        {...listProps}
      />
    </PlayingPostsContext>
  );
}
