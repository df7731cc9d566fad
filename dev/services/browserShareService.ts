import { showToast } from '@/components/toast';
import type { ShareService } from '@/services/share';

function downloadFile(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
}

/** A desktop browser has no share sheet: a URL appears in a toast, and a file is downloaded. */
export const browserShareService: ShareService = {
  shareUrl: async (url) => showToast({ icon: 'share-outline', message: `Shared ${url}` }),
  shareFile: async ({ uri }) => downloadFile(uri),
  async shareImage(url) {
    const response = await fetch(url);
    downloadFile(URL.createObjectURL(await response.blob()));
  },
};
