import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { disconnectBackend, maya } from '../support/app';
import { BACKEND_URL } from '../support/environment';
import { createUser } from '../support/network';
import { expect, test } from '../support/test';

test('catch up', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await page.getByRole('button', { name: 'Catch up' }).click();
  await expect(page.getByRole('tab', { name: 'Most liked' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await captureScreen(page, 'catch-up');

  await page.getByRole('tab', { name: 'Links' }).click();
  await captureScreen(page, 'catch-up-links');

  await page.getByRole('button', { name: 'Shared by' }).first().click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'catch-up-posts');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'See all people' }).click();
  await captureScreen(page, 'catch-up-people');
});

test('catch up, other states', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await page.getByRole('button', { name: 'Catch up' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();
  await captureScreen(page, 'catch-up-empty');

  const json = { id: 'stalled', scannedPostCount: 1480, progress: 0.55 };
  await page.route(`${BACKEND_URL}/catch-ups`, (route) => route.fulfill({ json }));
  await stallRequests(page, '/catch-ups/*/scan');
  await page.reload();
  await expect(page.getByText('1,480 posts so far')).toBeVisible();
  await captureScreen(page, 'catch-up-loading');

  await failRequests(page, '/catch-ups');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'catch-up-error');

  await disconnectBackend(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No connection' }).last()).toBeVisible();
  await captureScreen(page, 'catch-up-offline');
});
