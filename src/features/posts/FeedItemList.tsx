import type { ReactNode } from 'react';

import type { FeedItem } from '@/api/generated/types.gen';

import { FeedItemRow } from './FeedItemRow';
import { PagedPostList } from './PagedPostList';
import type { PostListProps } from './PagedPostList';

export function FeedItemList(props: PostListProps<FeedItem>): ReactNode {
  return (
    <PagedPostList
      getPost={(item) => item.post}
      keyExtractor={(item: FeedItem) => item.itemKey}
      renderItem={(item) => <FeedItemRow item={item} />}
      {...props}
    />
  );
}
