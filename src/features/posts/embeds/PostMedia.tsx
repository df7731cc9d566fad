import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaEmbed, PostContent, PostModeration } from '@/api/generated/types.gen';
import { useSetting } from '@/hooks/useSetting';

import { getBoxAspectRatio } from './aspectRatio';
import { UnknownEmbedNotice } from './EmbedNotices';
import { ImageGrid } from './ImageGrid';
import { InlineVideo } from './InlineVideo';
import { LinkCard } from './LinkCard';
import { MediaWarning } from './MediaWarning';

interface PostMediaProps {
  post: PostContent;
  media: MediaEmbed;
  moderation: PostModeration | undefined;
  /** The post of the surrounding card, whose visibility starts a video. */
  cardUri: string | undefined;
}

export function PostMedia({ post, media, moderation, cardUri }: PostMediaProps): ReactNode {
  const isFullSize = useSetting('fullSizeImages');

  if (moderation) return <MediaWarning post={post} media={media} moderation={moderation} />;
  if (media.type === 'link') return <LinkCard link={media} />;
  if (media.type === 'unknown') return <UnknownEmbedNotice postUri={post.uri} />;

  return (
    <View
      className="w-full overflow-hidden rounded-card"
      style={{ aspectRatio: getBoxAspectRatio(media, isFullSize) }}
    >
      {media.type === 'images' ? (
        <ImageGrid images={media.images} />
      ) : (
        <InlineVideo key={media.videoUrl} video={media} cardUri={cardUri} />
      )}
    </View>
  );
}
