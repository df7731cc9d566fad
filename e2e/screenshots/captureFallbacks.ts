import type { Page } from '@playwright/test';

import { captureScreen, failRequests, stallRequests } from './capture';
import { disconnectBackend } from '../support/app';
import { expect } from '../support/test';

/**
 * Reloads the screen, whose content comes from `pathGlob`, into its loading, error and offline
 * states. The locators take the last match, because a tablet's list pane can be in the same state.
 */
export async function captureFallbacks(
  page: Page,
  name: string,
  pathGlob: string,
  errorCode?: string,
) {
  await stallRequests(page, pathGlob);
  await page.reload();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, pathGlob, errorCode);
  await page.reload();
  await expect(page.getByRole('heading', { name: "Couldn't load this" }).last()).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await disconnectBackend(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No connection' }).last()).toBeVisible();
  await captureScreen(page, `${name}-offline`);
}
