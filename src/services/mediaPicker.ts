import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { ImagePickerAsset, ImagePickerOptions } from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { convertImage } from './convertImage';
import type { LocalFile, LocalImage } from './convertImage';

export type MediaSource = 'library' | 'camera';

interface PickRequest {
  source: MediaSource;
  mediaType: 'images' | 'videos';
  maxCount: number;
  /** Stops a recording at this length. */
  maxDurationMs?: number;
}

/** The measurements are absent or 0 where the system cannot read them. */
export interface PickedFile extends LocalFile {
  width?: number;
  height?: number;
  sizeBytes?: number;
  durationMs?: number;
}

export class CameraPermissionError extends Error {}

/** The methods that open the camera throw `CameraPermissionError` if access is denied. */
export interface MediaPicker {
  /** Returns the original files, or none if the user cancels. */
  pickFiles(request: PickRequest): Promise<PickedFile[]>;
  /** `aspect` is a width and a height. Returns undefined if the user cancels. */
  pickCroppedImage(source: MediaSource, aspect: [number, number]): Promise<LocalImage | undefined>;
  convertImage(file: LocalFile): Promise<LocalImage>;
  createVideoThumbnail(videoUri: string): Promise<LocalImage>;
}

function mapAsset(asset: ImagePickerAsset): PickedFile {
  return {
    uri: asset.uri,
    mime: asset.mimeType ?? (asset.type === 'video' ? 'video/mp4' : 'image/jpeg'),
    width: asset.width,
    height: asset.height,
    sizeBytes: asset.fileSize,
    durationMs: asset.duration ?? undefined,
  };
}

async function launchPicker(
  source: MediaSource,
  options: ImagePickerOptions,
): Promise<PickedFile[]> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraPermissionError('The camera permission is denied');
  }
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({
    // Any other quality or representation re-encodes the file, which drops a GIF's animation.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
    ...options,
  });
  return (assets ?? []).map(mapAsset);
}

export const mediaPicker: MediaPicker = {
  pickFiles: ({ source, mediaType, maxCount, maxDurationMs = 0 }) =>
    launchPicker(source, {
      mediaTypes: mediaType,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      videoMaxDuration: Math.floor(maxDurationMs / 1000),
    }),

  async pickCroppedImage(source, aspect) {
    const aspectRatio = aspect[0] / aspect[1];
    // The editor on iOS is square only, so any other ratio is cropped around the centre there.
    const allowsEditing = Platform.OS === 'android' || aspectRatio === 1;
    const [file] = await launchPicker(source, { mediaTypes: 'images', allowsEditing, aspect });
    return file && convertImage(file, aspectRatio);
  },

  convertImage,

  async createVideoThumbnail(videoUri) {
    return { ...(await getThumbnailAsync(videoUri, { quality: 0.7 })), mime: 'image/jpeg' };
  },
};
