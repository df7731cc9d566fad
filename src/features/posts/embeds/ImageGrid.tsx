import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PostImage } from '@/api/generated/types.gen';
import { Image } from '@/components/Image';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';

import { openImageViewer } from '../openMediaViewer';
import { MediaBadge } from './MediaBadge';

const MAX_TILE_COUNT = 4;

/** Returns the indexes of the images in each column. */
function getColumns(imageCount: number): number[][] {
  if (imageCount === 2) return [[0], [1]];
  if (imageCount === 3) return [[0], [1, 2]];
  return [
    [0, 2],
    [1, 3],
  ];
}

function ImageTile({ images, index }: { images: PostImage[]; index: number }): ReactNode {
  const image = images[index];
  if (!image) return null;
  const overflowCount = index === MAX_TILE_COUNT - 1 ? images.length - MAX_TILE_COUNT : 0;

  return (
    <Pressable
      aria-label={`View image ${index + 1} of ${images.length}`}
      onPress={() => openImageViewer(images, index)}
      className="flex-1 bg-control"
    >
      <Image uri={image.thumbnailUrl} alt={image.alt} />
      {overflowCount > 0 && (
        <View className="flex-1 items-center justify-center bg-black/50">
          <Text variant="title" tone="onMedia">{`+${overflowCount}`}</Text>
        </View>
      )}
      {overflowCount === 0 && image.alt !== '' && <MediaBadge label="ALT" />}
    </Pressable>
  );
}

/** Fills its parent with up to four tiles. The last one counts the rest of a gallery. */
export function ImageGrid({ images }: { images: PostImage[] }): ReactNode {
  if (images.length === 1) return <ImageTile images={images} index={0} />;

  return (
    <View className="flex-1 flex-row gap-0.5">
      {getColumns(images.length).map((indexes, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-0.5">
          {indexes.map((index) => (
            <ImageTile key={index} images={images} index={index} />
          ))}
        </View>
      ))}
    </View>
  );
}
