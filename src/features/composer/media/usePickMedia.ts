import { openSettings } from 'expo-linking';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';
import { CameraPermissionError } from '@/services/mediaPicker';
import type { MediaSource } from '@/services/mediaPicker';
import type { MediaAttachment } from '@/storage/draftsSchema';

import { attachFiles } from './attachFiles';
import { findCountRefusal } from './mediaRules';
import { useEditor } from '../editor/EditorProvider';
import { selectIsBusy, selectPost, trackAttachment } from '../editor/editorStore';
import { MAX_IMAGE_COUNT, MAX_VIDEO_DURATION_MS } from '../limits';
import { showRefusalToast } from '../showRefusalToast';

/** `postId` defaults to the active post. */
type PickMedia = (source: MediaSource, kind: MediaAttachment['kind'], postId?: string) => void;

function showPickerError(error: unknown): void {
  if (!(error instanceof CameraPermissionError)) {
    showRefusalToast("Couldn't open that file. Try another one.");
    return;
  }
  showToast({
    icon: 'camera-outline',
    message: "Dogear isn't allowed to use the camera.",
    action: { label: 'Open Settings', onPress: () => void openSettings() },
  });
}

export function usePickMedia(): PickMedia {
  const services = useServices();
  const editor = useEditor();

  return (source, kind, postId) => {
    const post = selectPost(editor.getState(), postId);
    if (!post || selectIsBusy(editor.getState())) return;
    const refusal = findCountRefusal(post.media, kind);
    if (refusal) {
      showRefusalToast(refusal);
      return;
    }

    const attachment = services.mediaPicker
      .pickFiles({
        source,
        mediaType: kind === 'video' ? 'videos' : 'images',
        maxCount: kind === 'image' ? MAX_IMAGE_COUNT - post.media.length : 1,
        maxDurationMs: MAX_VIDEO_DURATION_MS,
      })
      .then((files) => attachFiles(editor, services, post.id, files), showPickerError);
    void trackAttachment(editor, attachment);
  };
}
