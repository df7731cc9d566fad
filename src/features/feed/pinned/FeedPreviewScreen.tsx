import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FeedSummary } from '@/api/generated/types.gen';
import { getFeedSummaryQueryOptions } from '@/api/savedFeeds';
import { useAccountScope } from '@/auth/AccountScope';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast';
import { openProfile } from '@/features/posts/actions/openProfile';
import { describeCollection } from '@/features/posts/embeds/embedTexts';
import { PinFeedButton } from '@/features/posts/PinFeedButton';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { getWebUrl } from '@/navigation/getWebUrl';
import { useServices } from '@/services/DeviceServices';
import { formatQuantity } from '@/utils/formatCount';

import { CustomFeedList } from './CustomFeedList';
import { FeedAvatar } from './FeedAvatar';

function FeedDetails({ feed }: { feed: FeedSummary }): ReactNode {
  return (
    <View className="gap-3 border-b border-border p-4">
      <Pressable
        role="link"
        onPress={() => openProfile(feed.creator.did)}
        className="flex-row items-center gap-3.5"
      >
        <FeedAvatar feed={feed} size={60} />
        <View className="flex-1">
          <Text variant="large" weight="extrabold" numberOfLines={2}>
            {feed.name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {describeCollection(feed)}
            {feed.likeCount ? ` · ${formatQuantity(feed.likeCount, 'like')}` : ''}
          </Text>
        </View>
      </Pressable>
      {feed.description ? <Text>{feed.description}</Text> : null}
      <PinFeedButton feed={feed} />
    </View>
  );
}

function ShareFeedButton({ feed }: { feed: FeedSummary }): ReactNode {
  const { share } = useServices();

  return (
    <IconButton
      icon="share-outline"
      label={`Share ${feed.name}`}
      onPress={() => share.shareUrl(getWebUrl(feed.uri)).catch(showErrorToast)}
    />
  );
}

/** `feedUri` names a feed generator or a list. Its authority is a DID or a handle. */
export function FeedPreviewScreen({ feedUri }: { feedUri: string }): ReactNode {
  const { api } = useAccountScope();
  const query = useQuery(getFeedSummaryQueryOptions(api, feedUri));
  const feed = query.data;
  const header = (
    <StackHeader title={feed?.name ?? 'Feed'} trailing={feed && <ShareFeedButton feed={feed} />} />
  );

  return (
    <Screen header={header}>
      {feed ? (
        <CustomFeedList feedUri={feed.uri} ListHeaderComponent={<FeedDetails feed={feed} />} />
      ) : (
        <QueryFallback query={query} skeleton={<PostListSkeleton />} />
      )}
    </Screen>
  );
}
