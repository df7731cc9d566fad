import { Directory, File, Paths } from 'expo-file-system';

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

export interface FileSystem {
  /** Resolves `path` against the cache directory, which the system may clear. */
  getCacheUri(path: string): string;
  getFreeByteCount(): number;
  createDirectory(uri: string): void;
  /** Does nothing if the directory does not exist. */
  deleteDirectory(uri: string): void;
  /** Resolves with the file's size in bytes. A failure can leave a partial file at `fileUri`. */
  downloadFile(url: string, fileUri: string, options: DownloadOptions): Promise<number>;
  writeTextFile(uri: string, text: string): void;
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Resolves with the URI at which other services can open the file. */
  moveFile(sourceUri: string, targetUri: string): Promise<string>;
  deleteFile(uri: string): void;
}

export const fileSystem: FileSystem = {
  getCacheUri: (path) => Paths.join(Paths.cache, path),
  getFreeByteCount: () => Paths.availableDiskSpace,
  createDirectory: (uri) => new Directory(uri).create({ intermediates: true, idempotent: true }),
  deleteDirectory: (uri) => {
    const directory = new Directory(uri);
    if (directory.exists) directory.delete();
  },
  downloadFile: async (url, fileUri, { onProgress, ...options }) => {
    const file = await File.downloadFileAsync(url, new File(fileUri), {
      ...options,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    return file.size;
  },
  writeTextFile: (uri, text) => {
    const file = new File(uri);
    file.create();
    file.write(text);
  },
  copyFile: (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
  moveFile: async (sourceUri, targetUri) => {
    await new File(sourceUri).move(new File(targetUri));
    return targetUri;
  },
  deleteFile: (uri) => new File(uri).delete(),
};
