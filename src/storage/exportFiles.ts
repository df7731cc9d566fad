import type { FileSystem } from '@/services/fileSystem';

/** Writes the export to `fileUri`. It may put intermediate files in `directoryUri`. */
type ExportWriter = (temporary: { fileUri: string; directoryUri: string }) => Promise<unknown>;

function getAccountDirectoryUri(fileSystem: FileSystem, did: string): string {
  return fileSystem.getCacheUri(`exports/${did.replace(/[^\w.-]/g, '_')}`);
}

/**
 * Replaces the account's previous export, and returns the new file's URI. The file is moved into
 * place once it is complete, so a failure leaves none.
 */
export async function createExportFile(
  fileSystem: FileSystem,
  { did, fileName }: { did: string; fileName: string },
  writeExport: ExportWriter,
): Promise<string> {
  const outputDirectoryUri = getAccountDirectoryUri(fileSystem, did);
  const directoryUri = `${outputDirectoryUri}/temporary`;
  const fileUri = `${directoryUri}/${fileName}`;

  fileSystem.deleteDirectory(outputDirectoryUri);
  fileSystem.createDirectory(directoryUri);
  try {
    await writeExport({ fileUri, directoryUri });
    return await fileSystem.moveFile(fileUri, `${outputDirectoryUri}/${fileName}`);
  } finally {
    fileSystem.deleteDirectory(directoryUri);
  }
}

export function deleteExportFiles(fileSystem: FileSystem, did: string): void {
  fileSystem.deleteDirectory(getAccountDirectoryUri(fileSystem, did));
}
