import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { getCatchUpItems, runCatchUp } from '../support/catch-up.js';
import { expectError } from '../support/expect-error.js';
import { getPostTexts } from '../support/following.js';
import { muteActor } from '../support/moderation.js';
import { createFollow } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

const ITEM_COUNT = 3000;
const AUTHOR_COUNT = 8;
const ITEM_INTERVAL_MS = 13_000;
const POSITION_TIME_MS = Date.now() - (ITEM_COUNT + 10) * ITEM_INTERVAL_MS;

let reader, position;
/** What Following shows above the position, recorded while it was written. Oldest first. */
const expectedItems = [];

function putRecord({ did }, collection, createdAtMs, fields) {
  const record = { $type: collection, createdAt: new Date(createdAtMs).toISOString(), ...fields };
  return fakeNetwork.seedTarget.putRecord({ did, collection, record });
}

function putPost(author, createdAtMs, text, fields) {
  return putRecord(author, 'app.bsky.feed.post', createdAtMs, { text, ...fields });
}

function countExpectedItems(getKey) {
  const counts = {};
  for (const key of expectedItems.map(getKey)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

beforeAll(async () => {
  reader = await createTestUser();
  const [unfollowedAccount, muted, ...authors] = await Promise.all(
    Array.from({ length: AUTHOR_COUNT + 2 }, () => createTestAccount()),
  );
  for (const account of [muted, ...authors]) await createFollow(reader, account);
  await muteActor(reader, muted);

  await putPost(authors[0], POSITION_TIME_MS - 1, 'below the position');
  const anchor = await putPost(authors[0], POSITION_TIME_MS, 'the position');
  position = { postUri: anchor.uri, sortedAt: new Date(POSITION_TIME_MS).toISOString() };
  const unfollowedPost = await putPost(unfollowedAccount, POSITION_TIME_MS, 'not followed');

  const authorSequence = fc.sample(fc.constantFrom(...authors), { seed: 9, numRuns: ITEM_COUNT });
  for (const [index, author] of authorSequence.entries()) {
    const timeMs = POSITION_TIME_MS + (index + 1) * ITEM_INTERVAL_MS;
    const text = `item ${index}`;
    expectedItems.push({ did: author.did, timeMs, text });
    if (index % 10 > 0) {
      await putPost(author, timeMs, text);
      continue;
    }
    const subject = await putPost(unfollowedAccount, POSITION_TIME_MS, text);
    await putRecord(author, 'app.bsky.feed.repost', timeMs, { subject });
    await putPost(muted, timeMs + 1, 'filtered');
    await putPost(author, timeMs + 2, 'filtered', {
      reply: { root: unfollowedPost, parent: unfollowedPost },
    });
  }
}, 60_000);

afterEach(() => {
  fakeNetwork.faults.clear(reader.did);
});

describe('catch-up on a backlog of 3,000 posts', () => {
  it('matches the independent total and counts per person', async () => {
    const { digest } = await runCatchUp(reader, { position });

    const counts = digest.people.map(({ actor, postCount }) => [actor.did, postCount]);
    expect(digest).toMatchObject({ postCount: ITEM_COUNT, isTruncated: false });
    expect(Object.fromEntries(counts)).toEqual(countExpectedItems((item) => item.did));
  });

  it('matches the independent counts per hour', async () => {
    const { digest } = await runCatchUp(reader, { position });

    const counts = digest.activity.buckets
      .filter(({ postCount }) => postCount > 0)
      .map(({ startedAt, postCount }) => [new Date(startedAt).getUTCHours(), postCount]);
    expect(Object.fromEntries(counts)).toEqual(
      countExpectedItems((item) => new Date(item.timeMs).getUTCHours()),
    );
  });

  it('reports progress in proportion to the posts scanned', async () => {
    const { steps } = await runCatchUp(reader, { position });

    expect(steps.length).toBeGreaterThan(5);
    for (const { progress, scannedPostCount } of steps) {
      expect(progress).toBeCloseTo(scannedPostCount / ITEM_COUNT, 1);
    }
  });

  it("pages through all of one person's posts", async () => {
    const catchUp = await runCatchUp(reader, { position });
    const actorDid = expectedItems[0].did;

    const pages = [];
    do {
      pages.push(
        await getCatchUpItems(reader, catchUp, { actorDid, cursor: pages.at(-1)?.cursor }),
      );
    } while (pages.at(-1).cursor);

    const expectedTexts = expectedItems
      .filter(({ did }) => did === actorDid)
      .map(({ text }) => text);
    expect(pages.flatMap(getPostTexts)).toEqual(expectedTexts.toReversed());
  });

  it('resumes after a failed step', async () => {
    const { body: firstStep } = await reader.api
      .post('/catch-ups')
      .send({ position, includeReplies: true });
    const method = 'app.bsky.feed.getTimeline';
    fakeNetwork.faults.add({ type: 'garbage', method, did: reader.did, skip: 2, times: 1 });
    const scanPath = `/catch-ups/${firstStep.id}/scan`;

    expectError(await reader.api.post(scanPath), 502, 'UPSTREAM_UNAVAILABLE');
    const { body: resumedStep } = await reader.api.post(scanPath);

    const { steps } = await runCatchUp(reader, { position });
    expect(resumedStep.scannedPostCount).toBe(steps[1].scannedPostCount);
  });
});
