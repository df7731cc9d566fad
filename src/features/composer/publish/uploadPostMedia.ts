import { ApiError } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { MediaBlob, MediaSize, NewPostMedia } from '@/api/generated/types.gen';
import { uploadMedia, waitForVideoBlob } from '@/api/media';
import type { DeviceServices } from '@/services/DeviceServices';
import type { DraftPost, MediaAttachment } from '@/storage/draftsSchema';

import { MEDIA_KIND_NAMES } from '../media/mediaRules';

/** The part of a video's progress that its transfer takes. Processing takes the rest. */
const VIDEO_TRANSFER_FRACTION = 0.7;

export interface CompletedUpload {
  type: 'image' | 'video';
  blob: MediaBlob;
  aspectRatio: MediaSize;
}

export interface UploadContext {
  api: ApiClient;
  services: DeviceServices;
  /** Lets a retry skip the files that have already arrived. */
  uploadsByFileName: Map<string, CompletedUpload>;
  signal: AbortSignal;
  onProgress: (attachment: MediaAttachment, label: string, fraction: number) => void;
}

async function uploadAttachment(
  { api, services, signal, onProgress }: UploadContext,
  attachment: MediaAttachment,
): Promise<CompletedUpload> {
  const { kind, fileName, mime, width, height } = attachment;
  const uri = await services.draftFiles.findFileUri(fileName);
  if (!uri) throw new ApiError('MEDIA_UNREADABLE', `The draft file ${fileName} is missing`);

  const name = kind === 'image' ? 'images' : MEDIA_KIND_NAMES[kind];
  const transferFraction = kind === 'image' ? 1 : VIDEO_TRANSFER_FRACTION;
  const upload = await uploadMedia(api, services.uploader, {
    file: { uri, mime },
    purpose: 'post',
    signal,
    onProgress: (fraction) =>
      onProgress(attachment, `Uploading ${name}…`, fraction * transferFraction),
  });
  if (upload.type === 'image') return upload;

  const blob = await waitForVideoBlob(api, upload.jobId, {
    signal,
    onProgress: (fraction) =>
      onProgress(
        attachment,
        `Processing ${name}…`,
        transferFraction + fraction * (1 - transferFraction),
      ),
  });
  return { type: 'video', blob, aspectRatio: upload.aspectRatio ?? { width, height } };
}

/** Uploads the files of `post`. The backend decides by content whether a GIF is a video. */
export async function uploadPostMedia(
  context: UploadContext,
  post: DraftPost,
): Promise<NewPostMedia | undefined> {
  const { uploadsByFileName } = context;
  const uploads = await Promise.all(
    post.media.map(async (attachment) => {
      const upload =
        uploadsByFileName.get(attachment.fileName) ?? (await uploadAttachment(context, attachment));
      uploadsByFileName.set(attachment.fileName, upload);
      const { type, ...visual } = upload;
      return {
        type,
        isGif: attachment.kind === 'gif',
        visual: { ...visual, alt: attachment.alt.trim() },
      };
    }),
  );

  const video = uploads.find(({ type }) => type === 'video');
  if (video) return { type: 'video', isGif: video.isGif, ...video.visual };
  if (uploads.length > 0) return { type: 'images', images: uploads.map(({ visual }) => visual) };
  return post.linkCardUrl ? { type: 'link', uri: post.linkCardUrl } : undefined;
}
