import type { Page } from '@playwright/test';

import { BACKEND_URL } from './environment';
import { expect } from './test';
import accounts from '../../backend/dev/accounts.json';

/** Shared by all tests: read them, and use `createUser` for anything that writes. */
export const [maya, jonas, , twoFactorUser, noChatUser] = accounts;

export interface Login {
  handle: string;
  password: string;
}

export async function submitSignInForm(page: Page, { handle, password }: Login) {
  await page.getByLabel('Handle or email').fill(handle);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signIn(page: Page, login: Login) {
  await page.goto('/');
  await submitSignInForm(page, login);
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

export async function setForeground(page: Page, isForeground: boolean) {
  await page.evaluate(
    (visibilityState) => {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** Refuses every HTTP request to the backend. The app itself still loads, as on a phone. */
export async function disconnectBackend(page: Page) {
  await page.route(`${BACKEND_URL}/**`, (route) => route.abort('connectionrefused'));
}

export async function reconnectBackend(page: Page) {
  await page.unroute(`${BACKEND_URL}/**`);
}
