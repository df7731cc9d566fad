import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MediaEmbed, PostContent, PostModeration } from '@/api/generated/types.gen';
import { useAccountScope } from '@/auth/AccountScope';
import { Icon } from '@/components/Icon';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { describeModeration } from '../describeModeration';
import { getThumbnailUrl } from './getThumbnailUrl';
import { revealPost } from '../state/viewState';

const BLUR_RADIUS_PT = 60;

interface MediaWarningProps {
  post: PostContent;
  media: MediaEmbed;
  moderation: PostModeration;
}

export function MediaWarning({ post, media, moderation }: MediaWarningProps): ReactNode {
  const { did } = useAccountScope();
  const thumbnailUrl = getThumbnailUrl(media);

  return (
    <Pressable
      onPress={() => revealPost(did, post)}
      className="overflow-hidden rounded-card bg-neutral-600"
    >
      {thumbnailUrl && <Image uri={thumbnailUrl} blurRadius={BLUR_RADIUS_PT} />}
      <View className="min-h-48 items-center justify-center gap-1.5 bg-black/55 p-4">
        <Icon name="warning-outline" size={26} tone="onMedia" />
        <Text weight="extrabold" tone="onMedia" className="text-center">
          {describeModeration(moderation)}
        </Text>
        <View className="rounded-full bg-white/20 px-4 py-2">
          <Text variant="small" weight="extrabold" tone="onMedia">
            Show
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
