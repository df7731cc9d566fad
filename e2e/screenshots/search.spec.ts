import type { Page } from '@playwright/test';

import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { captureWithText } from './captureWithText';
import { disconnectBackend, maya } from '../support/app';
import { BACKEND_URL } from '../support/environment';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => signInForCapture(page, maya, { cloudSync: false }));

async function captureLoading(page: Page, name: string) {
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, name);
}

async function answerWithoutItems(page: Page, path: string) {
  await page.route(`${BACKEND_URL}${path}`, (route) => route.fulfill({ json: { items: [] } }));
}

test('explore', async ({ page }) => {
  await page.getByRole('button', { name: 'Explore', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Deserts,/ })).toBeAttached();
  await captureWithText(page, 'New sleeper routes', 'explore');

  await page.getByRole('button', { name: 'See all: Suggested feeds' }).click();
  await captureScreen(page, 'suggested-feeds');

  await failRequests(page, '/explore/hashtags');
  await page.goto('/explore');
  await captureWithText(page, "Couldn't load these", 'explore-section-error');

  await answerWithoutItems(page, '/explore/hashtags');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Trending hashtags')).toBeHidden();
  await captureScreen(page, 'explore-without-trends');
});

test('explore, without content', async ({ page }) => {
  await stallRequests(page, '/explore/*');
  await page.getByRole('button', { name: 'Explore', exact: true }).click();
  await captureLoading(page, 'explore-loading');

  await failRequests(page, '/explore/*');
  await page.reload();
  await captureWithText(page, "Couldn't load this", 'explore-error');

  await answerWithoutItems(page, '/explore/*');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureWithText(page, 'Find something new', 'explore-empty');

  await disconnectBackend(page);
  await page.reload();
  await captureWithText(page, 'No connection', 'explore-offline');
});

test('search', async ({ page }) => {
  await page.goto('/explore');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('train');
  await searchField.press('Enter');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'search-posts');

  await page.getByRole('radio', { name: 'Users' }).click();
  await searchField.fill('r');
  await searchField.press('Enter');
  await captureWithText(page, '@priya', 'search-users');

  await page.getByRole('radio', { name: 'Hashtags' }).click();
  await searchField.fill('night');
  await searchField.press('Enter');
  await captureWithText(page, '#NightTrains', 'search-hashtags');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await captureWithText(page, 'Recent searches', 'search-recent');

  await page.goto('/hashtag/mapmaking?author=maya.test');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'hashtag');
});

test('search, without content', async ({ page }) => {
  await page.goto('/search?q=zeppelin');
  await captureWithText(page, 'No posts found', 'search-empty');

  await stallRequests(page, '/search/posts*');
  await page.getByRole('tab', { name: 'Latest' }).click();
  await captureLoading(page, 'search-loading');

  await failRequests(page, '/search/actors*');
  await page.getByRole('radio', { name: 'Users' }).click();
  await captureWithText(page, "Couldn't load this", 'search-error');

  await disconnectBackend(page);
  await page.getByRole('radio', { name: 'Hashtags' }).click();
  await captureWithText(page, 'No connection', 'search-offline');
});

test('links', async ({ page }) => {
  await page.goto('/starter-pack/maya.test/3kaaa');
  await captureWithText(page, 'This is a starter pack', 'link-starter-pack');

  await page.goto('/starter-pack-short/unknown');
  await captureWithText(page, 'This link leads nowhere', 'link-unknown');

  await page.goto('/no/such/page');
  await captureWithText(page, "There's nothing here", 'not-found');
});
