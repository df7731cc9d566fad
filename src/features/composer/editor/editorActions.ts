import { Keyboard } from 'react-native';

import { getAccounts } from '@/auth/accounts';
import { confirmAction, showDialog } from '@/components/dialog';
import { showFailureToast, showToast } from '@/components/toast';
import { deleteDraft, listDrafts } from '@/storage/drafts';

import { MAX_THREAD_POST_COUNT } from '../limits';
import { createDraftPost, hasContent } from './draftModel';
import {
  closeEditor,
  saveChanges,
  selectHasContent,
  selectHasUnsavedChanges,
  selectPost,
  updateDraft,
} from './editorStore';
import type { Editor, EditorState } from './editorStore';

/** Opens `panel` for the post `activePostId`, which defaults to the active one. */
export function openPanel(
  editor: Editor,
  panel: EditorState['panel'],
  activePostId = editor.getState().activePostId,
): void {
  Keyboard.dismiss();
  editor.setState({ panel, activePostId, caretIndex: undefined, isCaretControlled: false });
}

export function addPostAfterActive(editor: Editor): void {
  const { draft, activePostId } = editor.getState();
  if (draft.posts.length >= MAX_THREAD_POST_COUNT) {
    showFailureToast(`A thread can have up to ${MAX_THREAD_POST_COUNT} posts.`);
    return;
  }
  const newPost = createDraftPost();
  updateDraft(editor, {
    posts: draft.posts.flatMap((post) => (post.id === activePostId ? [post, newPost] : post)),
  });
  editor.setState({ activePostId: newPost.id });
}

function confirmPostRemoval(): Promise<boolean> {
  return confirmAction({
    title: 'Remove this post from the thread?',
    confirmLabel: 'Remove',
    isDestructive: true,
  });
}

export async function removePost(editor: Editor, postId: string): Promise<void> {
  const post = selectPost(editor.getState(), postId);
  if (post && hasContent(post) && !(await confirmPostRemoval())) return;

  const { posts } = editor.getState().draft;
  const index = posts.findIndex(({ id }) => id === postId);
  const adjacentPost = posts[index - 1] ?? posts[index + 1];
  if (!adjacentPost) return;
  editor.setState({
    activePostId: adjacentPost.id,
    caretIndex: adjacentPost.text.length,
    isCaretControlled: true,
  });
  updateDraft(editor, { posts: posts.filter(({ id }) => id !== postId) });
}

/** Resolves to false if the device is full. */
export async function saveWithToast(editor: Editor): Promise<boolean> {
  if (!(await saveChanges(editor))) return false;
  const author = getAccounts().find(({ did }) => did === editor.getState().draft.accountDid);
  const isOtherAccount = author && !author.isActive;
  showToast({ message: isOtherAccount ? `Draft saved for @${author.handle}` : 'Draft saved' });
  return true;
}

export async function saveAndClose(editor: Editor): Promise<void> {
  if (await saveWithToast(editor)) closeEditor(editor);
}

async function closeEmptiedDraft(editor: Editor): Promise<void> {
  const choice = await showDialog({
    title: 'Delete this draft?',
    message: "You've removed everything from it.",
    cancelLabel: 'Keep writing',
    choices: [
      { label: 'Delete draft', value: 'delete', variant: 'destructive' },
      { label: 'Keep the saved version', value: 'keep', variant: 'secondary' },
    ],
  });
  if (choice === 'delete') deleteDraft(editor.getState().draft);
  if (choice) closeEditor(editor);
}

/** Asks what to do with unsaved changes. Does nothing while the draft is being published. */
export async function requestClose(editor: Editor): Promise<void> {
  const state = editor.getState();
  if (state.progress) return;

  const isSavedDraft = listDrafts(state.draft.accountDid).some(({ id }) => id === state.draft.id);
  if (isSavedDraft && !selectHasContent(state)) {
    await closeEmptiedDraft(editor);
    return;
  }
  if (!selectHasUnsavedChanges(state)) {
    closeEditor(editor);
    return;
  }

  const choice = await showDialog({
    title: isSavedDraft ? 'Save your changes?' : 'Save this as a draft?',
    message: 'You can finish it later from Drafts.',
    cancelLabel: 'Keep writing',
    choices: [
      { label: 'Save draft', value: 'save' },
      {
        label: isSavedDraft ? 'Discard changes' : 'Discard',
        value: 'discard',
        variant: 'destructive',
      },
    ],
  });
  if (choice === 'save') await saveAndClose(editor);
  if (choice === 'discard') closeEditor(editor);
}
