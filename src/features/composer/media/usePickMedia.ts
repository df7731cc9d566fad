import { showPickerError } from '@/components/showPickerError';
import { showFailureToast } from '@/components/toast';
import { useServices } from '@/services/DeviceServices';
import type { MediaSource } from '@/services/mediaPicker';
import type { MediaAttachment } from '@/storage/draftsSchema';

import { attachFiles } from './attachFiles';
import { findMediaLimitMessage } from './mediaRules';
import { useEditor } from '../editor/EditorProvider';
import { selectIsBusy, selectPost, trackAttachment } from '../editor/editorStore';
import { MAX_IMAGE_COUNT, MAX_VIDEO_DURATION_MS } from '../limits';

/** `postId` defaults to the active post. */
type PickMedia = (source: MediaSource, kind: MediaAttachment['kind'], postId?: string) => void;

export function usePickMedia(): PickMedia {
  const services = useServices();
  const editor = useEditor();

  return (source, kind, postId) => {
    const post = selectPost(editor.getState(), postId);
    if (!post || selectIsBusy(editor.getState())) return;
    const limitMessage = findMediaLimitMessage(post.media, kind);
    if (limitMessage) {
      showFailureToast(limitMessage);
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
