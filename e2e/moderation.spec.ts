import type { Page } from '@playwright/test';

import { disconnectBackend, signIn } from './support/app';
import { NETWORK_URL } from './support/environment';
import {
  controlNetwork,
  createPost,
  createReaderAndAuthor,
  createUser,
  followUser,
  postJson,
  putRecords,
} from './support/network';
import { expect, test } from './support/test';
import {
  buildNumberedPosts,
  expectTopPost,
  getFollowingList,
  scrollToPost,
} from './support/timeline';

function getFollowingPosts(page: Page) {
  return getFollowingList(page).getByRole('article');
}

test(
  "muting reposts on a profile removes them from Following and keeps the person's posts",
  { tag: '@acceptance' },
  async ({ page }) => {
    const { reader, author } = await createReaderAndAuthor();
    const subject = await createPost(await createUser('Noor'), 'A reposted post');
    const ownPost = await createPost(author, 'An own post');
    await putRecords(author, 'app.bsky.feed.repost', [{ subject }, { subject: ownPost }]);
    await signIn(page, reader);
    await expect(getFollowingPosts(page)).toHaveCount(2);

    await page.getByText(`@${author.handle}`).click();
    await page.getByRole('button', { name: 'Profile options' }).click();
    await page.getByRole('button', { name: 'Mute reposts' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(getFollowingPosts(page)).toHaveText([/An own post/]);
    await disconnectBackend(page);
    await page.reload();
    await expect(getFollowingPosts(page)).toHaveText([/An own post/]);
  },
);

test('a mute and its undo keep the post being read in place', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const mutedAuthor = await createUser('Noor');
  await followUser(reader, mutedAuthor);
  const posts = buildNumberedPosts(0, 49);
  for (const [parity, user] of [author, mutedAuthor].entries()) {
    const ownPosts = posts.filter((_post, number) => number % 2 === parity);
    await putRecords(user, 'app.bsky.feed.post', ownPosts);
  }
  await signIn(page, reader);
  await expectTopPost(page, { number: 49 });
  const topPost = await scrollToPost(page, 30);
  const mutedPost = getFollowingPosts(page).filter({ hasText: 'Entry 29.' });

  await mutedPost.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: `Mute @${mutedAuthor.handle}` }).click();
  await expect(mutedPost).toBeHidden();
  await expectTopPost(page, topPost);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(mutedPost).toBeVisible();
  await expectTopPost(page, topPost);
});

test('a mute made in another app reaches the cached posts at launch', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPost(author, 'By the muted account');
  await createPost(reader, 'By the reader');
  await signIn(page, reader);
  await expect(getFollowingPosts(page)).toHaveCount(2);

  const muteUrl = `${NETWORK_URL}/xrpc/app.bsky.graph.muteActor`;
  await postJson(muteUrl, { actor: author.did }, reader.accessJwt);
  await page.reload();

  await expect(getFollowingPosts(page)).toHaveText([/By the reader/]);
});

test('a muted word hides a cached post behind a row', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPost(author, 'soup and/or kale');
  await signIn(page, reader);
  await expect(getFollowingPosts(page)).toHaveCount(1);

  await page.goto('/mute-word');
  await page.getByLabel('Word, phrase or hashtag').fill('Kale');
  await page.getByRole('button', { name: 'Mute', exact: true }).click();

  await expect(page.getByText('Hidden: muted word')).toBeVisible();
});

test("a report of a post reaches the network's moderators", async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const subject = await createPost(author, 'Win a prize');
  await signIn(page, reader);

  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Details').fill('Posted forty times');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
  const { reports } = await controlNetwork('listReports', { did: reader.did });
  expect(reports).toMatchObject([
    { subject, reasonType: 'com.atproto.moderation.defs#reasonSpam', reason: 'Posted forty times' },
  ]);
});
