const DISMISSAL_DELAY_MS = 100;

/** iOS drops a dialog, picker or share sheet that is presented while a `Modal` is being dismissed. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}
