import { disconnectBackend, setForeground, signIn } from './support/app';
import { createReaderAndAuthor } from './support/network';
import { expect, test } from './support/test';
import {
  createNumberedPosts,
  expectTopPost,
  readUntilPost,
  scrollToPost,
} from './support/timeline';

/** With 150 posts, the 40th from the top. */
const FORTIETH_POST = 111;

let author;

test.beforeEach(async ({ page }) => {
  const users = await createReaderAndAuthor();
  author = users.author;
  await createNumberedPosts(author, 1, 150);
  await signIn(page, users.reader);
});

test(
  'a relaunch opens on the 40th post, at the same offset',
  { tag: '@acceptance' },
  async ({ page }) => {
    const savedPost = await readUntilPost(page, FORTIETH_POST);

    await page.reload();

    await expectTopPost(page, savedPost);
    await expect(page.getByText('You stopped here')).toBeAttached();
    await expect(page.getByRole('button', { name: '39 new posts' })).toBeVisible();
  },
);

test('a relaunch without the backend shows the saved post, twice and two days later', async ({
  page,
}) => {
  const savedPost = await readUntilPost(page, FORTIETH_POST);
  await disconnectBackend(page);

  for (const elapsedHours of [0, 0, 48]) {
    await page.clock.setSystemTime(Date.now() + elapsedHours * 3_600_000);
    await page.reload();

    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await expectTopPost(page, savedPost);
  }
});

test('200 posts that arrive while a thread is open leave the viewport alone', async ({ page }) => {
  const savedPost = await readUntilPost(page, 121);
  await page.getByText('Entry 120.').click();
  await setForeground(page, false);
  await createNumberedPosts(author, 151, 350);

  await Promise.all([page.waitForResponse(/recount=true/), setForeground(page, true)]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: '229 new posts' })).toBeVisible();
  await expectTopPost(page, savedPost);
});

test('new posts do not move a list that is at its top', async ({ page }) => {
  await expectTopPost(page, { number: 150 });
  await setForeground(page, false);
  await createNumberedPosts(author, 151, 155);

  await setForeground(page, true);

  await expect(page.getByRole('button', { name: '5 new posts' })).toBeVisible();
  await expectTopPost(page, { number: 150, top: 0 });
});

test('backgrounding saves a scroll at once', async ({ page }) => {
  await scrollToPost(page, 130);

  await setForeground(page, false);
  await page.reload();

  await expectTopPost(page, { number: 130 });
});

test('the jump to the top can be undone', async ({ page }) => {
  const savedPost = await readUntilPost(page, FORTIETH_POST);
  await page.getByRole('button', { name: '39 new posts' }).click();
  await expectTopPost(page, { number: 150 });

  await page.getByRole('button', { name: 'Back to where you were' }).click();

  await expectTopPost(page, savedPost);
});

test('the jump to the top saves no position', async ({ page }) => {
  const savedPost = await readUntilPost(page, FORTIETH_POST);
  await page.getByRole('button', { name: '39 new posts' }).click();
  await expectTopPost(page, { number: 150 });

  await setForeground(page, false);
  await page.reload();

  await expectTopPost(page, savedPost);
});

test('a tab switch keeps the viewport', async ({ page }) => {
  const savedPost = await readUntilPost(page, FORTIETH_POST);

  await page.getByRole('button', { name: 'Explore', exact: true }).click();
  await page.getByRole('button', { name: 'Home', exact: true }).click();

  await expectTopPost(page, savedPost);
});

test('scrolling down loads older pages until the end', async ({ page }) => {
  await scrollToPost(page, 6);

  await expect(page.getByText("That's as far back as it goes")).toBeAttached();
});
