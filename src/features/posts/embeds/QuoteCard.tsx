import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostContent } from '@/api/generated/types.gen';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useServerTime } from '@/hooks/useServerTime';
import { getThreadRoute } from '@/navigation/routes';
import { formatAge } from '@/utils/formatTime';

import { describeQuote } from '../accessibility/describePost';
import { CollapsedPost } from '../CollapsedPost';
import { PostByline } from '../PostByline';
import { RichText } from '../RichText';
import { EmbedCard } from './EmbedCard';
import { UnavailableEmbedNotice } from './EmbedNotices';
import { getPostThumbnailUrl } from './getThumbnailUrl';
import { PostMedia } from './PostMedia';
import { useDeletedPostUris } from '../state/deletedPosts';
import { usePostViewState } from '../state/viewState';

interface QuoteCardProps {
  post: PostContent;
  /** A compact preview that opens nothing. */
  isInert?: boolean;
  /** Replaces "Quoting" at the start of the screen reader's label. */
  labelPrefix?: string;
  /** The post of the surrounding card, whose visibility starts a quoted video. */
  cardUri?: string;
}

function QuotePreview({ post }: { post: PostContent }): ReactNode {
  const thumbnailUrl = getPostThumbnailUrl(post);

  return (
    <View className="flex-row gap-3">
      <Text variant="small" numberOfLines={4} className="flex-1">
        {post.text}
      </Text>
      {thumbnailUrl && <Avatar uri={thumbnailUrl} size={56} shape="square" />}
    </View>
  );
}

export function QuoteCard({
  post,
  isInert = false,
  labelPrefix,
  cardUri,
}: QuoteCardProps): ReactNode {
  const { moderation } = usePostViewState(post);
  const isDeleted = useDeletedPostUris().has(post.uri);
  const age = formatAge(post.createdAt, useServerTime());
  const { media } = post.embed;

  if (isDeleted) return <UnavailableEmbedNotice reason="deleted" />;
  if (moderation?.action === 'collapse') {
    return (
      <CollapsedPost post={post} moderation={moderation} className="rounded-card bg-control" />
    );
  }

  return (
    <EmbedCard
      label={describeQuote(post, moderation, labelPrefix)}
      isInert={isInert}
      onPress={() => router.push(getThreadRoute(post.uri))}
      className="gap-1 px-3 py-2.5"
    >
      <View className="flex-row items-center gap-1.5">
        <Avatar uri={post.author.avatarUrl} size={20} />
        <PostByline author={post.author} detail={age} layout="inline" nameVariant="small" />
      </View>
      {isInert ? (
        <QuotePreview post={post} />
      ) : (
        <RichText segments={post.segments} variant="small" />
      )}
      {media && !isInert && (
        <View className="mb-0.5 mt-1">
          <PostMedia post={post} media={media} moderation={moderation} cardUri={cardUri} />
        </View>
      )}
    </EmbedCard>
  );
}
