import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { expectError } from '../support/expect-error.js';
import { createTaggedPost } from '../support/hashtags.js';
import { muteActor } from '../support/moderation.js';
import { putPreferences } from '../support/preferences.js';
import { createBlock, createRecord } from '../support/records.js';
import { addLabel, fakeNetwork, restartBackend } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';
import { buildMutedWordPreference } from '../support/views.js';

const TRENDS_METHOD = 'app.bsky.unspecced.getTrends';
const { faults, seedTarget } = fakeNetwork;
let reader;
let authors;

beforeAll(async () => {
  reader = await createTestUser();
  authors = await Promise.all([createTestAccount(), createTestAccount(), createTestAccount()]);
  const [first, second] = authors;

  for (const author of authors) {
    await createTaggedPost(author, 'The sky is green #aurora');
    await addLabel((await createTaggedPost(author, 'sky #labelled')).uri, 'porn');
  }
  for (const author of [first, first, first, first, second]) {
    await createTaggedPost(author, 'All aboard #NightTrains');
  }
  await createTaggedPost(first, 'sky #alone');

  const feed = await createRecord(first, 'app.bsky.feed.generator', {
    did: 'did:web:feeds.test',
    displayName: 'Sky',
  });
  seedTarget.defineFeed(feed.uri, ({ text }) => text.includes('sky'));
  seedTarget.addTrend({ topic: '1', displayName: 'Sleeper routes', link: '/search?q=aboard' });
  seedTarget.addTrend({
    topic: '2',
    displayName: 'Northern lights',
    link: `/profile/${first.handle}/feed/${feed.uri.split('/').at(-1)}`,
  });
});

beforeEach(async () => {
  faults.clear();
  await restartBackend();
});

async function getTrends(user = reader) {
  return (await user.api.get('/explore/hashtags').expect(200)).body.items;
}

async function getTrendingTags(user) {
  return (await getTrends(user)).map(({ tag }) => tag);
}

describe('trending hashtags', () => {
  it('ranks the tags of unlabelled posts by distinct authors', async () => {
    expect(await getTrends()).toMatchObject([
      { tag: 'aurora', topicName: 'Northern lights' },
      { tag: 'NightTrains', topicName: 'Sleeper routes' },
    ]);
  });

  it('reads the trends once for all accounts', async () => {
    const otherReader = await createTestUser();
    const initialRequestCount = faults.countRequests(TRENDS_METHOD);

    await Promise.all([getTrends(), getTrends(otherReader)]);
    await getTrends();

    expect(faults.countRequests(TRENDS_METHOD) - initialRequestCount).toBe(1);
  });

  it.each(['#Aurora', 'northern'])(
    'omits a trend that matches the muted word %s',
    async (value) => {
      const user = await createTestUser();
      await putPreferences(user, [buildMutedWordPreference(value)]);

      expect(await getTrendingTags(user)).toEqual(['NightTrains']);
    },
  );

  it('omits blocked and muted accounts from the sample of authors', async () => {
    const user = await createTestUser();
    await createBlock(user, authors[0]);
    await muteActor(user, authors[1]);

    const [trend] = await getTrends(user);

    expect(trend.authors).toMatchObject([{ did: authors[2].did }]);
  });

  it('keeps the other topics when one fails', async () => {
    faults.add({ type: 'error', status: 502, method: 'app.bsky.feed.getFeed' });

    expect(await getTrendingTags()).toEqual(['NightTrains']);
  });

  it('does not cache a failure', async () => {
    faults.add({ type: 'garbage', method: TRENDS_METHOD, times: 1 });
    expectError(await reader.api.get('/explore/hashtags'), 502, 'UPSTREAM_UNAVAILABLE');

    expect(await getTrendingTags()).toHaveLength(2);
  });
});

describe('hashtag suggestions', () => {
  it('completes a prefix with a trending tag', async () => {
    const { body } = await reader.api.get('/suggestions/hashtags').query({ q: 'nightt' });

    expect(body.items).toEqual([
      { tag: 'nightt' },
      { tag: 'NightTrains', topicName: 'Sleeper routes' },
    ]);
  });

  it('still lists the tags in posts when trends fail', async () => {
    faults.add({ type: 'error', status: 500, method: TRENDS_METHOD });

    const { body } = await reader.api.get('/suggestions/hashtags').query({ q: 'nightt' });

    expect(body.items).toEqual([{ tag: 'nightt' }, { tag: 'NightTrains' }]);
  });
});

it('lists suggested feeds', async () => {
  const { body } = await reader.api.get('/explore/feeds');

  expect(body.items).toMatchObject([{ kind: 'feed', name: 'Sky' }]);
});
