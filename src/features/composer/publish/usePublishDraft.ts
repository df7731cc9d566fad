import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { PublishResult } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import { useAccountScope } from '@/auth/AccountScope';
import { showFailureToast, showToast } from '@/components/toast';
import { getPublishedPostStore } from '@/features/posts/state/publishedPost';
import { recordReplyCountChange } from '@/features/posts/state/replyCounts';
import { useServices } from '@/services/DeviceServices';
import { deleteDraft } from '@/storage/drafts';
import type { Draft } from '@/storage/draftsSchema';

import { sendDraft } from './sendDraft';
import type { CompletedUpload } from './uploadPostMedia';
import { useOpenThread } from './useOpenThread';
import { addRecentTags } from '../composerHistory';
import { useEditor } from '../editor/EditorProvider';
import { closeEditor, saveChanges, selectIsBusy } from '../editor/editorStore';
import { analyzePost } from '../text/analyzePost';

/** Following is absent on purpose: only the user moves it. */
const INVALIDATED_RESOURCES = ['thread', 'profileFeed', 'profile', 'postActivity'];

function listHashtags(draft: Draft): string[] {
  return draft.posts
    .flatMap((post) => analyzePost(post).segments)
    .flatMap((segment) =>
      segment.type === 'tag' && !segment.text.startsWith('$') ? segment.tag : [],
    );
}

/** Returns a function that publishes the open draft. Any failure leaves the draft saved. */
export function usePublishDraft(): () => Promise<void> {
  const services = useServices();
  const { api, did, queryClient } = useAccountScope();
  const editor = useEditor();
  const openThread = useOpenThread();
  const [uploadsByFileName] = useState(() => new Map<string, CompletedUpload>());

  async function handleSuccess(
    { uri, isDuplicate }: PublishResult,
    requestedAtMs: number,
  ): Promise<void> {
    const { draft } = editor.getState();
    const action = { label: 'View', onPress: () => openThread(uri) };
    getPublishedPostStore(did).setState({ uri });
    if (draft.replyToUri) {
      recordReplyCountChange(did, { parentUri: draft.replyToUri, delta: 1, requestedAtMs });
    }
    INVALIDATED_RESOURCES.forEach(
      (resource) => void queryClient.invalidateQueries({ queryKey: [resource] }),
    );

    const hasUnpublishedEdits =
      isDuplicate && draft.updatedAt !== draft.firstAttempt?.draftUpdatedAt;
    if (hasUnpublishedEdits) {
      showToast({
        message: 'An earlier try was posted after all. Your edits are kept as a draft.',
        action,
      });
      await saveChanges(editor, { firstAttempt: undefined, hasFailed: false });
      return;
    }
    addRecentTags(did, listHashtags(draft));
    deleteDraft(draft);
    closeEditor(editor);
    showToast({ message: draft.replyToUri ? 'Reply posted' : 'Posted', action });
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'MEDIA_EXPIRED')) uploadsByFileName.clear();
    if (!(await saveChanges(editor, { hasFailed: true }))) return;

    if (hasErrorCode(error, 'OFFLINE')) {
      closeEditor(editor);
      showToast({
        icon: 'cloud-offline-outline',
        message: 'Offline. Your post is saved as a draft.',
      });
    } else {
      showFailureToast(`${getErrorMessage(error)} Your post is saved as a draft.`);
    }
  }

  return async () => {
    if (selectIsBusy(editor.getState())) return;
    const controller = new AbortController();
    const requestedAtMs = getServerTime();
    await sendDraft(editor, { api, services, uploadsByFileName }, controller).then(
      (result) => handleSuccess(result, requestedAtMs),
      (error: unknown) => (controller.signal.aborted ? undefined : handleFailure(error)),
    );
    // Stops the uploads that ran beside a failed one.
    controller.abort();
    editor.setState({ progress: undefined });
  };
}
