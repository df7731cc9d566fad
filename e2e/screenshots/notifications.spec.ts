import { captureScreen, signInForCapture } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { maya } from '../support/app';
import { BACKEND_URL } from '../support/environment';
import { createUser, followUser } from '../support/network';
import { expect, test } from '../support/test';

test('notifications', async ({ page }) => {
  // The seed's notifications stay unread for other tests.
  await page.route(`${BACKEND_URL}/notifications/seen`, (route) => route.fulfill({ status: 204 }));
  await signInForCapture(page, maya, { cloudSync: false });
  await page.goto('/notifications');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'notifications');

  await page.getByRole('article').first().hover();
  await page.mouse.wheel(0, 700);
  await captureScreen(page, 'notifications-scrolled');

  await page.getByRole('tab', { name: 'Mentions only' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'notifications-mentions');
});

test('notifications, new account', async ({ page }) => {
  const user = await createUser();
  await signInForCapture(page, user);
  await page.goto('/notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await followUser(await createUser('حديقة'), user);
  await page.reload();
  await expect(page.getByRole('article')).toBeVisible();
  await captureScreen(page, 'notifications-right-to-left-name');

  await captureFallbacks(page, 'notifications', '/notifications?*');
});

test('notification settings', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'Mentions' }).click();
  await page.getByRole('switch', { name: 'Replies' }).click();
  await captureScreen(page, 'settings-notifications');

  await page.evaluate('fakePush.isPermissionDenied = true');
  await page.getByRole('switch', { name: 'Likes' }).click();
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');

  await page.route(`${BACKEND_URL}/push/status`, (route) =>
    route.fulfill({ json: { isAvailable: false } }),
  );
  await page.reload();
  await expect(page.getByText('Alerts are unavailable')).toBeVisible();
  await captureScreen(page, 'settings-notifications-unavailable');

  await captureFallbacks(page, 'settings-notifications', '/push/status');
});
