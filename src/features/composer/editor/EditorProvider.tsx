import { createContext, use, useEffect } from 'react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccounts } from '@/auth/accounts';
import { AccountProvider } from '@/auth/AccountScope';
import { useServices } from '@/services/DeviceServices';
import { deleteUnusedDraftFiles, retainDraftFiles } from '@/storage/draftsCleanup';

import { saveWithToast } from './editorActions';
import { selectHasUnsavedChanges } from './editorStore';
import type { Editor, EditorState } from './editorStore';

const EditorContext = createContext<Editor | null>(null);

interface EditorProviderProps {
  editor: Editor;
  children: ReactNode;
}

/** Holds a draft while it is edited. Its children act as the draft's account, active or not. */
export function EditorProvider({ editor, children }: EditorProviderProps): ReactNode {
  const { draftFiles } = useServices();
  const accountDid = useStore(editor, ({ draft }) => draft.accountDid);
  const account = useAccounts().find(({ did }) => did === accountDid);

  useEffect(() => {
    const releaseFiles = retainDraftFiles(editor.getState().draft.id);
    return () => {
      // A link, an account switch or an ended session removes the screen without a confirmation.
      if (selectHasUnsavedChanges(editor.getState())) void saveWithToast(editor);
      releaseFiles();
      void deleteUnusedDraftFiles(draftFiles);
    };
  }, [editor, draftFiles]);

  if (!account) return null;
  return (
    <EditorContext value={editor}>
      <AccountProvider account={account}>{children}</AccountProvider>
    </EditorContext>
  );
}

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorProvider');
  return editor;
}

/** Re-renders only when the result of `select` changes, so select as little as possible. */
export function useEditorState<Slice>(select: (state: EditorState) => Slice): Slice {
  return useStore(useEditor(), select);
}
