import type { FileSystem } from '@/services/fileSystem';

interface ExportTarget {
  did: string;
  /** Only the latest file of each kind is kept. */
  kind: 'backup' | 'archive';
  fileName: string;
}

/** Writes the export to `fileUri`. It may put intermediate files in `directoryUri`. */
type ExportWriter = (temporary: { fileUri: string; directoryUri: string }) => Promise<unknown>;

function getAccountDirectoryUri(fileSystem: FileSystem, did: string): string {
  return fileSystem.getCacheUri(`exports/${did.replace(/[^\w.-]/g, '_')}`);
}

/** Moves the file into place once it is complete, so a failure leaves none. Returns its URI. */
export async function createExportFile(
  fileSystem: FileSystem,
  { did, kind, fileName }: ExportTarget,
  writeExport: ExportWriter,
): Promise<string> {
  const outputDirectoryUri = `${getAccountDirectoryUri(fileSystem, did)}/${kind}`;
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
