import type { Page } from '@playwright/test';

import { submitSignInForm } from './app';
import type { Login } from './app';
import { expect } from './test';

export function getProfileTab(page: Page) {
  return page.getByRole('button', { name: 'Profile', exact: true });
}

/** Holds the Profile tab until the sheet opens. */
export async function openAccountsSheet(page: Page) {
  await getProfileTab(page).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Accounts' })).toBeInViewport();
  await page.mouse.up();
}

export async function addAccount(page: Page, login: Login) {
  await openAccountsSheet(page);
  await page.getByRole('button', { name: 'Add account' }).click();
  await submitSignInForm(page, login);
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
}

export async function switchAccount(page: Page, { handle }: Login) {
  await openAccountsSheet(page);
  await page.getByRole('radio', { name: handle }).click();
}
