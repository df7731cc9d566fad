import { captureScreen, failRequests, signInForCapture } from './capture';
import { maya, submitSignInForm, twoFactorUser } from '../support/app';
import { expect, test } from '../support/test';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByLabel('Handle or email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitSignInForm(page, { ...maya, password: 'incorrect' });
  await expect(page.getByText('Wrong handle or password')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await submitSignInForm(page, twoFactorUser);
  await expect(page.getByLabel('Code from your email')).toBeVisible();
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreen(page, 'sign-in-code-and-server');
});

test('sign in again', async ({ page }) => {
  await signInForCapture(page, maya);
  await failRequests(page, '/position/*', 'SESSION_REVOKED');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await captureScreen(page, 'sign-in-again');
});
