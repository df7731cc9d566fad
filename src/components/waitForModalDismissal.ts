import { waitForDuration } from '@/utils/waitForDuration';

const DISMISSAL_DELAY_MS = 100;

/** Lets a closed sheet or dialog unmount and release focus before the next thing is presented. */
export function waitForModalDismissal(): Promise<void> {
  return waitForDuration(DISMISSAL_DELAY_MS);
}
