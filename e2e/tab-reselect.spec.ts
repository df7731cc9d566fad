import type { Page } from '@playwright/test';

import { signIn } from './support/app';
import { createReaderAndAuthor } from './support/network';
import { expect, test } from './support/test';
import { createNumberedPosts, expectTopPost, scrollToPost } from './support/timeline';

async function openFollowingAtPost(page: Page, number: number) {
  const { reader, author } = await createReaderAndAuthor();
  await createNumberedPosts(author, 1, 40);
  await signIn(page, reader);
  return scrollToPost(page, number);
}

function pressTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}

test('pressing Home on Following jumps to the top, and can be undone', async ({ page }) => {
  const savedPost = await openFollowingAtPost(page, 20);

  await pressTab(page, 'Home');
  await expectTopPost(page, { number: 40 });

  await page.getByRole('button', { name: 'Back to where you were' }).click();
  await expectTopPost(page, savedPost);
});

test('pressing Home on a pushed screen returns to the same post', async ({ page }) => {
  const savedPost = await openFollowingAtPost(page, 20);
  await page.getByRole('button', { name: 'Manage feeds' }).click();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();

  await pressTab(page, 'Home');

  await expect(page.getByRole('button', { name: '20 new posts' })).toBeVisible();
  await expectTopPost(page, savedPost);
});
