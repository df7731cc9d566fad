import { getBackupFileUrl } from '@/api/backup';
import type { Backup } from '@/api/generated/types.gen';
import { createExportFile } from '@/storage/exportFiles';

import { ExportError } from './ExportError';
import type { ExportTask } from './exportTask';
import { writeDeviceData } from './writeDeviceData';

/** A ZIP file and its extracted contents exist side by side. */
const PEAK_STORAGE_FACTOR = 2;

async function downloadBackup(
  { scope: { api }, services: { fileSystem }, signal, onProgress }: ExportTask,
  { sizeBytes }: Backup,
  fileUri: string,
): Promise<void> {
  const requiredByteCount = sizeBytes * PEAK_STORAGE_FACTOR;
  if (fileSystem.getFreeByteCount() < requiredByteCount) {
    throw new ExportError('insufficientStorage', `The export needs ${requiredByteCount} bytes`);
  }

  function reportProgress(completedCount: number): void {
    onProgress({ step: 'downloading', completedCount, totalCount: sizeBytes });
  }

  reportProgress(0);
  const byteCount = await api.runWithAccessToken((accessToken) =>
    fileSystem
      .downloadFile(getBackupFileUrl(api), fileUri, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress: reportProgress,
      })
      .catch((cause: unknown) => {
        throw new ExportError('downloadFailed', 'The download failed', { cause });
      }),
  );
  if (byteCount !== sizeBytes) {
    throw new ExportError('downloadFailed', `Received ${byteCount} of ${sizeBytes} bytes`);
  }
}

/** Downloads `backup`, adds the device's data and zips both. Returns the file's URI. */
export function createBackupFile(
  task: ExportTask,
  backup: Backup,
  fileName: string,
): Promise<string> {
  const { scope, services, signal, onProgress } = task;
  const { fileSystem, zipArchiver } = services;

  return createExportFile(fileSystem, { did: scope.did, fileName }, async (temporary) => {
    const downloadUri = `${temporary.directoryUri}/download.zip`;
    const contentUri = `${temporary.directoryUri}/content`;
    await downloadBackup(task, backup, downloadUri);

    onProgress({ step: 'packing', completedCount: 0, totalCount: 0 });
    await zipArchiver.extractZip(downloadUri, contentUri, signal);
    fileSystem.deleteFile(downloadUri);
    await writeDeviceData(task, `${contentUri}/dogear`);
    await zipArchiver.zipDirectory(contentUri, temporary.fileUri, signal);
  });
}
