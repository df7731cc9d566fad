import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { maya } from '../support/app';
import { createFeed, pinFeeds } from '../support/feeds';
import { createUser } from '../support/network';
import { expect, test } from '../support/test';

test('pinned feeds', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await page.getByRole('tab', { name: 'Science' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'home-pinned-feed');

  await page.getByRole('button', { name: 'Manage feeds' }).click();
  await captureScreen(page, 'feeds');

  await page.getByRole('link', { name: /^Art / }).click();
  await expect(page.getByRole('article', { name: /Fresh off the press/ })).toBeVisible();
  await captureScreen(page, 'feed-preview');

  await captureFallbacks(page, 'feed-preview', '/feeds/at*/items', 'FEED_UNAVAILABLE');

  await page.goto('/feeds');
  await expect(page.getByRole('status').last()).toBeVisible();
  await captureScreen(page, 'feeds-offline');
});

test('pinned feeds, other states', async ({ page }) => {
  const user = await createUser();
  const feedUri = await createFeed(user, 'Narrow gauge railways', 0);
  await pinFeeds(user, [feedUri, `${feedUri}-deleted`]);

  await stallRequests(page, '/saved-feeds');
  await signInForCapture(page, user);
  await page.getByRole('button', { name: 'Manage feeds' }).click();
  await captureScreen(page, 'feeds-loading');

  await failRequests(page, '/saved-feeds');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'feeds-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Unpin Narrow gauge' }).click();
  await page.getByRole('button', { name: 'Unpin Unavailable feed' }).click();
  await captureScreen(page, 'feeds-unpinned');

  await page.getByRole('link', { name: 'Narrow gauge' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await captureScreen(page, 'feed-preview-empty');
});
