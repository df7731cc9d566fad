import { getWebUrl } from '@/navigation/getWebUrl';
import { openInBrowser } from '@/navigation/openLink';

export function openOnWeb(atUri: string): void {
  void openInBrowser(getWebUrl(atUri));
}
