import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { FeedSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';
import { SkeletonShape } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { PinFeedButton } from '@/features/posts/PinFeedButton';
import { getFeedRoute } from '@/navigation/routes';

interface FeedProps {
  feed: FeedSummary;
}

/** Opens the feed's preview. `children` is its picture. */
function FeedLink({
  feed,
  className,
  children,
}: PropsWithChildren<FeedProps & { className: string }>): ReactNode {
  const description = feed.description || `By @${feed.creator.handle}`;

  return (
    <Pressable
      aria-label={`${feed.name}, ${description}`}
      onPress={() => router.push(getFeedRoute(feed.uri))}
      className={className}
    >
      {children}
      <View className="shrink">
        <Text weight="extrabold" numberOfLines={1}>
          {feed.name}
        </Text>
        <Text variant="caption" weight="medium" tone="muted" numberOfLines={2}>
          {description}
        </Text>
      </View>
    </Pressable>
  );
}

export function SuggestedFeedCard({ feed }: FeedProps): ReactNode {
  return (
    <View className="w-40 justify-between gap-1.5">
      <FeedLink feed={feed} className="gap-2">
        <View className="h-[100px] items-center justify-center overflow-hidden rounded-card bg-accentTint">
          {feed.avatarUrl ? (
            <Image uri={feed.avatarUrl} />
          ) : (
            <Icon name="albums" size={36} tone="accent" />
          )}
        </View>
      </FeedLink>
      <PinFeedButton feed={feed} />
    </View>
  );
}

export function SuggestedFeedCardSkeleton(): ReactNode {
  return (
    <View className="w-40 gap-2.5">
      <View className="h-[100px] rounded-card bg-control" />
      <SkeletonShape className="h-3.5 w-3/5" />
      <SkeletonShape className="h-3 w-4/5" />
      <SkeletonShape className="mt-4 h-9" />
    </View>
  );
}

export function SuggestedFeedRow({ feed }: FeedProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4">
      <FeedLink feed={feed} className="min-w-52 flex-1 flex-row items-center gap-3 py-2.5">
        <Avatar uri={feed.avatarUrl} size={56} shape="square" fallbackIcon="albums" />
      </FeedLink>
      <PinFeedButton feed={feed} />
    </View>
  );
}
