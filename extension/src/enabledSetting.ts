async function readIsEnabled(): Promise<boolean> {
  const { isEnabled } = await chrome.storage.local.get('isEnabled');
  return isEnabled !== false;
}

export function writeIsEnabled(isEnabled: boolean): Promise<void> {
  return chrome.storage.local.set({ isEnabled });
}

/** Calls `listener` with the current value, which defaults to true, and after every change. */
export function watchIsEnabled(listener: (isEnabled: boolean) => void): void {
  function notifyListener(): void {
    void readIsEnabled().then(listener);
  }
  chrome.storage.onChanged.addListener(notifyListener);
  notifyListener();
}
