import { listDraftFileNames, listDrafts } from '@/storage/drafts';
import { getSettingsStore } from '@/storage/settings';

import type { ExportTask } from './exportTask';

const FORMAT_VERSION = 1;

function formatJson(content: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...content }, null, 2);
}

/** Writes what only the device holds: the account's settings, drafts and their media. */
export async function writeDeviceData(
  { scope, services }: ExportTask,
  directoryUri: string,
): Promise<void> {
  const { fileSystem, draftFiles } = services;
  const settings = getSettingsStore(scope.did).getState();
  const drafts = listDrafts(scope.did);
  const mediaDirectoryUri = `${directoryUri}/draft-media`;

  fileSystem.createDirectory(mediaDirectoryUri);
  fileSystem.writeTextFile(`${directoryUri}/settings.json`, formatJson({ settings }));
  fileSystem.writeTextFile(`${directoryUri}/drafts.json`, formatJson({ drafts }));
  for (const fileName of new Set(drafts.flatMap(listDraftFileNames))) {
    const fileUri = await draftFiles.findFileUri(fileName);
    if (fileUri) await fileSystem.copyFile(fileUri, `${mediaDirectoryUri}/${fileName}`);
  }
}
