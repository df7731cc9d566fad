import type { Page } from '@playwright/test';

/** Without the trailing slash, the preview's server takes the handle for a file name. */
export function openProfile(page: Page, handle: string) {
  return page.goto(`/profile/${handle}/`);
}
