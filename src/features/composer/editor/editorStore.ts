import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { getServerTime } from '@/api/serverClock';
import { deleteWorkingCopy, saveDraft, saveWorkingCopy } from '@/storage/drafts';
import type { Draft, DraftPost } from '@/storage/draftsSchema';

import { hasContent } from './draftModel';

type Panel =
  | { type: 'languages' | 'interactionSettings' | 'contentWarnings' }
  | { type: 'altText'; fileName: string };

interface PublishProgress {
  label: string;
  fraction: number;
  /** Absent once the posts are being written. */
  cancel?: () => void;
}

export interface EditorState {
  draft: Draft;
  /** The draft as it was opened or last saved. */
  baselineDraft: Draft;
  /** The post that the toolbar, the counter and the panels apply to. */
  activePostId: string;
  /** In the text of the active post. Undefined while a range is selected. */
  caretIndex?: number;
  /** True from a programmatic move of the caret until the input reports a change. */
  isCaretControlled: boolean;
  panel?: Panel;
  /** Files and quotes that are still being prepared. */
  pendingAttachmentCount: number;
  /** Typing a space after this link does not bring its card back. */
  removedLinkCardUrl?: string;
  progress?: PublishProgress;
  isClosed: boolean;
}

/** The state of one open Composer. */
export type Editor = StoreApi<EditorState>;

export function createEditor(draft: Draft): Editor {
  return createStore<EditorState>(() => ({
    draft,
    baselineDraft: draft,
    activePostId: draft.posts.at(-1)?.id ?? '',
    isCaretControlled: false,
    pendingAttachmentCount: 0,
    isClosed: false,
  }));
}

/** `postId` defaults to the active post. */
export function selectPost(state: EditorState, postId = state.activePostId): DraftPost | undefined {
  return state.draft.posts.find(({ id }) => id === postId);
}

export function selectHasContent({ draft }: EditorState): boolean {
  return draft.posts.some(hasContent);
}

export function selectHasUnsavedChanges(state: EditorState): boolean {
  return !state.isClosed && state.draft !== state.baselineDraft && selectHasContent(state);
}

export function selectIsPublishing({ progress }: EditorState): boolean {
  return progress !== undefined;
}

export function selectIsReadOnly(state: EditorState): boolean {
  return selectIsPublishing(state) || state.isClosed;
}

export function selectIsBusy(state: EditorState): boolean {
  return state.pendingAttachmentCount > 0 || selectIsReadOnly(state);
}

/** Every change reaches the device's storage, so that it survives the app being killed. */
export function updateDraft(editor: Editor, changes: Partial<Draft>): void {
  if (selectIsReadOnly(editor.getState())) return;
  const updatedAt = new Date(getServerTime()).toISOString();
  const draft = { ...editor.getState().draft, updatedAt, ...changes };
  editor.setState({ draft });
  if (draft.posts.some(hasContent)) saveWorkingCopy(draft);
  else deleteWorkingCopy(draft);
}

export function updatePost(editor: Editor, postId: string, changes: Partial<DraftPost>): void {
  const { posts } = editor.getState().draft;
  updateDraft(editor, {
    posts: posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
  });
}

/** `status` is stored without counting as an edit. Resolves to false if the device is full. */
export async function saveChanges(
  editor: Editor,
  status?: Pick<Draft, 'hasFailed' | 'firstAttempt'>,
): Promise<boolean> {
  const draft = { ...editor.getState().draft, ...status };
  editor.setState({ draft });
  const isSaved = await saveDraft(draft);
  if (isSaved) editor.setState({ baselineDraft: draft });
  return isSaved;
}

export function closeEditor(editor: Editor): void {
  deleteWorkingCopy(editor.getState().draft);
  editor.setState({ isClosed: true });
}

export function closePanel(editor: Editor): void {
  editor.setState({ panel: undefined });
}

/** Blocks posting and saving until `attachment` has settled. */
export function trackAttachment(editor: Editor, attachment: Promise<void>): Promise<void> {
  editor.setState((state) => ({ pendingAttachmentCount: state.pendingAttachmentCount + 1 }));
  return attachment.finally(() =>
    editor.setState((state) => ({ pendingAttachmentCount: state.pendingAttachmentCount - 1 })),
  );
}
