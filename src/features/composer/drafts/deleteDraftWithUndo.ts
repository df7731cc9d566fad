import { showToast } from '@/components/toast';
import type { DraftFiles } from '@/services/draftFiles';
import { deleteDraft, listDrafts, restoreDraft } from '@/storage/drafts';
import { deleteUnusedDraftFiles, retainDraftFiles } from '@/storage/draftsCleanup';
import type { Draft } from '@/storage/draftsSchema';

/** Well beyond the time for which the toast offers Undo. */
const FILE_RETENTION_MS = 30_000;

export function deleteDraftWithUndo(draftFiles: DraftFiles, draft: Draft): void {
  const index = listDrafts(draft.accountDid).findIndex(({ id }) => id === draft.id);
  if (index === -1) return;

  const releaseFiles = retainDraftFiles(draft.id);
  deleteDraft(draft);
  showToast({
    icon: 'trash-outline',
    message: 'Draft deleted',
    action: { label: 'Undo', onPress: () => restoreDraft(draft, index) },
  });
  setTimeout(() => {
    releaseFiles();
    void deleteUnusedDraftFiles(draftFiles);
  }, FILE_RETENTION_MS);
}
