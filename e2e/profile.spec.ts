import path from 'node:path';

import { getProfileTab } from './support/accounts';
import { signIn } from './support/app';
import { ROOT_DIRECTORY } from './support/environment';
import { createPost, createReaderAndAuthor, createUser } from './support/network';
import { openProfile } from './support/profile';
import { expect, test } from './support/test';
import { createNumberedPosts } from './support/timeline';
import { swipeLeft } from './support/touch';

test('following an account adds the user to its followers', async ({ page }) => {
  const [user, target] = await Promise.all([createUser(), createUser('Ash')]);
  await signIn(page, user);
  await openProfile(page, target.handle);

  await page.getByRole('button', { name: 'Follow Ash' }).click();
  await page.getByRole('button', { name: '1 Follower' }).click();

  await expect(page.getByRole('button', { name: user.handle })).toBeVisible();
});

test("a block hides the account's posts until it is removed", async ({ page }) => {
  const [user, target] = await Promise.all([createUser(), createUser('Ash')]);
  await createPost(target, 'A post');
  await signIn(page, user);
  await openProfile(page, target.handle);

  await page.getByRole('button', { name: 'Profile options' }).click();
  await page.getByRole('button', { name: 'Block account' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText(`Blocked @${target.handle}`)).toBeVisible();
  await expect(page.getByRole('article')).toBeHidden();

  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByRole('article')).toBeVisible();
});

test('a swipe changes the tab and leaves the pinned tabs in place', async ({ page }) => {
  const user = await createUser();
  await createNumberedPosts(user, 1, 25);
  await signIn(page, user);
  await getProfileTab(page).click();
  await page.getByTestId('profile-list').getByRole('article').first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('button', { name: 'Edit profile' })).not.toBeInViewport();
  const repliesTab = page.getByRole('tab', { name: 'Replies' });
  await expect(repliesTab).toBeInViewport();
  const { y: pinnedTop } = await repliesTab.boundingBox();

  await swipeLeft(page);

  await expect(page.getByText('No replies to show')).toBeInViewport();
  await expect.poll(async () => (await repliesTab.boundingBox()).y).toBeCloseTo(pinnedTop, 0);
});

test('the own profile shows a repost and an unfollow made since the last visit', async ({
  page,
}) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPost(author, 'A post');
  await signIn(page, reader);
  await getProfileTab(page).click();
  await page.getByRole('button', { name: '1 Following' }).click();

  await page.getByRole('button', { name: 'Following Ash' }).click();
  await page.getByRole('button', { name: 'Home', exact: true }).click();
  await page.getByRole('button', { name: 'Repost', exact: true }).click();
  await Promise.all([
    page.waitForEvent('requestfinished', (request) => request.url().endsWith('/repost')),
    page.getByRole('dialog').getByRole('button', { name: 'Repost' }).click(),
  ]);
  await getProfileTab(page).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: '0 Following' })).toBeVisible();
  await expect(page.getByTestId('profile-list').getByRole('article')).toContainText('A post');
});

test("deleting a post lowers the profile's count", async ({ page }) => {
  const user = await createUser();
  await createPost(user, 'Posted in haste.');
  await signIn(page, user);
  await openProfile(page, user.handle);

  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByTestId('profile-list')).toContainText('0Posts');
});

test.describe('Edit profile', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, await createUser());
    await getProfileTab(page).click();
    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.getByLabel('Display name').fill('Robin Hale');
  });

  test('saves a name and a banner', async ({ page }) => {
    await page.getByRole('button', { name: 'Change banner' }).click();
    const fileChooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
    await expect(page.getByRole('button', { name: 'Change banner' }).locator('img')).toBeVisible();

    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Robin Hale' })).toBeVisible();
    const banner = page.getByRole('button', { name: 'View banner' }).locator('img');
    await expect
      .poll(() => banner.evaluate((image) => image.naturalWidth / image.naturalHeight))
      .toBeCloseTo(3, 1);
  });

  test('asks before it discards an edit', async ({ page }) => {
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByLabel('Display name')).toHaveValue('Robin Hale');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('heading', { name: 'Robin Vale' })).toBeVisible();
  });
});
