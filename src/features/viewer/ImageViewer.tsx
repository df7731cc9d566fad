import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery } from 'react-native-zoom-toolkit';
import type { GalleryRefType, VerticalPullOptions } from 'react-native-zoom-toolkit';

import type { PostImage } from '@/api/generated/types.gen';
import { navigateBack } from '@/navigation/navigateBack';

import { FittedImage } from './FittedImage';
import { ImageControls } from './ImageControls';

/** A double tap zooms straight to this scale. */
const MAX_ZOOM_SCALE = 4;
const CLOSE_DISTANCE_PT = 100;
const BACKDROP_FADE_DISTANCE_PT = 400;

interface ImageViewerProps {
  images: PostImage[];
  initialIndex: number;
}

/** Pinch or double tap to zoom, swipe to page, drag up or down to close, tap to hide the controls. */
export function ImageViewer({ images, initialIndex }: ImageViewerProps): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const dragDistance = useSharedValue(0);
  const isClosing = useSharedValue(false);
  const backdropStyle = useAnimatedStyle(() => ({
    backgroundColor: 'black',
    opacity: Math.max(0, 1 - dragDistance.get() / BACKDROP_FADE_DISTANCE_PT),
  }));

  // The gallery also calls this on each frame of its animation after the release.
  const handleVerticalPull = ({ translateY, released }: VerticalPullOptions): void => {
    'worklet';
    if (isClosing.get()) return;
    dragDistance.set(Math.abs(translateY));
    if (released && Math.abs(translateY) > CLOSE_DISTANCE_PT) {
      isClosing.set(true);
      scheduleOnRN(navigateBack);
    }
  };

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]} />
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={3}
        gap={16}
        tapOnEdgeToItem={false}
        renderItem={(image, imageIndex) => (
          <FittedImage image={image} isCurrent={imageIndex === index} />
        )}
        onIndexChange={setIndex}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        onVerticalPull={handleVerticalPull}
      />
      {areControlsVisible && (
        <ImageControls
          images={images}
          index={index}
          onSelect={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
        />
      )}
    </>
  );
}
