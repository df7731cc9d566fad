import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from '@atproto/lex';
import { PasswordSession } from '@atproto/lex-password-session';
import { app } from '@bsky/sdk/lexicons';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import testLogins from '../../dev/accounts.json' with { type: 'json' };
import { startFakeNetwork } from '../../dev/network/fake-network.js';
import { generateHistory } from '../../dev/seed/content/history/generate-history.js';
import { WRITTEN_POSTS } from '../../dev/seed/content/written-posts.js';
import { seedNetwork } from '../../dev/seed/seed-network.js';
import { flattenThreads } from '../../dev/seed/seed-posts.js';

const seededAt = new Date();
let cacheDirectory;
let network;
let seedResult;

beforeAll(async () => {
  cacheDirectory = await mkdtemp(path.join(tmpdir(), 'dogear-seed-'));
  network = await startFakeNetwork({ port: 0 });
  seedResult = await seedNetwork(network.seedTarget, { seededAt, cacheDirectory });
});

afterAll(async () => {
  await network.close();
  await rm(cacheDirectory, { recursive: true });
});

async function getTimelinePosts({ handle, password, authFactorToken }) {
  const session = await PasswordSession.login({
    service: network.url,
    fetch: network.fetch,
    identifier: handle,
    password,
    authFactorToken,
  });
  const client = new Client(session, { service: `${network.settings.appViewDid}#bsky_appview` });
  const { feed } = await client.call(app.bsky.feed.getTimeline, { limit: 80 });
  return feed.map((item) => item.post);
}

it('gives equal identifiers for equal seededAt values, with a cold or a warm cache', async () => {
  const secondNetwork = await startFakeNetwork({ port: 0 });
  onTestFinished(() => secondNetwork.close());

  const secondResult = await seedNetwork(secondNetwork.seedTarget, { seededAt, cacheDirectory });

  expect(secondResult).toEqual(seedResult);
});

it('gives each post a different text', () => {
  const texts = flattenThreads([...WRITTEN_POSTS, ...generateHistory()]).map(
    ({ post }) => post.text,
  );

  expect(texts).toEqual([...new Set(texts)]);
});

it('dates every reply after its parent', () => {
  const invalidReplies = flattenThreads(WRITTEN_POSTS).filter(
    ({ post, parent }) => parent && post.minutesAgo >= parent.minutesAgo,
  );

  expect(invalidReplies).toEqual([]);
});

it('starts the timeline of each test login with a different post', async () => {
  const timelines = await Promise.all(testLogins.map(getTimelinePosts));

  expect(new Set(timelines.map(([firstPost]) => firstPost.uri)).size).toBe(testLogins.length);
});

it('has every embed view within 80 timeline items of the first login', async () => {
  const posts = await getTimelinePosts(testLogins[0]);

  expect(posts.flatMap(({ embed }) => [embed?.$type, embed?.record?.$type])).toEqual(
    expect.arrayContaining([
      'app.bsky.embed.images#view',
      'app.bsky.embed.gallery#view',
      'app.bsky.embed.video#view',
      'app.bsky.embed.external#view',
      'app.bsky.embed.recordWithMedia#view',
      'app.bsky.embed.record#viewRecord',
      'app.bsky.embed.record#viewNotFound',
      'app.bsky.embed.record#viewBlocked',
      'app.bsky.embed.record#viewDetached',
      'app.bsky.feed.defs#generatorView',
      'app.bsky.graph.defs#listView',
      'app.bsky.graph.defs#starterPackViewBasic',
    ]),
  );
});
