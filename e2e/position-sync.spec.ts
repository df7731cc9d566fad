import { disconnectBackend, reconnectBackend, setForeground, signIn } from './support/app';
import { TABLET } from './support/environment';
import { controlNetwork, createReaderAndAuthor, putRecords } from './support/network';
import { expect, test } from './support/test';
import {
  buildNumberedPosts,
  collectAdjacentPostsUpTo,
  createNumberedPosts,
  expectTopPost,
  readUntilPost,
  scrollToPost,
  waitForPositionWrite,
} from './support/timeline';

const SAVED_POST = 61;
const TALL_TABLET = { ...TABLET, viewport: { width: 700, height: 2400 } };

let reader;
let author;
let savedPostRef;

test.beforeEach(async () => {
  ({ reader, author } = await createReaderAndAuthor());
  savedPostRef = (await createNumberedPosts(author, 1, 100))[SAVED_POST - 1];
});

test(
  "a second device opens on the first device's post",
  { tag: '@acceptance' },
  async ({ page, openDevice }) => {
    const tablet = await openDevice(TABLET);
    await signIn(tablet, reader);
    const savedPost = await readUntilPost(tablet, SAVED_POST);

    await signIn(page, reader);

    await expectTopPost(page, savedPost);
    await expect(page.getByText(/^on your tablet, /)).toBeAttached();
  },
);

const backlogScenarios = [
  { name: 'is unchanged', expectedNumber: SAVED_POST, expectedCount: '1,539' },
  {
    name: 'was deleted',
    expectedNumber: SAVED_POST - 1,
    expectedCount: '1,539',
    changeSavedPost: () => controlNetwork('deleteRecord', savedPostRef),
  },
  {
    name: 'was reposted',
    expectedNumber: SAVED_POST,
    expectedCount: '1,540',
    changeSavedPost: () => putRecords(author, 'app.bsky.feed.repost', [{ subject: savedPostRef }]),
  },
];

for (const { name, expectedNumber, expectedCount, changeSavedPost } of backlogScenarios) {
  test(`both devices open below 1,500 new posts when the saved post ${name}`, async ({
    page,
    openDevice,
  }) => {
    await signIn(page, reader);
    await readUntilPost(page, SAVED_POST);
    await createNumberedPosts(author, 101, 1600);
    await changeSavedPost?.();
    const tablet = await openDevice(TABLET);

    await page.reload();
    await signIn(tablet, reader);

    await expectTopPost(tablet, { number: expectedNumber });
    await expect(page.getByText(`Entry ${expectedNumber}.`)).toBeInViewport();
    await expect(tablet.getByRole('button', { name: `${expectedCount} new posts` })).toBeVisible();
  });
}

test('reading upward through 1,500 posts misses and repeats none', async ({ openDevice }) => {
  test.slow();
  const tablet = await openDevice(TALL_TABLET);
  await signIn(tablet, reader);
  await readUntilPost(tablet, SAVED_POST);
  await createNumberedPosts(author, 101, 1600);
  await tablet.reload();
  await expectTopPost(tablet, { number: SAVED_POST });

  const pairs = await collectAdjacentPostsUpTo(tablet, 1600);

  const firstNumber = Number.parseInt(pairs[0]);
  const expectedPairs = Array.from(
    { length: 1600 - firstNumber },
    (_, index) => `${firstNumber + index}-${firstNumber + index + 1}`,
  );
  expect(firstNumber).toBeLessThanOrEqual(SAVED_POST);
  expect(pairs).toEqual(expectedPairs);
});

test('a device whose clock is 3 hours fast follows later reading elsewhere', async ({
  page,
  openDevice,
}) => {
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await signIn(page, reader);
  await readUntilPost(page, SAVED_POST);
  await setForeground(page, false);
  await createNumberedPosts(author, 101, 1600);
  const tablet = await openDevice(TABLET);
  await signIn(tablet, reader);
  await expectTopPost(tablet, { number: SAVED_POST });
  const laterPost = await readUntilPost(tablet, 120);

  await setForeground(page, true);

  await expectTopPost(page, laterPost);
});

test('a reader who has scrolled is offered the other position, even after a local write', async ({
  page,
  openDevice,
}) => {
  const tablet = await openDevice(TABLET);
  await signIn(page, reader);
  await signIn(tablet, reader);
  const tabletPost = await readUntilPost(tablet, SAVED_POST);
  await readUntilPost(page, 90);

  await page.getByRole('button', { name: 'Continue from your tablet' }).click();

  await expectTopPost(page, tabletPost);
});

test('a position saved offline is sent after a restart', async ({ page, openDevice }) => {
  await signIn(page, reader);
  await expectTopPost(page, { number: 100 });
  await disconnectBackend(page);
  await scrollToPost(page, SAVED_POST);
  await setForeground(page, false);
  await page.reload();

  await Promise.all([waitForPositionWrite(page), reconnectBackend(page)]);

  const tablet = await openDevice(TABLET);
  await signIn(tablet, reader);
  await expectTopPost(tablet, { number: SAVED_POST });
});

test("a position beyond the network's history opens at the top", async ({ page, openDevice }) => {
  await signIn(page, reader);
  await readUntilPost(page, SAVED_POST);
  const oldestAt = buildNumberedPosts(80, 80)[0].createdAt;
  await controlNetwork('truncateTimeline', { did: reader.did, oldestAt });
  const tablet = await openDevice(TABLET);

  await signIn(tablet, reader);

  await expect(tablet.getByText("Couldn't find your spot")).toBeVisible();
  await expectTopPost(tablet, { number: 100 });
});
