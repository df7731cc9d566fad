import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { HashtagSuggestion } from '@/api/generated/types.gen';
import { getHashtagSuggestionsQueryOptions } from '@/api/search';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { MenuRow } from '@/components/MenuRow';
import { QueryFallback } from '@/components/QueryFallback';
import { ActorListSkeleton } from '@/components/Skeleton';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { getHashtagRoute } from '@/navigation/routes';

import { formatHashtag } from '../formatHashtag';

function HashtagRow({ tag, topicName }: HashtagSuggestion): ReactNode {
  return (
    <MenuRow
      icon={topicName ? 'trending-up' : 'pricetag-outline'}
      label={formatHashtag(tag)}
      description={topicName && `Trending · ${topicName}`}
      onPress={() => router.push(getHashtagRoute(tag))}
    />
  );
}

export function HashtagResults({ query }: { query: string }): ReactNode {
  const { api } = useAccountScope();
  const hashtagsQuery = useQuery(getHashtagSuggestionsQueryOptions(api, query));
  const refreshProps = usePullToRefresh(hashtagsQuery.refetch);

  return (
    <List
      items={hashtagsQuery.data?.items ?? []}
      keyExtractor={({ tag }) => tag}
      renderItem={(suggestion) => <HashtagRow {...suggestion} />}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        hashtagsQuery.data ? (
          <EmptyState
            icon="pricetag-outline"
            title="No hashtags found"
            message="A hashtag is one word that has at least one letter."
          />
        ) : (
          <QueryFallback query={hashtagsQuery} skeleton={<ActorListSkeleton />} />
        )
      }
      {...refreshProps}
    />
  );
}
