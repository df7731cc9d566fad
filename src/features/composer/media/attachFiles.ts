import { ApiError } from '@/api/ApiError';
import { showErrorToast, showFailureToast } from '@/components/toast';
import type { LocalFile } from '@/services/convertImage';
import type { DeviceServices } from '@/services/DeviceServices';
import type { PickedFile } from '@/services/mediaPicker';
import { createDraftFileName } from '@/storage/draftsCleanup';
import type { DraftPost, MediaAttachment } from '@/storage/draftsSchema';
import { findLinks } from '@/utils/findLinks';

import { assertVideoLimits, findMediaLimitMessage, getMediaKind } from './mediaRules';
import { selectPost, updatePost } from '../editor/editorStore';
import type { Editor } from '../editor/editorStore';

async function storeFile(
  { draftFiles }: DeviceServices,
  draftId: string,
  { uri, mime }: LocalFile,
): Promise<Pick<MediaAttachment, 'fileName' | 'mime' | 'sizeBytes'>> {
  const fileName = createDraftFileName(draftId, mime);
  return { fileName, mime, ...(await draftFiles.copyFile(uri, fileName)) };
}

async function importImage(
  services: DeviceServices,
  draftId: string,
  file: PickedFile,
): Promise<MediaAttachment> {
  const image = await services.mediaPicker.convertImage(file).catch(() => {
    throw new ApiError('MEDIA_UNREADABLE', `The device cannot decode the ${file.mime} file`);
  });
  const storedFile = await storeFile(services, draftId, image);
  return { ...storedFile, kind: 'image', width: image.width, height: image.height, alt: '' };
}

/** Stores a video or a GIF unchanged. */
async function importVideo(
  services: DeviceServices,
  draftId: string,
  file: PickedFile,
): Promise<MediaAttachment> {
  assertVideoLimits(file);
  const kind = getMediaKind(file.mime);
  // The network can process formats that the device cannot decode.
  const thumbnail =
    kind === 'video'
      ? await services.mediaPicker.createVideoThumbnail(file.uri).catch(() => undefined)
      : undefined;
  const storedThumbnail = thumbnail && (await storeFile(services, draftId, thumbnail));
  const storedFile = await storeFile(services, draftId, file);
  // A frame is upright, whereas a container reports the size before rotation.
  const { width = 0, height = 0 } = thumbnail ?? file;
  return {
    ...storedFile,
    kind,
    thumbnailFileName: storedThumbnail?.fileName,
    width,
    height,
    alt: '',
  };
}

/** Media replaces the link card, so its link goes back into the text if the user deleted it there. */
function appendMissingCardUrl({ text, linkCardUrl }: DraftPost): string {
  if (!linkCardUrl || findLinks(text).some(({ uri }) => uri === linkCardUrl)) return text;
  return `${text.trimEnd()} ${linkCardUrl}`.trim();
}

async function attachFile(
  editor: Editor,
  services: DeviceServices,
  postId: string,
  file: PickedFile,
): Promise<void> {
  const kind = getMediaKind(file.mime);
  const limitMessage = findMediaLimitMessage(
    selectPost(editor.getState(), postId)?.media ?? [],
    kind,
  );
  if (limitMessage) {
    showFailureToast(limitMessage);
    return;
  }

  const importFile = kind === 'image' ? importImage : importVideo;
  const attachment = await importFile(services, editor.getState().draft.id, file);
  const post = selectPost(editor.getState(), postId);
  if (!post) return;
  updatePost(editor, postId, {
    media: [...post.media, attachment],
    text: appendMissingCardUrl(post),
    linkCardUrl: undefined,
  });
}

/** Copies `files` into the draft, one at a time to bound memory. A refused file shows a toast. */
export async function attachFiles(
  editor: Editor,
  services: DeviceServices,
  postId: string,
  files: PickedFile[],
): Promise<void> {
  for (const file of files) {
    await attachFile(editor, services, postId, file).catch(showErrorToast);
  }
}
