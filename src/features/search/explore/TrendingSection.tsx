import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TrendingHashtag, TrendingHashtags } from '@/api/generated/types.gen';
import { AvatarStack } from '@/components/AvatarStack';
import { Pressable } from '@/components/Pressable';
import { SkeletonList, SkeletonShape } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { getHashtagRoute } from '@/navigation/routes';

import { formatHashtag } from '../formatHashtag';
import { SectionFallback } from './SectionFallback';
import { SectionHeader } from './SectionHeader';

const COLLAPSED_ROW_COUNT = 5;

function TrendingRow({ hashtag, rank }: { hashtag: TrendingHashtag; rank: number }): ReactNode {
  const title = formatHashtag(hashtag.tag);

  return (
    <Pressable
      feedback="highlight"
      aria-label={`${rank}. ${title}, ${hashtag.topicName}`}
      onPress={() => router.push(getHashtagRoute(hashtag.tag))}
      className="min-h-14 flex-row items-center gap-2 px-4 py-2"
    >
      <Text weight="extrabold" tone="muted" className="min-w-5">
        {rank}
      </Text>
      <View className="flex-1 items-start">
        <Text weight="extrabold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {hashtag.topicName}
        </Text>
      </View>
      <AvatarStack actors={hashtag.authors} />
    </Pressable>
  );
}

function TrendingSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={COLLAPSED_ROW_COUNT}>
      <View className="h-[58px] flex-row items-center gap-3.5 px-4">
        <SkeletonShape className="h-3.5 w-3.5" />
        <View className="flex-1 gap-2">
          <SkeletonShape className="h-3.5 w-2/5" />
          <SkeletonShape className="h-3 w-3/5" />
        </View>
        <SkeletonShape className="h-7 w-16" />
      </View>
    </SkeletonList>
  );
}

export function TrendingSection({ query }: { query: UseQueryResult<TrendingHashtags> }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hashtags = query.data?.items ?? [];
  const visibleHashtags = isExpanded ? hashtags : hashtags.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: isExpanded ? 'See less' : 'See all',
    onPress: (): void => setIsExpanded(!isExpanded),
  };

  return (
    <View>
      <SectionHeader
        title="Trending hashtags"
        action={hashtags.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      {!query.data && <SectionFallback query={query} skeleton={<TrendingSkeleton />} />}
      {visibleHashtags.map((hashtag, index) => (
        <TrendingRow key={hashtag.tag} hashtag={hashtag} rank={index + 1} />
      ))}
    </View>
  );
}
