import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { PostImage } from '@/api/generated/types.gen';
import { Image } from '@/components/Image';
import { Text } from '@/components/Text';

interface FittedImageProps {
  image: PostImage;
  isCurrent: boolean;
}

/** Shows the card's cached thumbnail until the full-size file arrives. */
export function FittedImage({ image, isCurrent }: FittedImageProps): ReactNode {
  const frame = useSafeAreaFrame();
  // The declared ratio can be missing or wrong, so the loaded file replaces it.
  const [aspectRatio, setAspectRatio] = useState(image.aspectRatio ?? 1);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View
      aria-hidden={!isCurrent}
      className="items-center justify-center"
      style={fitContainer(aspectRatio, frame)}
    >
      <Image
        uri={image.fullsizeUrl}
        alt={image.alt}
        placeholder={{ uri: image.thumbnailUrl }}
        placeholderContentFit="contain"
        contentFit="contain"
        // A downscaled bitmap would blur when zoomed.
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && (
        <View className="mx-4 rounded-card bg-scrim px-4 py-2">
          <Text variant="small" weight="bold" tone="onMedia" className="text-center">
            {"Couldn't load the full-size image"}
          </Text>
        </View>
      )}
    </View>
  );
}
