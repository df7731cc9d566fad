import { mediaPicker } from '@/services/mediaPicker';
import type { MediaPicker } from '@/services/mediaPicker';

function loadFirstFrame(videoUri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('The browser cannot decode the video'));
    video.src = videoUri;
    video.currentTime = 0.01;
  });
}

export const browserMediaPicker: MediaPicker = {
  ...mediaPicker,

  async pickFiles(request) {
    const files = await mediaPicker.pickFiles(request);
    // In a browser, expo-image-picker reports seconds.
    return files.map((file) => ({
      ...file,
      durationMs: file.durationMs && file.durationMs * 1000,
    }));
  },

  async createVideoThumbnail(videoUri) {
    const video = await loadFirstFrame(videoUri);
    const { videoWidth: width, videoHeight: height } = video;
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(blob), mime: blob.type, width, height };
  },
};
