import type { DraftFiles } from '@/services/draftFiles';

/** Cache Storage holds files across a reload, keyed by URL. */
function openCache(): Promise<Cache> {
  return caches.open('drafts');
}

export const browserDraftFiles: DraftFiles = {
  async copyFile(sourceUri, fileName) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${fileName}`, new Response(blob));
    return { sizeBytes: blob.size };
  },

  async findFileUri(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return response && URL.createObjectURL(await response.blob());
  },

  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },
};
