import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostImage } from '@/api/generated/types.gen';
import { Image } from '@/components/Image';
import { Text } from '@/components/Text';
import { useSetting } from '@/hooks/useSetting';

const DEFAULT_ASPECT_RATIO = 1.6;
/** A single image is at most 1.5 times as tall as it is wide. */
const MIN_ASPECT_RATIO = 1 / 1.5;

export function ImageGrid({ images }: { images: PostImage[] }): ReactNode {
  const isFullSize = useSetting('fullSizeImages');
  const fullSizeRatio = Math.max(images[0]?.aspectRatio ?? DEFAULT_ASPECT_RATIO, MIN_ASPECT_RATIO);
  const singleRatio = isFullSize ? fullSizeRatio : 1;

  return (
    <View
      className="flex-row gap-0.5 overflow-hidden rounded-card"
      style={{ aspectRatio: images.length === 1 ? singleRatio : 2 }}
    >
      {images.slice(0, 4).map((image, index) => (
        <View key={index} className="flex-1 items-start justify-end bg-control p-2">
          <Image uri={image.thumbnailUrl} alt={image.alt} />
          {image.alt !== '' && (
            <View className="rounded-lg bg-scrim px-2 py-0.5">
              <Text variant="badge" tone="onMedia">
                ALT
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
