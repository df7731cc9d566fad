import type { Page } from '@playwright/test';

import { stallRequests } from './screenshots/capture';
import { disconnectBackend, signIn } from './support/app';
import { createFeed, pinFeeds } from './support/feeds';
import { controlNetwork, createReaderAndAuthor, createUser } from './support/network';
import { expect, test } from './support/test';
import { createNumberedPosts, expectTopPost, scrollToPost } from './support/timeline';
import { swipeLeft } from './support/touch';

async function signInWithPinnedFeeds(page: Page) {
  const [{ reader, author }, creator] = await Promise.all([createReaderAndAuthor(), createUser()]);
  await createNumberedPosts(author, 1, 30);
  const feedUris = [await createFeed(creator, 'Maps', 30), await createFeed(creator, 'Trains', 1)];
  await pinFeeds(reader, feedUris);
  await signIn(page, reader);
  await expectFeedTabs(page, ['Following', 'Maps', 'Trains']);
  return { reader, creator, feedUris };
}

async function expectFeedTabs(page: Page, names: string[]) {
  await expect(page.getByRole('tablist', { name: 'Pinned feeds' }).getByRole('tab')).toHaveText(
    names,
  );
}

test('each feed keeps its scroll offset across swipes and taps', async ({ page }) => {
  await signInWithPinnedFeeds(page);
  const followingPost = await scrollToPost(page, 20);
  const mapsPost = page.getByText('Item 12 in Maps');

  await swipeLeft(page);
  await expect(page.getByRole('tab', { name: 'Maps', selected: true })).toBeVisible();
  await page.getByText('Item 1 in Maps').hover();
  await page.mouse.wheel(0, 1200);
  await expect(mapsPost).toBeInViewport();

  await page.getByRole('tab', { name: 'Following' }).click();
  await expect(mapsPost).not.toBeInViewport();
  await expectTopPost(page, followingPost);
  await page.getByRole('tab', { name: 'Maps' }).click();
  await expect(mapsPost).toBeInViewport();
});

test('reordering changes the strip, also offline after a restart, and leaves Following still', async ({
  page,
}) => {
  await signInWithPinnedFeeds(page);
  const followingPost = await scrollToPost(page, 20);

  await page.getByRole('button', { name: 'Manage feeds' }).click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    page.getByRole('button', { name: 'Move Trains up' }).click(),
  ]);
  await page.getByRole('button', { name: 'Back' }).click();

  await expectFeedTabs(page, ['Following', 'Trains', 'Maps']);
  await expectTopPost(page, followingPost);
  await disconnectBackend(page);
  await page.reload();
  await expectFeedTabs(page, ['Following', 'Trains', 'Maps']);
});

test('a tap on the Home tab scrolls the selected feed to its top', async ({ page }) => {
  await signInWithPinnedFeeds(page);
  await page.getByRole('tab', { name: 'Maps' }).click();
  await page.getByText('Item 1 in Maps').hover();
  await page.mouse.wheel(0, 1200);
  await expect(page.getByText('Item 12 in Maps')).toBeInViewport();

  await page.getByRole('button', { name: 'Home', exact: true }).click();

  await expect(page.getByText('Item 1 in Maps')).toBeInViewport();
});

test('a mute and its undo apply to a feed without fetching it again', async ({ page }) => {
  const { creator } = await signInWithPinnedFeeds(page);
  const post = page.getByRole('article', { name: /Item 1 in Trains/ });
  await page.getByRole('tab', { name: 'Trains' }).click();
  await post.getByRole('button', { name: 'Post options' }).click();
  await stallRequests(page, '/feeds/*/items*');

  await page.getByRole('button', { name: `Mute @${creator.handle}` }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(post).toBeVisible();
});

test('unpinning the selected feed returns to Following', async ({ page }) => {
  await signInWithPinnedFeeds(page);
  await page.getByRole('tab', { name: 'Maps' }).click();

  await page.getByRole('button', { name: 'Manage feeds' }).click();
  await page.getByRole('button', { name: 'Unpin Maps' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectFeedTabs(page, ['Following', 'Trains']);
  await expect(page.getByText('Entry 30.')).toBeInViewport();
});

test('a feed is pinned from its preview', async ({ page }) => {
  const { creator } = await signInWithPinnedFeeds(page);
  const feedUri = await createFeed(creator, 'Ferries', 1);

  await page.goto(`/feed?uri=${encodeURIComponent(feedUri.replace(creator.did, creator.handle))}`);
  await expect(page.getByText('Item 1 in Ferries')).toBeVisible();
  await page.getByRole('button', { name: 'Pin Ferries' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectFeedTabs(page, ['Following', 'Maps', 'Trains', 'Ferries']);
});

test('a failing feed generator affects only its own page', async ({ page }) => {
  const { reader, feedUris } = await signInWithPinnedFeeds(page);
  await controlNetwork('addFault', {
    type: 'error',
    status: 401,
    method: 'app.bsky.feed.getFeed',
    did: reader.did,
    params: { feed: feedUris[0] },
  });

  await page.getByRole('tab', { name: 'Maps' }).click();
  await expect(page.getByText("This feed isn't responding right now.")).toBeInViewport();

  await page.getByRole('tab', { name: 'Trains' }).click();
  await expect(page.getByText('Item 1 in Trains')).toBeInViewport();
});
