import { beforeEach, describe, expect, it } from 'vitest';

import { getCatchUpItems, runCatchUp } from '../support/catch-up.js';
import { expectError } from '../support/expect-error.js';
import {
  createReaderAndAuthor,
  getFollowingPage,
  getPositionQuery,
  getPostTexts,
} from '../support/following.js';
import { putPreferences } from '../support/preferences.js';
import {
  createFollow,
  createLike,
  createPost,
  createReply,
  createRepost,
} from '../support/records.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';
import { buildMutedWordPreference } from '../support/views.js';

let reader, author;

beforeEach(async () => {
  ({ reader, author } = await createReaderAndAuthor());
});

async function createFollowedAccount() {
  const account = await createTestAccount();
  await createFollow(reader, account);
  return account;
}

async function createPosition() {
  await createPost(author, 'already read');
  return getPositionQuery((await getFollowingPage(reader)).items[0]);
}

function createLinkPost(user, text, uri) {
  const external = { uri, title: 'Night trains', description: '' };
  return createPost(user, text, { embed: { $type: 'app.bsky.embed.external', external } });
}

describe('catch-up digest', () => {
  it('counts the posts and reposts above the position by person', async () => {
    const otherAuthor = await createFollowedAccount();
    const position = await createPosition();
    await createPost(author, 'first');
    await createRepost(otherAuthor, await createPost(author, 'second'));

    const { digest } = await runCatchUp(reader, { position });

    expect(digest).toMatchObject({ postCount: 3, since: position.sortedAt, isTruncated: false });
    expect(digest.people).toMatchObject([
      { actor: { did: author.did }, postCount: 2 },
      { actor: { did: otherAuthor.did }, postCount: 1 },
    ]);
  });

  it('is empty if the position is the newest post', async () => {
    const { digest } = await runCatchUp(reader, { position: await createPosition() });

    expect(digest.postCount).toBe(0);
  });

  it('covers the last 24 hours if there is no position', async () => {
    const createdAt = new Date(Date.now() - 25 * 3_600_000).toISOString();
    await createPost(author, 'yesterday', { createdAt });
    await createPost(author, 'today');

    expect((await runCatchUp(reader)).digest.postCount).toBe(1);
  });

  it('omits replies if Following does', async () => {
    await createReply(author, 'reply', await createPost(author, 'root'));

    expect((await runCatchUp(reader, { includeReplies: false })).digest.postCount).toBe(1);
  });

  it('ranks links by the count of different sharers, ignoring tracking parameters', async () => {
    const otherAuthor = await createFollowedAccount();
    await createLinkPost(author, 'shared', 'https://example.com/trains');
    await createLinkPost(otherAuthor, 'shared', 'https://www.example.com/trains/?utm_source=mail');
    for (const text of ['one', 'two', 'three']) {
      await createLinkPost(author, text, 'https://example.com/shop');
    }

    const { digest } = await runCatchUp(reader);

    expect(digest.links).toMatchObject([
      { link: { uri: expect.stringContaining('/trains') }, sharerCount: 2 },
      { link: { uri: 'https://example.com/shop' }, sharerCount: 1 },
    ]);
  });

  it('highlights neither a post with a muted word nor its link', async () => {
    await putPreferences(reader, [buildMutedWordPreference('spoilers')]);
    await createLinkPost(author, 'spoilers ahead', 'https://example.com/finale');

    const catchUp = await runCatchUp(reader);

    expect(catchUp.digest).toMatchObject({ postCount: 1, links: [] });
    expect((await getCatchUpItems(reader, catchUp, { section: 'mostLiked' })).items).toEqual([]);
  });
});

describe('catch-up items', () => {
  async function listTexts(query) {
    return getPostTexts(await getCatchUpItems(reader, await runCatchUp(reader), query));
  }

  it('lists each post once, most liked first', async () => {
    const likedPost = await createPost(author, 'liked');
    await createLike(reader, likedPost);
    await createRepost(await createFollowedAccount(), likedPost);
    await createPost(author, 'unliked');

    expect(await listTexts({ section: 'mostLiked' })).toEqual(['liked', 'unliked']);
  });

  it('lists the posts of other people with at most two posts', async () => {
    await createPost(await createFollowedAccount(), 'rare');
    await createPost(reader, 'own');
    for (const text of ['one', 'two', 'three']) await createPost(author, text);

    expect(await listTexts({ section: 'rarePosters' })).toEqual(['rare']);
  });

  it("lists one person's posts and reposts", async () => {
    const otherAuthor = await createFollowedAccount();
    await createPost(author, 'other');
    await createRepost(otherAuthor, await createPost(author, 'reposted'));
    await createPost(otherAuthor, 'written');

    expect(await listTexts({ actorDid: otherAuthor.did })).toEqual(['written', 'reposted']);
  });

  it('lists the posts that share a link', async () => {
    await createLinkPost(author, 'trains', 'https://example.com/trains#top');
    await createLinkPost(author, 'shop', 'https://example.com/shop');

    expect(await listTexts({ linkUri: 'https://example.com/trains' })).toEqual(['trains']);
  });

  it("refuses another account's catch-up", async () => {
    const { id } = await runCatchUp(reader);
    const { api } = await createTestUser();

    expectError(await api.get(`/catch-ups/${id}/items`), 404, 'NOT_FOUND');
    expectError(await api.post(`/catch-ups/${id}/scan`), 404, 'NOT_FOUND');
  });
});
