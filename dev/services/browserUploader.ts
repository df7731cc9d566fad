import type { Uploader } from '@/services/uploader';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const browserUploader: Uploader = {
  async uploadFile({ url, file, accessToken, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(file.uri)).blob());
    signal?.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      request.setRequestHeader('Authorization', `Bearer ${accessToken}`);
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('The upload received no response'));
      request.onabort = () => reject(new Error('The upload was aborted'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
