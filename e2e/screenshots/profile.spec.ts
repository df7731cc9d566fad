import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { addAccount, getProfileTab, openAccountsSheet, switchAccount } from '../support/accounts';
import { disconnectBackend, jonas, maya } from '../support/app';
import { controlNetwork, createUser } from '../support/network';
import { openProfile } from '../support/profile';
import { expect, test } from '../support/test';

test('own profile', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await getProfileTab(page).click();
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await captureScreen(page, 'profile-own');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen(page, 'profile-edit');
  await page.getByLabel('Display name').fill('Maya Okafor, '.repeat(6));
  await captureScreen(page, 'profile-edit-invalid');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'profile-edit-discard');
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Followers' }).click();
  await expect(page.getByRole('button', { name: '@joy.test' })).toBeVisible();
  await captureScreen(page, 'profile-followers');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByTestId('profile-list').hover();
  await page.mouse.wheel(0, 900);
  await captureScreen(page, 'profile-scrolled');
  await page.getByRole('tab', { name: 'Media' }).click();
  await expect(page.getByRole('button', { name: /^Image\./ }).first()).toBeVisible();
  await captureScreen(page, 'profile-media');

  await disconnectBackend(page);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('other profiles', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });

  for (const [username, name, expectedText] of [
    ['wilhelmina', 'long-name', 'Follows you'],
    ['brad', 'muted', 'Muted'],
    ['gary', 'blocked', 'You have blocked this account'],
    ['victor', 'blocked-by', 'This account has blocked you'],
    ['prizedraw', 'suspended', 'Account suspended'],
    ['jonas', 'other', 'Follows you'],
  ]) {
    await openProfile(page, `${username}.test`);
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
    await captureScreen(page, `profile-${name}`);
  }
  await page.getByRole('button', { name: 'Profile options' }).click();
  await captureScreen(page, 'profile-menu');
});

test('profile, without content', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await openProfile(page, 'nobody.test');
  await expect(page.getByText('Account not found')).toBeVisible();
  await captureScreen(page, 'profile-missing');

  await failRequests(page, '/profiles/**');
  await getProfileTab(page).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'profile-error');

  await stallRequests(page, '/profiles/**');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'profile-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No posts to show')).toBeVisible();
  await captureScreen(page, 'profile-empty');

  await page.getByRole('button', { name: 'Followers' }).click();
  await expect(page.getByText('No followers yet')).toBeVisible();
  await captureScreen(page, 'profile-followers-empty');
  await captureFallbacks(page, 'profile-followers', '/profiles/*/connections/*');
});

test('accounts', async ({ page }) => {
  const revokedUser = await createUser('Book Club');
  await signInForCapture(page, maya, { cloudSync: false });
  await addAccount(page, jonas);
  await addAccount(page, revokedUser);
  await controlNetwork('expire', { did: revokedUser.did, kind: 'refreshToken' });
  await controlNetwork('expire', { did: revokedUser.did, kind: 'accessToken' });
  await page.reload();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await switchAccount(page, revokedUser);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await captureScreen(page, 'accounts-sign-in-again');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await openAccountsSheet(page);
  await expect(page.getByRole('radio', { name: 'unread' })).toBeVisible();
  await captureScreen(page, 'accounts');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreen(page, 'accounts-sign-out');
});
