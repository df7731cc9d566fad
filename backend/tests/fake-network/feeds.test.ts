import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { expectError } from '../support/expect-error.js';
import {
  createFollowingWindow,
  createReaderAndAuthor,
  getFollowingPage,
  getPositionQuery,
  getPostTexts,
  requestFeedPage,
} from '../support/following.js';
import { putPreferences } from '../support/preferences.js';
import { createPost, createRecord } from '../support/records.js';
import { fakeNetwork, restartBackend } from '../support/test-backend.js';
import { signIn } from '../support/test-user.js';
import { buildPostView, buildPreference, buildProfileView, INDEXED_AT } from '../support/views.js';

const START_TIME_MS = Date.parse('2024-01-01T00:00:00Z');
const { faults, seedTarget } = fakeNetwork;
let reader;
let author;
/** The texts of the posts from `addPosts`, newest first. */
let postTexts;

beforeEach(async () => {
  ({ reader, author } = await createReaderAndAuthor());
  postTexts = [];
});

async function addPosts(count) {
  for (let index = 0; index < count; index += 1) {
    const text = `post ${postTexts.length}`;
    const createdAt = new Date(START_TIME_MS + postTexts.length * 20_000).toISOString();
    await seedTarget.putRecord({
      did: author.did,
      collection: 'app.bsky.feed.post',
      record: { text, createdAt },
    });
    postTexts.unshift(text);
  }
}

function addTimelineFault(rule) {
  faults.add({ method: 'app.bsky.feed.getTimeline', did: reader.did, times: 1, ...rule });
}

describe('Following', () => {
  it('lets two devices read upward through 1,500 arrivals', async () => {
    await addPosts(60);
    const firstWindow = createFollowingWindow(reader);
    const savedItem = (await firstWindow.open()).items[39];
    await addPosts(1500);
    const secondWindow = createFollowingWindow(await signIn(reader));

    const page = await secondWindow.open(getPositionQuery(savedItem));
    await Promise.all([firstWindow.loadToTop(), secondWindow.loadToTop()]);

    expect(page.anchorItemKey).toBe(savedItem.itemKey);
    expect(getPostTexts(firstWindow)).toEqual(postTexts);
    expect(getPostTexts(secondWindow)).toEqual(postTexts);
  });

  it("accepts a newerCursor after a restart and the expiry of the network's cursors", async () => {
    await addPosts(1);
    const [savedItem] = (await getFollowingPage(reader)).items;
    await addPosts(250);
    const window = createFollowingWindow(reader);
    await window.open(getPositionQuery(savedItem));
    faults.expire(reader.did, 'cursor');
    await restartBackend();

    await window.loadToTop();

    expect(getPostTexts(window)).toEqual(postTexts);
  });

  it('drops only the malformed item of a page', async () => {
    await addPosts(3);
    addTimelineFault({ type: 'malformedItem', index: 1 });

    expect(getPostTexts(await getFollowingPage(reader))).toEqual(['post 2', 'post 0']);
  });

  it('drops the reposts and keeps the posts of an account whose reposts are muted', async () => {
    const by = buildProfileView({ viewer: { mutedOnlyReposts: true } });
    const post = buildPostView({ author: by });
    const reason = { $type: 'app.bsky.feed.defs#reasonRepost', by, indexedAt: INDEXED_AT };
    addTimelineFault({ type: 'response', body: { feed: [{ post, reason }, { post }] } });

    expect((await getFollowingPage(reader)).items).toMatchObject([{ itemKey: post.uri }]);
  });

  it("shows the reader's unindexed post only from the top network page", async () => {
    const buildFeed = (text) => [
      {
        post: buildPostView({
          rkey: text,
          author: { did: reader.did },
          record: { text },
          viewer: undefined,
        }),
      },
    ];
    addTimelineFault({ type: 'response', body: { feed: buildFeed('top'), cursor: 'next' } });
    addTimelineFault({ type: 'response', body: { feed: buildFeed('lower') }, skip: 1 });

    expect(getPostTexts(await getFollowingPage(reader))).toEqual(['top']);
  });

  it('applies a label that a subscribed labeler defines', async () => {
    const locales = [{ lang: 'en', name: 'Spoiler', description: '' }];
    const definition = { identifier: 'spoiler', severity: 'alert', blurs: 'content', locales };
    await seedTarget.putRecord({
      did: reader.did,
      collection: 'app.bsky.labeler.service',
      rkey: 'self',
      record: {
        policies: { labelValues: ['spoiler'], labelValueDefinitions: [definition] },
        createdAt: INDEXED_AT,
      },
    });
    await putPreferences(reader, [
      buildPreference('labelersPref', { labelers: [{ did: reader.did }] }),
    ]);
    seedTarget.addLabel((await createPost(author, 'The ending')).uri, 'spoiler', reader.did);

    const { items } = await getFollowingPage(reader);

    expect(items[0].post.moderation).toMatchObject({ action: 'collapse', labelName: 'Spoiler' });
  });
});

describe('a custom feed', () => {
  let feedUri;

  beforeEach(async () => {
    const fields = { did: 'did:web:feeds.test', displayName: 'Ferns' };
    feedUri = (await createRecord(author, 'app.bsky.feed.generator', fields)).uri;
    seedTarget.defineFeed(feedUri, ({ uri }) => uri.includes(author.did));
  });

  function addFeedFault(rule) {
    faults.add({ method: 'app.bsky.feed.getFeed', did: reader.did, ...rule });
  }

  it('pages downward', async () => {
    await addPosts(60);

    const { body: firstPage } = await requestFeedPage(reader, feedUri);
    const { body: secondPage } = await requestFeedPage(reader, feedUri, {
      cursor: firstPage.olderCursor,
    });

    expect([firstPage, secondPage].flatMap(getPostTexts)).toEqual(postTexts);
  });

  it('continues past an empty page', async () => {
    addFeedFault({ type: 'response', body: { feed: [], cursor: 'next' }, times: 1 });
    addFeedFault({ type: 'response', body: { feed: [{ post: buildPostView() }] }, skip: 1 });

    const { body } = await requestFeedPage(reader, feedUri);

    expect(body.items).toHaveLength(1);
  });

  it('ends at a repeated cursor', async () => {
    addFeedFault({ type: 'response', body: { feed: [], cursor: 'same' } });

    const { body } = await requestFeedPage(reader, feedUri);

    expect(body.olderCursor).toBeNull();
  });

  it.each([400, 401, 429, 502])("confines a generator's status %i to its feed", async (status) => {
    addFeedFault({ type: 'error', status });

    expectError(await requestFeedPage(reader, feedUri), 502, 'FEED_UNAVAILABLE');
    await requestFeedPage(reader, 'following').expect(200);
  });

  it('forwards Accept-Language', async () => {
    const forwardedLanguages = [];
    await restartBackend({
      transport: (url, init) => {
        forwardedLanguages.push(new Headers(init.headers).get('Accept-Language'));
        return fakeNetwork.fetch(url, init);
      },
    });
    onTestFinished(() => restartBackend());

    await requestFeedPage(reader, feedUri).set('Accept-Language', 'ja,en').expect(200);

    expect(forwardedLanguages).toContain('ja,en');
  });
});
