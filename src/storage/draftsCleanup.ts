import { getAccounts } from '@/auth/accounts';
import type { DraftFiles } from '@/services/draftFiles';
import { createUuid } from '@/utils/uuid';

import { listDraftFileNames, listDrafts, listWorkingCopies } from './drafts';

const retentions = new Set<{ draftId: string }>();

/** The name starts with `draftId`, so that a retention also covers a file that is being copied. */
export function createDraftFileName(draftId: string, mime: string): string {
  const extension = /\/(\w+)$/.exec(mime)?.[1] ?? 'bin';
  return `${draftId}_${createUuid()}.${extension}`;
}

/** Protects the files of a draft that is open or can be restored. Returns the release function. */
export function retainDraftFiles(draftId: string): () => void {
  const retention = { draftId };
  retentions.add(retention);
  return () => retentions.delete(retention);
}

/** Deletes the files that no account's draft uses. A failed deletion is repeated by the next call. */
export async function deleteUnusedDraftFiles(draftFiles: DraftFiles): Promise<void> {
  const fileNames = await draftFiles.listFileNames();
  const drafts = getAccounts().flatMap(({ did }) => [
    ...listDrafts(did),
    ...listWorkingCopies(did),
  ]);
  const usedFileNames = new Set(drafts.flatMap(listDraftFileNames));
  const unusedFileNames = fileNames.filter(
    (fileName) =>
      !usedFileNames.has(fileName) &&
      ![...retentions].some(({ draftId }) => fileName.startsWith(draftId)),
  );
  await Promise.allSettled(unusedFileNames.map((fileName) => draftFiles.deleteFile(fileName)));
}
