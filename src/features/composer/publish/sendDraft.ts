import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import type { NewPost, PublishResult } from '@/api/generated/types.gen';
import { publishPosts } from '@/api/publishing';
import { getServerTime } from '@/api/serverClock';
import type { MediaAttachment } from '@/storage/draftsSchema';

import { createRecordKey } from './createRecordKey';
import { uploadPostMedia } from './uploadPostMedia';
import type { UploadContext } from './uploadPostMedia';
import { canHaveContentWarning, hasContent } from '../editor/draftModel';
import { saveChanges } from '../editor/editorStore';
import type { Editor } from '../editor/editorStore';
import { analyzePost } from '../text/analyzePost';

/** The part of the progress bar that uploads take. Writing the posts takes the rest. */
const UPLOAD_FRACTION = 0.9;

type PublishContext = Omit<UploadContext, 'signal' | 'onProgress'>;

function createProgressListener(
  editor: Editor,
  controller: AbortController,
): UploadContext['onProgress'] {
  const attachmentCount = editor.getState().draft.posts.flatMap(({ media }) => media).length;
  const fractions = new Map<MediaAttachment, number>();

  return (attachment, label, attachmentFraction) => {
    if (controller.signal.aborted) return;
    fractions.set(attachment, attachmentFraction);
    const fractionSum = [...fractions.values()].reduce((sum, value) => sum + value);
    const fraction = (UPLOAD_FRACTION * fractionSum) / attachmentCount;
    editor.setState({ progress: { label, fraction, cancel: () => controller.abort() } });
  };
}

/** Uploads the draft's media and writes its posts. `controller` cancels the uploads. */
export async function sendDraft(
  editor: Editor,
  context: PublishContext,
  controller: AbortController,
): Promise<PublishResult> {
  if (!onlineManager.isOnline()) throw new ApiError('OFFLINE', 'The backend is unreachable');
  editor.setState({
    progress: { label: 'Posting…', fraction: 0, cancel: () => controller.abort() },
  });

  const { draft } = editor.getState();
  const startTimeMs = getServerTime();
  const firstAttempt = draft.firstAttempt ?? {
    recordKey: createRecordKey(startTimeMs),
    draftUpdatedAt: draft.updatedAt,
  };
  const { signal } = controller;
  const onProgress = createProgressListener(editor, controller);

  const posts: NewPost[] = [];
  for (const [index, post] of draft.posts.filter(hasContent).entries()) {
    posts.push({
      recordKey: index === 0 ? firstAttempt.recordKey : createRecordKey(startTimeMs + index),
      segments: analyzePost(post).segments,
      media: await uploadPostMedia({ ...context, signal, onProgress }, post),
      quoteUri: post.quoteUri,
      contentWarnings: canHaveContentWarning(post) ? post.contentWarnings : [],
    });
  }
  if (signal.aborted) throw new Error('signal was aborted after the last upload');

  editor.setState({ progress: { label: 'Posting…', fraction: UPLOAD_FRACTION } });
  await saveChanges(editor, { firstAttempt });
  const { replyToUri, langs, interactionSettings } = draft;
  return publishPosts(context.api, { posts, replyToUri, langs, interactionSettings });
}
