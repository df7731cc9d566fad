import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Post } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';
import { SkeletonList } from '@/components/Skeleton';
import { openThread } from '@/features/posts/actions/openThread';
import { describeHiddenPost } from '@/features/posts/describeModeration';
import { getPostThumbnailUrl } from '@/features/posts/embeds/getThumbnailUrl';
import { MediaBadge } from '@/features/posts/embeds/MediaBadge';

import { MEDIA_COLUMN_COUNT } from './profileRows';

function getBadgeLabel({ embed: { media } }: Post): string | undefined {
  if (media?.type === 'video') return media.isGif ? 'GIF' : 'Video';
  if (media?.type === 'images' && media.images.length > 1) return `${media.images.length} images`;
  return undefined;
}

function describeTile(post: Post): string {
  if (post.moderation) return describeHiddenPost(post.moderation);
  const { media } = post.embed;
  const alt = media?.type === 'images' ? media.images[0]?.alt : undefined;
  return `${getBadgeLabel(post) ?? 'Image'}. ${alt || post.text}`;
}

function TileContent({ post }: { post: Post }): ReactNode {
  if (post.moderation) return <Icon name="eye-off-outline" size={28} tone="muted" />;

  const thumbnailUrl = getPostThumbnailUrl(post);
  const badgeLabel = getBadgeLabel(post);
  return (
    <>
      {thumbnailUrl ? <Image uri={thumbnailUrl} /> : null}
      {badgeLabel ? <MediaBadge label={badgeLabel} /> : null}
    </>
  );
}

function GridRow({ renderCell }: { renderCell: (columnIndex: number) => ReactNode }): ReactNode {
  return (
    <View className="flex-row gap-0.5 pt-0.5">
      {Array.from({ length: MEDIA_COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} className="aspect-square flex-1">
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

export function MediaRow({ posts }: { posts: Post[] }): ReactNode {
  const scope = useAccountScope();

  function renderTile(columnIndex: number): ReactNode {
    const post = posts[columnIndex];
    if (!post) return null;
    return (
      <Pressable
        aria-label={describeTile(post)}
        onPress={() => openThread(scope, post)}
        className="flex-1 items-center justify-center bg-control"
      >
        <TileContent post={post} />
      </Pressable>
    );
  }

  return <GridRow renderCell={renderTile} />;
}

export function MediaGridSkeleton(): ReactNode {
  return (
    <SkeletonList rowCount={5}>
      <GridRow renderCell={() => <View className="flex-1 bg-control" />} />
    </SkeletonList>
  );
}
