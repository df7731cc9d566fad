import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { FeedSummary } from '@/api/generated/types.gen';
import { SkeletonList } from '@/components/Skeleton';

import { SectionFallback } from './SectionFallback';
import { SectionHeader } from './SectionHeader';
import { SuggestedFeedCard, SuggestedFeedCardSkeleton, SuggestedFeedRow } from './SuggestedFeed';
import type { SuggestedFeeds } from './useSuggestedFeeds';

const MAX_FEED_COUNT = 10;
const SEE_ALL_ACTION = { label: 'See all', onPress: (): void => router.push('/suggested-feeds') };

interface SuggestedFeedListProps {
  feeds: FeedSummary[];
  layout: 'cards' | 'rows';
}

function SuggestedFeedList({ feeds, layout }: SuggestedFeedListProps): ReactNode {
  if (layout === 'rows') {
    return feeds.map((feed) => <SuggestedFeedRow key={feed.uri} feed={feed} />);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
    >
      <View className="flex-row gap-3 px-4 py-1">
        {feeds.map((feed) => (
          <SuggestedFeedCard key={feed.uri} feed={feed} />
        ))}
      </View>
    </ScrollView>
  );
}

function FeedsSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={1}>
      <View className="flex-row gap-3 px-4 py-1">
        <SuggestedFeedCardSkeleton />
        <SuggestedFeedCardSkeleton />
        <SuggestedFeedCardSkeleton />
      </View>
    </SkeletonList>
  );
}

export function SuggestedFeedsSection({
  query,
  feeds,
  layout,
}: SuggestedFeeds & SuggestedFeedListProps): ReactNode {
  const hasFeeds = feeds.length > 0;

  return (
    <View>
      <SectionHeader title="Suggested feeds" action={hasFeeds ? SEE_ALL_ACTION : undefined} />
      {hasFeeds ? (
        <SuggestedFeedList feeds={feeds.slice(0, MAX_FEED_COUNT)} layout={layout} />
      ) : (
        <SectionFallback query={query} skeleton={<FeedsSkeleton />} />
      )}
    </View>
  );
}
