import { Platform } from 'react-native';

import { getSystemLinkPath } from '@/navigation/getSystemLinkPath';
import { APP_PROTOCOL } from '@/navigation/parseLink';

/** Opens the preview's address as a deep link, because the router skips `+native-intent` there. */
export function redirectPreviewLink(): void {
  if (Platform.OS !== 'web') return;
  const deepLink = `${APP_PROTOCOL}/${location.pathname}${location.search}`;
  const path = getSystemLinkPath(deepLink);
  if (path !== deepLink) history.replaceState(history.state, '', path);
}
