const DISMISSAL_DELAY_MS = 100;

/** Lets a closed sheet or dialog unmount and release focus before the next thing is presented. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}
