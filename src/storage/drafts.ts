import { buildAccountKey } from './deviceStorage';
import { draftListSchema } from './draftsSchema';
import type { Draft } from './draftsSchema';
import { memoizeByAccount } from './instanceCache';
import { createPersistedStore } from './persistedStore';
import type { PersistedStore } from './persistedStore';

type DraftStore = PersistedStore<{ drafts: Draft[] }>;

function createDraftStore(did: string, name: string): DraftStore {
  return createPersistedStore({
    key: buildAccountKey(did, name),
    schema: draftListSchema,
    initialState: { drafts: [] },
  });
}

function prependDraft(store: DraftStore, draft: Draft): void {
  store.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
}

function removeMatchingDrafts(store: DraftStore, isMatch: (draft: Draft) => boolean): void {
  const { drafts } = store.getState();
  if (drafts.some(isMatch)) store.setState({ drafts: drafts.filter((draft) => !isMatch(draft)) });
}

/** The unsaved edits of open Composers. They have a key of their own, so a keystroke writes little. */
const getWorkingCopyStore = memoizeByAccount((did) => createDraftStore(did, 'draftWorkingCopies'));

/** The working copies of a process that was killed, newest first. Read before any new edit. */
const getOrphanedCopies = memoizeByAccount((did) => [...listWorkingCopies(did)]);

async function commitDraft(store: DraftStore, draft: Draft): Promise<boolean> {
  const workingCopyStore = getWorkingCopyStore(draft.accountDid);
  const supersededCopy = workingCopyStore.getState().drafts.find(({ id }) => id === draft.id);
  prependDraft(store, draft);
  const isSaved = await store.waitUntilSaved();
  if (isSaved)
    removeMatchingDrafts(workingCopyStore, (workingCopy) => workingCopy === supersededCopy);
  return isSaved;
}

/** The saved drafts, newest first. Orphaned working copies join them. */
export const getDraftsStore = memoizeByAccount((did) => {
  const store = createDraftStore(did, 'drafts');
  for (const workingCopy of [...getOrphanedCopies(did)].reverse()) {
    void commitDraft(store, workingCopy);
  }
  return store;
});

/** Returns the drafts recovered from orphaned working copies. A second call returns none. */
export function takeRecoveredDrafts(did: string): Draft[] {
  const orphanedCopies = getOrphanedCopies(did);
  // A launch with nothing to recover does not read the saved drafts.
  if (orphanedCopies.length > 0) getDraftsStore(did);
  return orphanedCopies.splice(0);
}

export function listDrafts(did: string): Draft[] {
  return getDraftsStore(did).getState().drafts;
}

export function listWorkingCopies(did: string): Draft[] {
  return getWorkingCopyStore(did).getState().drafts;
}

export function listDraftFileNames(draft: Draft): string[] {
  return draft.posts
    .flatMap(({ media }) => media)
    .flatMap(({ fileName, thumbnailFileName }) =>
      thumbnailFileName ? [fileName, thumbnailFileName] : fileName,
    );
}

/** Resolves to false if the device could not store it. */
export function saveDraft(draft: Draft): Promise<boolean> {
  return commitDraft(getDraftsStore(draft.accountDid), draft);
}

/** Puts a deleted draft back at `index`. */
export function restoreDraft(draft: Draft, index: number): void {
  if (listDrafts(draft.accountDid).some(({ id }) => id === draft.id)) return;
  getDraftsStore(draft.accountDid).setState(({ drafts }) => ({
    drafts: [...drafts.slice(0, index), draft, ...drafts.slice(index)],
  }));
}

export function deleteDraft(draft: Draft): void {
  removeMatchingDrafts(getDraftsStore(draft.accountDid), ({ id }) => id === draft.id);
  deleteWorkingCopy(draft);
}

export function saveWorkingCopy(draft: Draft): void {
  // Recovery runs when this store is created, and must not mistake `draft` for an orphaned copy.
  getDraftsStore(draft.accountDid);
  prependDraft(getWorkingCopyStore(draft.accountDid), draft);
}

export function deleteWorkingCopy(draft: Draft): void {
  removeMatchingDrafts(getWorkingCopyStore(draft.accountDid), ({ id }) => id === draft.id);
}
