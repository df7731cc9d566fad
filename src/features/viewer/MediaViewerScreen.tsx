import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { mediaViewerStore } from '@/features/posts/openMediaViewer';
import { navigateBack } from '@/navigation/navigateBack';

import { ImageViewer } from './ImageViewer';
import { VideoViewer } from './VideoViewer';

export function MediaViewerScreen(): ReactNode {
  const { content } = useStore(mediaViewerStore);

  // A deep link to this route sets no `content`.
  useEffect(() => {
    if (!content) navigateBack();
  }, [content]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Media viewer"
      onAccessibilityEscape={navigateBack}
      className="flex-1"
    >
      <StatusBar style="light" />
      {content?.type === 'images' && (
        <ImageViewer images={content.images} initialIndex={content.initialIndex} />
      )}
      {content?.type === 'video' && <VideoViewer video={content.video} />}
    </View>
  );
}
