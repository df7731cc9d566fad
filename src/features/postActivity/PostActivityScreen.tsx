import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flattenPages } from '@/api/paging';
import { getPostActorsQueryOptions, getQuotesQueryOptions } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import { ChipTabs } from '@/components/ChipTabs';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { ActivityList } from '@/features/posts/actions/postActivity';
import { ActorList } from '@/features/posts/people/ActorList';
import { PostList } from '@/features/posts/PostList';

const LIST_OPTIONS = [
  { value: 'likes', label: 'Likes' },
  { value: 'reposts', label: 'Reposts' },
  { value: 'quotes', label: 'Quotes' },
] as const;

const EMPTY_STATES = {
  likes: {
    icon: 'heart-outline',
    title: 'No likes yet',
    message: 'People who like this post will appear here.',
  },
  reposts: {
    icon: 'repeat',
    title: 'No reposts yet',
    message: 'People who repost this post will appear here.',
  },
  quotes: {
    icon: 'chatbox-ellipses-outline',
    title: 'No quotes yet',
    message: 'Posts that quote this one will appear here.',
  },
} as const;

function PostActors({ postUri, list }: { postUri: string; list: 'likes' | 'reposts' }): ReactNode {
  const query = useInfiniteQuery(getPostActorsQueryOptions(useAccountScope().api, postUri, list));
  return <ActorList query={query} emptyState={<EmptyState {...EMPTY_STATES[list]} />} />;
}

function PostQuotes({ postUri }: { postUri: string }): ReactNode {
  const query = useInfiniteQuery(getQuotesQueryOptions(useAccountScope().api, postUri));

  return (
    <PostList
      query={query}
      items={flattenPages(query.data?.pages, (post) => post.uri)}
      emptyState={<EmptyState {...EMPTY_STATES.quotes} />}
    />
  );
}

interface PostActivityScreenProps {
  postUri: string;
  initialList: ActivityList;
}

export function PostActivityScreen({ postUri, initialList }: PostActivityScreenProps): ReactNode {
  const [list, setList] = useState(initialList);

  return (
    <Screen header={<StackHeader title="Post activity" />}>
      <View className="border-b border-border pt-1.5">
        <ChipTabs label="Kind of activity" options={LIST_OPTIONS} value={list} onChange={setList} />
      </View>
      {list === 'quotes' ? (
        <PostQuotes postUri={postUri} />
      ) : (
        <PostActors key={list} postUri={postUri} list={list} />
      )}
    </Screen>
  );
}
