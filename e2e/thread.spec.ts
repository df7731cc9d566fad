import type { Page } from '@playwright/test';

import { signIn } from './support/app';
import { BACKEND_URL } from './support/environment';
import { createPost, createReaderAndAuthor, putRecords } from './support/network';
import { expect, test } from './support/test';
import { createReplyChain, openThread, scrollThread } from './support/threads';

const MAX_MOUNTED_POST_COUNT = 30;

function countMountedPosts(page: Page) {
  return page.getByTestId('thread').locator('article').count();
}

test('the focused post shows from the cache and stays still while its parents load', async ({
  page,
}) => {
  const { reader, author } = await createReaderAndAuthor();
  await createReplyChain([author], await createPost(author, 'The root.'), 3);
  await signIn(page, reader);
  const threadRequest = new Promise((resolve) => page.route(`${BACKEND_URL}/threads/*`, resolve));
  const focusedPost = page.getByTestId('focused-post');

  await page.getByText('Level 3.').click();
  await expect(focusedPost).toContainText('Level 3.');
  await focusedPost.hover();
  const initialBounds = await focusedPost.boundingBox();
  await (await threadRequest).continue();

  await expect(page.getByTestId('thread').getByText('Level 2.')).toBeInViewport();
  await focusedPost.hover();
  expect((await focusedPost.boundingBox()).y).toBeCloseTo(initialBounds.y, 0);
});

test('a thread of 1,000 replies scrolls with few mounted rows and a moving highlight', async ({
  page,
}) => {
  const { reader, author } = await createReaderAndAuthor();
  const root = await createPost(reader, 'The root.');
  const replies = Array.from({ length: 1000 }, (_, index) => ({
    text: `Answer ${index + 1}.`,
    reply: { root, parent: root },
    createdAt: new Date(Date.now() - 1_000_000 + index * 1000).toISOString(),
  }));
  await putRecords(author, 'app.bsky.feed.post', replies);
  await signIn(page, reader);
  const highlightedReply = page.getByTestId('highlighted-reply');

  await openThread(page, root);
  await expect(highlightedReply).toContainText('Answer 1.');
  await expect(async () => {
    await scrollThread(page, 50_000);
    await expect(highlightedReply).toContainText('Answer 1000.', { timeout: 200 });
  }).toPass({ intervals: [0] });

  expect(await countMountedPosts(page)).toBeLessThan(MAX_MOUNTED_POST_COUNT);
});

test('a thread 60 levels deep expands on demand with few mounted rows', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const root = await createPost(reader, 'The root.');
  await createReplyChain([author, reader], root, 60);
  await signIn(page, reader);
  const thread = page.getByTestId('thread');
  const moreButton = page.getByRole('button', { name: 'Show more replies' });

  await openThread(page, { uri: root.uri.replace(reader.did, reader.handle) });
  await expect(async () => {
    await scrollThread(page, 2000);
    if (await moreButton.isVisible()) await moreButton.click({ timeout: 1000 });
    await expect(thread.getByText('Level 60.')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await countMountedPosts(page)).toBeLessThan(MAX_MOUNTED_POST_COUNT);
});

test('a new reply appears highlighted, even below a long chain', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const root = await createPost(author, 'The root.');
  await createReplyChain([author], root, 5);
  await signIn(page, reader);
  await openThread(page, root);

  await page.getByRole('button', { name: 'Reply to Ash' }).click();
  await page.getByRole('textbox').fill('Well put.');
  await page.getByRole('button', { name: 'Post', exact: true }).click();

  await expect(page.getByTestId('highlighted-reply').getByText('Well put.')).toBeInViewport();
});
