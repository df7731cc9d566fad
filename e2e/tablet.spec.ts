import { maya, signIn } from './support/app';
import { TABLET } from './support/environment';
import { createReaderAndAuthor } from './support/network';
import { expect, test } from './support/test';
import {
  createNumberedPosts,
  expectTopPost,
  getFollowingList,
  scrollToPost,
} from './support/timeline';

const PORTRAIT = { width: 820, height: 1180 };
const NARROW_SPLIT_VIEW = { width: 375, height: 820 };

test.use({ viewport: TABLET.viewport });

async function openFollowingAtPost(page, number: number) {
  const { reader, author } = await createReaderAndAuthor();
  await createNumberedPosts(author, 1, 80);
  await signIn(page, reader);
  return scrollToPost(page, number);
}

test('a thread opens beside Following, which stays where it is', async ({ page }) => {
  const topPost = await openFollowingAtPost(page, 50);

  await getFollowingList(page).getByText('Entry 48.').click();

  await expect(page.getByRole('heading', { name: 'Thread' })).toBeVisible();
  await expectTopPost(page, topPost);
});

test('rotation and split view keep the position', async ({ page }) => {
  const topPost = await openFollowingAtPost(page, 50);

  for (const size of [PORTRAIT, NARROW_SPLIT_VIEW, TABLET.viewport]) {
    await page.setViewportSize(size);

    await expect(page.getByText('Pick a post')).toBeVisible({ visible: size === TABLET.viewport });
    await expectTopPost(page, topPost);
  }
});

test('rotation keeps an unsent message', async ({ page }) => {
  await signIn(page, maya);
  await page.getByRole('button', { name: /^Chats/ }).click();
  await page.getByRole('button', { name: /^Priya Raman/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('The proofs are');

  await page.setViewportSize(PORTRAIT);

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeHidden();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('The proofs are');
});
