import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { getTrendingHashtagsQueryOptions } from '@/api/explore';
import type { TrendingHashtags } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { SuggestedFeedsSection } from './SuggestedFeedsSection';
import { TrendingSection } from './TrendingSection';
import { useSuggestedFeeds } from './useSuggestedFeeds';
import type { SuggestedFeeds } from './useSuggestedFeeds';

interface ExploreContentProps {
  trendingQuery: UseQueryResult<TrendingHashtags>;
  suggestedFeeds: SuggestedFeeds;
  onRetry: () => unknown;
}

function ExploreContent({
  trendingQuery,
  suggestedFeeds,
  onRetry,
}: ExploreContentProps): ReactNode {
  const isOnline = useIsOnline();
  const isTrendingEmpty = trendingQuery.data?.items.length === 0;
  const areFeedsEmpty = suggestedFeeds.query.isSuccess && suggestedFeeds.feeds.length === 0;
  const areBothUnavailable = [trendingQuery, suggestedFeeds.query].every(
    ({ data, isError }) => !data && (isError || !isOnline),
  );

  if (areBothUnavailable) {
    return (
      <QueryFallback query={{ error: trendingQuery.error, refetch: onRetry }} skeleton={null} />
    );
  }
  if (isTrendingEmpty && areFeedsEmpty) {
    return (
      <EmptyState
        icon="telescope-outline"
        title="Find something new"
        message="Search for a subject, a person or a hashtag, or paste a Bluesky link."
      />
    );
  }
  return (
    <>
      {!isTrendingEmpty && <TrendingSection query={trendingQuery} />}
      {!areFeedsEmpty && (
        <SuggestedFeedsSection {...suggestedFeeds} layout={isTrendingEmpty ? 'rows' : 'cards'} />
      )}
    </>
  );
}

/** Trending hashtags and suggested feeds, below `header`. Each loads and fails on its own. */
export function ExploreSections({ header }: { header: ReactNode }): ReactNode {
  const { api } = useAccountScope();
  const trendingQuery = useQuery(getTrendingHashtagsQueryOptions(api));
  const suggestedFeeds = useSuggestedFeeds();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  async function refetchSections(): Promise<{ error: Error | null }> {
    const results = await Promise.all([trendingQuery.refetch(), suggestedFeeds.query.refetch()]);
    return { error: results[0].error ?? results[1].error };
  }
  const refreshProps = usePullToRefresh(refetchSections);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow pb-4"
    >
      {header}
      <ExploreContent
        trendingQuery={trendingQuery}
        suggestedFeeds={suggestedFeeds}
        onRetry={refetchSections}
      />
    </ScrollView>
  );
}
