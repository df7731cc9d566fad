import type { Page } from '@playwright/test';

import { signIn } from './support/app';
import { createUser } from './support/network';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await signIn(page, await createUser());
  await page.getByRole('button', { name: 'Explore', exact: true }).click();
});

function getPost(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text }).first();
}

test('searches posts, users and hashtags, and remembers the search', async ({ page }) => {
  const searchField = page.getByRole('searchbox');

  await searchField.fill('sleeper');
  await expect(getPost(page, 'sleeper')).toBeVisible();
  const latestRequest = page.waitForRequest(/\/search\/posts\?.*sort=latest/);
  await page.getByRole('tab', { name: 'Latest' }).click();
  await latestRequest;

  await page.getByRole('radio', { name: 'Users' }).click();
  await searchField.fill('\u202A@Jonas.test\u202C');
  await expect(page.getByRole('button', { name: 'Jonas Berg, @jonas.test' })).toBeVisible();

  await page.getByRole('radio', { name: 'Hashtags' }).click();
  await searchField.fill('#auro');
  await page.getByRole('button', { name: '#aurora Trending' }).click();
  await expect(page.getByRole('heading', { name: '#aurora' })).toBeVisible();
  await expect(getPost(page, '#aurora')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Search hashtags for #auro' }).click();
  await expect(page.getByRole('radio', { name: 'Hashtags' })).toBeChecked();
});

test('previews a suggested feed and pins it to Home', async ({ page }) => {
  await page.getByRole('button', { name: /^Landscapes,/ }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Pin Landscapes' }).click();
  await page.getByRole('button', { name: 'Home', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Landscapes' })).toBeVisible();
});

test('pressing the Explore tab again leaves the search', async ({ page }) => {
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No posts found')).toBeVisible();

  await page.getByRole('button', { name: 'Explore', exact: true }).click();

  await expect(page.getByText('Trending hashtags')).toBeVisible();
});

test('opens the target of a pasted link', async ({ page }) => {
  await page.getByRole('searchbox').fill('https://bsky.app/hashtag/caturday');

  await expect(getPost(page, '#caturday')).toBeVisible();
  await expect(page.getByRole('heading', { name: '#caturday' })).toBeVisible();
});
