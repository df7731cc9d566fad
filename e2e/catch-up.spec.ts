import type { Page } from '@playwright/test';

import { signIn } from './support/app';
import { createReaderAndAuthor } from './support/network';
import { expect, test } from './support/test';
import { createNumberedPosts, expectTopPost, readUntilPost } from './support/timeline';

/** Stops at post 20 of 40, lets 600 more arrive, and opens their digest. */
async function openCatchUp(page: Page) {
  const { reader, author } = await createReaderAndAuthor();
  await createNumberedPosts(author, 1, 40);
  await signIn(page, reader);
  const savedPost = await readUntilPost(page, 20);
  await createNumberedPosts(author, 41, 640);
  await page.getByRole('button', { name: 'Catch up' }).click();
  await expect(page.getByRole('heading', { name: '620 posts' })).toBeVisible();
  return savedPost;
}

test("reading a person's new posts leaves the position alone", async ({ page }) => {
  const savedPost = await openCatchUp(page);

  await page.getByRole('button', { name: 'Ash Lindqvist, 620 posts' }).click();
  await expect(page.getByRole('heading', { name: 'Ash Lindqvist' })).toBeVisible();
  await expect(page.getByRole('article', { name: /Entry 640\./ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectTopPost(page, savedPost);
});

test('marking as read goes to the newest post, and can be undone', async ({ page }) => {
  const savedPost = await openCatchUp(page);

  await page.getByRole('button', { name: 'Mark as read and go to top' }).click();
  await expectTopPost(page, { number: 640 });
  await page.getByRole('button', { name: 'Catch up' }).click();
  await expect(page.getByText("You're all caught up")).toBeVisible();

  await page.getByRole('button', { name: 'Back to Home' }).click();
  await page.getByRole('button', { name: 'Back to where you were' }).click();
  await expectTopPost(page, savedPost);
  await page.getByRole('button', { name: 'Catch up' }).click();
  await expect(page.getByRole('heading', { name: '620 posts' })).toBeVisible();
});
