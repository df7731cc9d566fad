import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PostImage } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showFailureToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';

import { ViewerHeader } from './ViewerHeader';

interface ImageControlsProps {
  images: PostImage[];
  index: number;
  onSelect: (index: number) => void;
}

function ImagePager({ images, index, onSelect }: ImageControlsProps): ReactNode {
  return (
    <View aria-live="polite" className="flex-row items-center rounded-full bg-scrim">
      <IconButton
        icon="chevron-back"
        label="Previous image"
        variant="plain"
        tone="onMedia"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Text variant="small" weight="extrabold" tone="onMedia">
        {`${index + 1} of ${images.length}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next image"
        variant="plain"
        tone="onMedia"
        disabled={index === images.length - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

function ShareImageButton({ image }: { image: PostImage }): ReactNode {
  const { share } = useServices();
  const shareMutation = useMutation({
    mutationFn: () => share.shareImage(image.fullsizeUrl),
    onError: () => showFailureToast("Couldn't download the image to share."),
  });

  return (
    <IconButton
      icon="share-outline"
      label="Share image"
      variant="onMedia"
      disabled={shareMutation.isPending}
      onPress={() => shareMutation.mutate()}
    />
  );
}

export function ImageControls(props: ImageControlsProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const image = props.images[props.index];
  if (!image) return null;

  return (
    <>
      <View className="absolute" style={{ top, left, right }}>
        <ViewerHeader>
          {props.images.length > 1 && <ImagePager {...props} />}
          <ShareImageButton image={image} />
        </ViewerHeader>
      </View>
      {image.alt !== '' && (
        <View
          className="absolute inset-x-0 bottom-0 max-h-[30%] bg-scrim"
          style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
          <ScrollView key={props.index} tabIndex={0}>
            <Text selectable variant="small" tone="onMedia" className="px-4 py-3">
              {image.alt}
            </Text>
          </ScrollView>
        </View>
      )}
    </>
  );
}
