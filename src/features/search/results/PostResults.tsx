import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flattenPages } from '@/api/paging';
import { getPostSearchQueryOptions } from '@/api/search';
import { useAccountScope } from '@/auth/AccountScope';
import { ChipTabs } from '@/components/ChipTabs';
import { EmptyState } from '@/components/EmptyState';
import { PostList } from '@/features/posts/PostList';

const SORT_OPTIONS = [
  { value: 'top', label: 'Top' },
  { value: 'latest', label: 'Latest' },
] as const;

export function PostResults({ query, author }: { query: string; author?: string }): ReactNode {
  const { api } = useAccountScope();
  const [sort, setSort] = useState<'top' | 'latest'>('top');
  const postsQuery = useInfiniteQuery(getPostSearchQueryOptions(api, { q: query, sort, author }));

  return (
    <>
      <View className="border-b border-border pt-1.5">
        <ChipTabs label="Sort posts" options={SORT_OPTIONS} value={sort} onChange={setSort} />
      </View>
      <PostList
        key={[sort, author, query].join()}
        query={postsQuery}
        items={flattenPages(postsQuery.data?.pages, (post) => post.uri)}
        keyboardDismissMode="on-drag"
        emptyState={
          <EmptyState
            icon="search-outline"
            title="No posts found"
            message="Check the spelling, or try something broader."
          />
        }
      />
    </>
  );
}
