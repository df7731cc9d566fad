import type { ReactNode } from 'react';

import type { Post } from '@/api/generated/types.gen';

import { PagedPostList } from './PagedPostList';
import type { PostListProps } from './PagedPostList';
import { PostRow } from './PostRow';

export function PostList(props: PostListProps<Post>): ReactNode {
  return (
    <PagedPostList
      getPost={(post) => post}
      keyExtractor={(post: Post) => post.uri}
      renderItem={(post) => <PostRow post={post} />}
      {...props}
    />
  );
}
