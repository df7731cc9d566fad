import { getAccountScope } from '@/auth/AccountScope';
import { updateSettings } from '@/storage/settings';
import { getPositionStore } from '@/storage/timelineStorage';
import { buildFeedItem, buildFeedPage } from '@/testing/fixtures';
import { restartApp, signInTestAccount } from '@/testing/testAccount';

import { createAnchor } from './anchor';
import { savePosition } from './savePosition';
import { getTimelineStore } from './timelineStore';
import { syncTimeline } from './timelineSync';

const HOUR_MS = 3_600_000;
const FEED_ROUTE = 'GET /feeds/following/items';
const READ_ROUTE = 'GET /position/following';
const WRITE_ROUTE = 'PUT /position/following';

const items = [0, 1, 2].map((index) => buildFeedItem(index));
const localAnchor = createAnchor(items[1], 10);
const remoteAnchor = createAnchor(items[2], 20);

let backend;
let services;
let scope;

function runSync() {
  return syncTimeline(scope, new AbortController().signal);
}

function getTimelineState() {
  return getTimelineStore(scope.did).getState();
}

function getSavedPosition() {
  return getPositionStore(scope.did).getState();
}

function setRemotePosition(ageMs: number) {
  const updatedAt = new Date(Date.now() - ageMs).toISOString();
  backend.setHandler(READ_ROUTE, () => ({
    ...remoteAnchor,
    updatedAt,
    deviceId: 'other',
    deviceType: 'tablet',
  }));
}

beforeEach(async () => {
  ({ backend, services, scope } = await signInTestAccount());
  backend.setHandler(READ_ROUTE, () => null);
  backend.setHandler(WRITE_ROUTE, ({ body }) => body);
  backend.setHandler(FEED_ROUTE, ({ query }) =>
    buildFeedPage(items, { anchorItemKey: query.postUri }),
  );
});

it('opens at a remote position when the user has not scrolled', async () => {
  setRemotePosition(HOUR_MS);

  await runSync();

  expect(getTimelineState().viewport).toEqual(remoteAnchor);
});

it('writes nothing after a restore', async () => {
  setRemotePosition(HOUR_MS);

  await runSync();

  expect(backend.getRequests(WRITE_ROUTE)).toEqual([]);
});

it('stays at the top after 10 requests that do not reach the position', async () => {
  setRemotePosition(HOUR_MS);
  backend.setHandler(FEED_ROUTE, ({ query }) =>
    query.postUri || query.cursor
      ? buildFeedPage([], { retryCursor: 'retry' })
      : buildFeedPage(items),
  );

  await runSync();

  expect(backend.getRequests(FEED_ROUTE)).toHaveLength(11);
  expect(getTimelineState()).toMatchObject({
    viewport: null,
    timelineWindow: { initialPages: [{ items }] },
  });
});

it('reads the remote position before it writes', async () => {
  savePosition(scope, localAnchor);

  await runSync();

  expect(backend.requests.slice(0, 2).map(({ route }) => route)).toEqual([READ_ROUTE, WRITE_ROUTE]);
});

it('offers the remote position when the user has scrolled', async () => {
  setRemotePosition(0);
  savePosition(scope, localAnchor, Date.now() - HOUR_MS);

  await runSync();

  expect(getSavedPosition().remoteOffer).toMatchObject({ postUri: remoteAnchor.postUri });
});

it('keeps an unanswered offer across a restart', async () => {
  setRemotePosition(HOUR_MS);
  savePosition(scope, localAnchor);
  await runSync();

  await restartApp();

  expect(getSavedPosition().remoteOffer).toMatchObject({ postUri: remoteAnchor.postUri });
});

it('does not repeat a dismissed offer', async () => {
  setRemotePosition(0);
  savePosition(scope, localAnchor, Date.now() - HOUR_MS);
  backend.setHandler(WRITE_ROUTE, () => getSavedPosition().remoteOffer);
  await runSync();
  getPositionStore(scope.did).setState({ remoteOffer: null });

  await runSync();

  expect(getSavedPosition().remoteOffer).toBeNull();
});

it("sends the time of the scroll on the server's clock", async () => {
  backend.clockOffsetMs = -3 * HOUR_MS;
  const scrolledAtMs = Date.now() - HOUR_MS;
  savePosition(scope, localAnchor, scrolledAtMs);

  await runSync();

  const { updatedAt } = backend.getRequests(WRITE_ROUTE)[0].body;
  expect(Date.parse(updatedAt)).toBeCloseTo(scrolledAtMs - 3 * HOUR_MS, -5);
});

it("stores no future time when the device's clock was set back after the scroll", async () => {
  savePosition(scope, localAnchor, Date.now() + 3 * HOUR_MS);

  await runSync();

  expect(Date.parse(getSavedPosition().position.updatedAt)).toBeCloseTo(Date.now(), -5);
});

it('drops an unsent position in favour of a later remote one after a restart', async () => {
  savePosition(scope, localAnchor, Date.now() - 2 * HOUR_MS);
  setRemotePosition(HOUR_MS);
  await restartApp();
  scope = getAccountScope(services, scope.did);

  await runSync();

  expect(getTimelineState().viewport).toEqual(remoteAnchor);
  expect(backend.getRequests(WRITE_ROUTE)).toEqual([]);
});

it('neither reads nor writes a position while sync is off', async () => {
  updateSettings(scope.did, { cloudSync: false });
  savePosition(scope, localAnchor);

  await runSync();

  expect(backend.requests.map(({ route }) => route)).toEqual([FEED_ROUTE]);
});

it('keeps a scroll made while the window reloads for the replies setting', async () => {
  setRemotePosition(HOUR_MS);
  await runSync();
  updateSettings(scope.did, { unifiedReplies: false });
  backend.setHandler(FEED_ROUTE, ({ query }) => {
    getTimelineStore(scope.did).setState({ viewport: localAnchor });
    return buildFeedPage(items, { anchorItemKey: query.postUri });
  });

  await runSync();

  expect(getTimelineState()).toMatchObject({
    viewport: localAnchor,
    timelineWindow: { includeReplies: false },
  });
});
