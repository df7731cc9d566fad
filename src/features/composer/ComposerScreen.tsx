import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import type { Post } from '@/api/generated/types.gen';
import { getPostQueryOptions } from '@/api/posts';
import { useAccountScope } from '@/auth/AccountScope';
import type { AccountScope } from '@/auth/AccountScope';
import { KeyboardFrame } from '@/components/KeyboardFrame';
import { Screen } from '@/components/Screen';
import { listDrafts } from '@/storage/drafts';
import type { Draft } from '@/storage/draftsSchema';

import { Composer } from './Composer';
import { createDraft } from './editor/draftModel';
import { EditorProvider } from './editor/EditorProvider';
import { createEditor } from './editor/editorStore';
import { attachLinks } from './embeds/attachLinks';

interface ComposerScreenProps {
  /** Opens a saved draft. The other props start a new one. */
  draftId?: string;
  replyToUri?: string;
  quoteUri?: string;
  text?: string;
}

function findOrCreateDraft(
  { did, api, queryClient }: AccountScope,
  { draftId, replyToUri, quoteUri, text }: ComposerScreenProps,
): Draft {
  const savedDraft = listDrafts(did).find(({ id }) => id === draftId);
  if (savedDraft) return savedDraft;

  const draft = createDraft(did, { quoteUri, text });
  if (!replyToUri) return draft;
  const parent = queryClient.getQueryData<Post>(getPostQueryOptions(api, replyToUri).queryKey);
  return { ...draft, replyToUri, replyToHandle: parent?.author.handle };
}

export function ComposerScreen(props: ComposerScreenProps): ReactNode {
  const scope = useAccountScope();
  const [editor] = useState(() => createEditor(findOrCreateDraft(scope, props)));
  const { text = '' } = props;

  useEffect(() => {
    void attachLinks(editor, scope, editor.getState().activePostId, text);
  }, [editor, scope, text]);

  return (
    <KeyboardFrame>
      <Screen edges={['top', 'bottom']}>
        <EditorProvider editor={editor}>
          <Composer />
        </EditorProvider>
      </Screen>
    </KeyboardFrame>
  );
}
