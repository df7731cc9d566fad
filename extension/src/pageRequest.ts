/** What the popup asks of the active tab's content script, so that it needs no `tabs` permission. */
export type PageRequest = 'canOpenInApp' | 'openInApp';

const TOP_FRAME_ID = 0;

/** Returns whether the app can open the active tab's page. */
export async function sendPageRequest(request: PageRequest): Promise<boolean> {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  if (tab?.id === undefined) return false;
  try {
    return (await chrome.tabs.sendMessage(tab.id, request, { frameId: TOP_FRAME_ID })) === true;
  } catch {
    // The browser's own pages have no content script.
    return false;
  }
}
