import { disconnectBackend, maya, signIn, submitSignInForm, twoFactorUser } from './support/app';
import { controlNetwork, createUser } from './support/network';
import { expect, test } from './support/test';

test('signing in with a pasted handle shows Following', async ({ page }) => {
  await signIn(page, { ...maya, handle: '\u202A@Maya.test\u202C' });

  await expect(page.getByText('Left the hut at four to catch this.')).toBeVisible();
});

test('a wrong password keeps the typed handle', async ({ page }) => {
  await page.goto('/');

  await submitSignInForm(page, { ...maya, password: 'incorrect' });

  await expect(page.getByText('Wrong handle or password')).toBeVisible();
  await expect(page.getByLabel('Handle or email')).toHaveValue(maya.handle);
});

test('an account with 2FA signs in with its code', async ({ page }) => {
  await page.goto('/');
  await submitSignInForm(page, twoFactorUser);

  await page.getByLabel('Code from your email').fill(twoFactorUser.authFactorToken);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an unreachable backend is reported as offline', async ({ page }) => {
  await disconnectBackend(page);
  await page.goto('/');

  await submitSignInForm(page, maya);

  await expect(page.getByRole('alert')).toContainText('Offline.');
});

test('a refused refresh asks to sign in again, which leads back to Home', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await controlNetwork('expire', { did: user.did, kind: 'refreshToken' });
  await controlNetwork('expire', { did: user.did, kind: 'accessToken' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();

  await submitSignInForm(page, user);

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
