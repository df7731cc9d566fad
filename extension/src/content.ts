import { watchIsEnabled } from './enabledSetting';
import type { PageRequest } from './pageRequest';
import { getAppUrl, startRewritingLinks } from './rewriteLinks';

let stopRewritingLinks: (() => void) | undefined;

watchIsEnabled((isEnabled) => {
  stopRewritingLinks?.();
  stopRewritingLinks = isEnabled ? startRewritingLinks(document.documentElement) : undefined;
});

chrome.runtime.onMessage.addListener((request: PageRequest, _sender, sendResponse) => {
  const appUrl = getAppUrl(location.href);
  sendResponse(appUrl !== undefined);
  if (appUrl && request === 'openInApp') location.assign(appUrl);
});
