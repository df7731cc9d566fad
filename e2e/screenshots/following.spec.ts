import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { disconnectBackend, maya } from '../support/app';
import { createUser } from '../support/network';
import { expect, test } from '../support/test';

test('following', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByTestId('following-list').hover();
  await page.mouse.wheel(0, 310);
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, json]) => key.endsWith('/position') && json.includes('postUri'),
    ),
  );
  await page.reload();
  await expect(page.getByText('You stopped here')).toBeAttached();
  await captureScreen(page, 'home-restored');

  await disconnectBackend(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'home-offline');

  await page.getByTestId('following-list').hover();
  await page.mouse.wheel(0, 1500);
  await page.getByRole('button', { name: /\d new post/ }).click();
  await expect(page.getByRole('button', { name: 'Back to where you were' })).toBeVisible();
  await captureScreen(page, 'home-return-offer');
});

test('following, loading', async ({ page }) => {
  await stallRequests(page, '/feeds/following/**');
  await signInForCapture(page, maya, { darkStyle: 'black' });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('following, failed', async ({ page }) => {
  await failRequests(page, '/feeds/following/**');
  await signInForCapture(page, maya);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('following, empty', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await expect(page.getByText("It's quiet here")).toBeVisible();
  await captureScreen(page, 'home-empty');
});
