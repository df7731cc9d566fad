import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from './toast';

/** Shows `confirmation`, or the failure, in a toast. */
export function copyToClipboard(text: string, confirmation: string): Promise<void> {
  return setStringAsync(text).then(() => showToast({ message: confirmation }), showErrorToast);
}
