import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { disconnectBackend, maya } from '../support/app';
import { NETWORK_URL } from '../support/environment';
import { controlNetwork, createPost, createUser, postJson, putRecords } from '../support/network';
import { findSeedPost } from '../support/savedPosts';
import { expect, test } from '../support/test';
import { createReply, openThread, scrollThread } from '../support/threads';

test('thread', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await openThread(page, await findSeedPost('When does a hill become a mountain'));
  await expect(page.getByTestId('highlighted-reply')).toBeVisible();
  await scrollThread(page, 5000);
  await expect(page.getByRole('button', { name: 'Show more replies' })).toBeVisible();
  await captureScreen(page, 'thread-deep');

  await openThread(page, await findSeedPost('Are you sure you were meant to post this'));
  await expect(page.getByTestId('focused-post')).toBeVisible();
  await captureScreen(page, 'thread-deleted-parent');

  await openThread(page, await findSeedPost('The metro map lies about every distance'));
  await expect(page.getByTestId('highlighted-reply')).toBeVisible();
  await captureScreen(page, 'thread');

  await stallRequests(page, '/threads/*');
  await page.getByTestId('highlighted-reply').getByRole('article').press('Enter');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await captureScreen(page, 'thread-loading');

  await failRequests(page, '/threads/*');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'thread-error');

  await disconnectBackend(page);
  await page.goto('/');
  await page.getByRole('article').first().press('Enter');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'thread-offline');
});

test('thread, restricted', async ({ page }) => {
  const names = ['Robin Vale', 'Ash Lindqvist', 'Bo Keller', 'Cleo Marsh', 'Dev Anand'];
  const [reader, author, blocked, muted, friend] = await Promise.all(names.map(createUser));
  await putRecords(reader, 'app.bsky.graph.block', [{ subject: blocked.did }]);
  await postJson(
    `${NETWORK_URL}/xrpc/app.bsky.graph.muteActor`,
    { actor: muted.did },
    reader.accessJwt,
  );
  await putRecords(
    author,
    'app.bsky.graph.follow',
    [blocked, muted, friend].map(({ did }) => ({ subject: did })),
  );
  const root = await createPost(author, 'The allotment committee has voted on the hedge.');
  await createReply(friend, 'About time. Is it staying?', root);
  await createReply(blocked, 'I demand a recount.', root);
  await createReply(muted, 'A few thoughts on hedges, part 1 of 40.', root);
  const hiddenReply = await createReply(friend, 'Selling a strimmer, barely used.', root);
  const collection = 'app.bsky.feed.threadgate';
  const record = {
    $type: collection,
    post: root.uri,
    allow: [{ $type: `${collection}#followingRule` }],
    hiddenReplies: [hiddenReply.uri],
    createdAt: new Date().toISOString(),
  };
  const rkey = root.uri.split('/').at(-1);
  await controlNetwork('putRecords', { records: [{ did: author.did, collection, rkey, record }] });

  await signInForCapture(page, reader);
  await openThread(page, root);
  await expect(page.getByText('The author has limited who can reply.')).toBeVisible();
  await captureScreen(page, 'thread-restricted');

  await controlNetwork('deleteRecord', root);
  await page.reload();
  await expect(page.getByText('Post unavailable')).toBeVisible();
  await captureScreen(page, 'thread-deleted');
});
