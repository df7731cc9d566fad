import { File, UploadType } from 'expo-file-system';

import type { LocalFile } from './convertImage';

export interface UploadOptions {
  signal?: AbortSignal;
  /** Receives the sent part of the file, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface UploadRequest extends UploadOptions {
  url: string;
  file: LocalFile;
  accessToken: string;
}

export interface Uploader {
  /** Posts the multipart field `file`. Resolves for any HTTP status; rejects without a response. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export const uploader: Uploader = {
  uploadFile: ({ url, file, accessToken, signal, onProgress }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      headers: { Authorization: `Bearer ${accessToken}` },
      // A background session on iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),
};
