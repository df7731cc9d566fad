import type { FileSystem } from '@/services/fileSystem';

/** The preview's files by URI. They last until the page reloads. */
export const browserFiles = new Map<string, Blob>();

export function readBrowserFile(uri: string): Blob {
  const blob = browserFiles.get(uri);
  if (!blob) throw new Error(`No file exists at ${uri}`);
  return blob;
}

export function listBrowserFiles(directoryUri: string): string[] {
  return [...browserFiles.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
}

export const browserFileSystem: FileSystem = {
  getCacheUri: (path) => `file:///cache/${path}`,
  getFreeByteCount: () => Infinity,
  createDirectory: () => undefined,
  deleteDirectory: (uri) =>
    listBrowserFiles(uri).forEach((fileUri) => browserFiles.delete(fileUri)),
  downloadFile: async (url, fileUri, { onProgress, ...options }) => {
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`The download answered ${response.status}`);
    const blob = await response.blob();
    browserFiles.set(fileUri, blob);
    onProgress(blob.size);
    return blob.size;
  },
  writeTextFile: (uri, text) => browserFiles.set(uri, new Blob([text])),
  copyFile: async (sourceUri, targetUri) => {
    // The source is a draft's file, which is an object URL in the preview.
    browserFiles.set(targetUri, await (await fetch(sourceUri)).blob());
  },
  moveFile: async (sourceUri, targetUri) => {
    const blob = readBrowserFile(sourceUri);
    browserFiles.delete(sourceUri);
    browserFiles.set(targetUri, blob);
    return URL.createObjectURL(blob);
  },
  deleteFile: (uri) => browserFiles.delete(uri),
};
