import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver } from '@/services/zipArchiver';

import { browserFiles, listBrowserFiles, readBrowserFile } from './browserFileSystem';

async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await readBrowserFile(uri).arrayBuffer());
}

function writeBytes(uri: string, bytes: Uint8Array): void {
  browserFiles.set(uri, new Blob([new Uint8Array(bytes)]));
}

export const browserZipArchiver: ZipArchiver = {
  zipDirectory: async (directoryUri, zipUri) => {
    const entries: Record<string, Uint8Array> = {};
    for (const uri of listBrowserFiles(directoryUri)) {
      entries[uri.replace(`${directoryUri}/`, '')] = await readBytes(uri);
    }
    writeBytes(zipUri, zipSync(entries));
  },
  extractZip: async (zipUri, directoryUri) => {
    for (const [path, bytes] of Object.entries(unzipSync(await readBytes(zipUri)))) {
      writeBytes(`${directoryUri}/${path}`, bytes);
    }
  },
};
