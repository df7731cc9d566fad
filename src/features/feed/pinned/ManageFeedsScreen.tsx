import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ActorListSkeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { useSavedFeeds } from '@/features/posts/savedFeeds/useSavedFeeds';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { PinnedFeedsSection } from './PinnedFeedsSection';
import { UnpinnedFeedsSection } from './UnpinnedFeedsSection';

export function ManageFeedsScreen(): ReactNode {
  const query = useSavedFeeds();
  const refreshProps = usePullToRefresh(query.refetch);
  const feeds = query.data;

  return (
    <Screen header={<StackHeader title="Feeds" />}>
      {feeds ? (
        <ScrollView refreshControl={<RefreshControl {...refreshProps} />}>
          <PinnedFeedsSection feeds={feeds.filter((feed) => feed.isPinned)} />
          <UnpinnedFeedsSection feeds={feeds.filter((feed) => !feed.isPinned)} />
          <Button
            icon="search"
            label="Find more feeds"
            onPress={() => router.push('/suggested-feeds')}
            className="mx-4 my-8 self-center"
          />
        </ScrollView>
      ) : (
        <QueryFallback query={query} skeleton={<ActorListSkeleton />} />
      )}
    </Screen>
  );
}
