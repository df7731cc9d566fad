import { router } from 'expo-router';
import { createStore } from 'zustand';

import type { PostImage, VideoEmbed } from '@/api/generated/types.gen';

type ViewerContent =
  | { type: 'images'; images: PostImage[]; initialIndex: number }
  | { type: 'video'; video: VideoEmbed };

/** Not route parameters, with which any deep link could make the app load an arbitrary URL. */
export const mediaViewerStore = createStore<{ content?: ViewerContent }>(() => ({}));

function openMediaViewer(content: ViewerContent): void {
  mediaViewerStore.setState({ content });
  router.navigate('/viewer');
}

export function openImageViewer(images: PostImage[], initialIndex = 0): void {
  openMediaViewer({ type: 'images', images, initialIndex });
}

export function openVideoViewer(video: VideoEmbed): void {
  openMediaViewer({ type: 'video', video });
}
