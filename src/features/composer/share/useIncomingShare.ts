import { useEffect, useEffectEvent, useRef } from 'react';

import { getAccountScope } from '@/auth/AccountScope';
import { showFailureToast } from '@/components/toast';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/services/DeviceServices';
import type { DeviceServices } from '@/services/DeviceServices';

import { selectIsPublishing, selectPost, trackAttachment, updatePost } from '../editor/editorStore';
import type { Editor } from '../editor/editorStore';
import { attachLinks } from '../embeds/attachLinks';
import { attachFiles } from '../media/attachFiles';

async function importSharedContent(editor: Editor, services: DeviceServices): Promise<void> {
  const { text, files } = services.incomingShare.readContent();
  const post = selectPost(editor.getState());
  if (!post || (text === '' && files.length === 0)) return;
  if (selectIsPublishing(editor.getState())) {
    services.incomingShare.clearContent();
    showFailureToast('Share that again once this post has been sent.');
    return;
  }

  updatePost(editor, post.id, { text: [post.text, text].filter(Boolean).join('\n') });
  await trackAttachment(editor, attachFiles(editor, services, post.id, files));
  services.incomingShare.clearContent();
  const scope = getAccountScope(services, editor.getState().draft.accountDid);
  void attachLinks(editor, scope, post.id, text);
}

/** Adds what another app has shared to the active post. A later share joins what is already there. */
export function useIncomingShare(editor: Editor): void {
  const services = useServices();
  const latestImportRef = useRef(Promise.resolve());

  // One share can both mount the screen and foreground the app. The second import finds nothing.
  function enqueueImport(): void {
    latestImportRef.current = latestImportRef.current.then(() =>
      importSharedContent(editor, services),
    );
  }

  const handleMount = useEffectEvent(enqueueImport);
  useEffect(() => handleMount(), []);
  useAppStateChange((isForeground) => {
    if (isForeground) enqueueImport();
  });
}
