import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';

import { SuggestedFeedRow } from './explore/SuggestedFeed';
import { useSuggestedFeeds } from './explore/useSuggestedFeeds';

export function SuggestedFeedsScreen(): ReactNode {
  const { query, feeds } = useSuggestedFeeds();

  return (
    <Screen header={<StackHeader title="Suggested feeds" />}>
      <PagedList
        query={query}
        items={feeds}
        keyExtractor={(feed) => feed.uri}
        renderItem={(feed) => <SuggestedFeedRow feed={feed} />}
        skeleton={<ActorListSkeleton />}
        emptyState={
          <EmptyState
            icon="albums-outline"
            title="No suggestions right now"
            message="You can pin any feed that you come across in a post."
          />
        }
      />
    </Screen>
  );
}
