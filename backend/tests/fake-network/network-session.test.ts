import { app, chat } from '@bsky/sdk/lexicons';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  authenticateAccessToken,
  loadAccountContext,
} from '../../src/modules/session/account-context.js';
import { clearSessionCache } from '../../src/modules/session/session-store.js';
import { SessionModel } from '../../src/modules/session/session.model.js';
import { deleteExpiredSessions } from '../../src/modules/session/session.service.js';
import { toHttpError } from '../../src/shared/errors/to-http-error.js';
import { expectError } from '../support/expect-error.js';
import { fakeNetwork, getTestAppContext, restartBackend } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

const REFRESH_METHOD = 'com.atproto.server.refreshSession';
const { faults } = fakeNetwork;

async function createAccountContext() {
  const { api, session } = await createTestUser();
  return { api, ...(await authenticateAccessToken(getTestAppContext(), session.accessJwt)) };
}

/** Returns 'OK', or the error code that the API would report for `request`. */
function getOutcome(request) {
  return request.then(
    () => 'OK',
    (error) => toHttpError(error).code,
  );
}

function readTimeline({ client }) {
  return getOutcome(client.call(app.bsky.feed.getTimeline, {}));
}

describe('an expired network token', () => {
  it('is refreshed once for five concurrent requests', async () => {
    const account = await createAccountContext();
    const initialRefreshCount = faults.countRequests(REFRESH_METHOD);
    faults.expire(account.did, 'accessToken');

    const outcomes = await Promise.all(Array.from({ length: 5 }, () => readTimeline(account)));

    expect(outcomes).toEqual(Array(5).fill('OK'));
    expect(faults.countRequests(REFRESH_METHOD) - initialRefreshCount).toBe(1);
  });

  it('is refreshed after a refresh that timed out', async () => {
    await restartBackend({ environment: { NETWORK_TIMEOUT_MS: '2000' } });
    onTestFinished(() => restartBackend());
    const account = await createAccountContext();
    faults.expire(account.did, 'accessToken');
    faults.add({ method: REFRESH_METHOD, times: 1, type: 'delay', delayMs: 10_000 });

    expect(await readTimeline(account)).toBe('UPSTREAM_UNAVAILABLE');
    expect(await readTimeline(account)).toBe('OK');
  });

  it.each([
    [{ type: 'error', status: 500 }, 'UPSTREAM_UNAVAILABLE'],
    [{ type: 'lostResponse' }, 'UPSTREAM_UNAVAILABLE'],
    [{ type: 'rateLimit', resetSeconds: 60 }, 'RATE_LIMITED'],
  ])('is refreshed after the fault %j', async (fault, expectedCode) => {
    const account = await createAccountContext();
    faults.expire(account.did, 'accessToken');
    faults.add({ method: REFRESH_METHOD, times: 1, ...fault });

    expect(await readTimeline(account)).toBe(expectedCode);
    expect(await readTimeline(account)).toBe('OK');
  });

  it('is not refreshed again by a context that outlived the cache', async () => {
    const oldAccount = await createAccountContext();
    clearSessionCache();
    faults.expire(oldAccount.did, 'accessToken');
    await readTimeline(await loadAccountContext(oldAccount.app, oldAccount.sessionId));
    const refreshCount = faults.countRequests(REFRESH_METHOD);

    expect(await readTimeline(oldAccount)).toBe('OK');
    expect(faults.countRequests(REFRESH_METHOD)).toBe(refreshCount);
  });

  it('ends the session when the refresh is refused', async () => {
    const account = await createAccountContext();
    const onSessionEnded = vi.fn();
    account.app.events.once('sessionEnded', onSessionEnded);
    faults.expire(account.did, 'accessToken');
    faults.expire(account.did, 'refreshToken');

    expect(await readTimeline(account)).toBe('SESSION_REVOKED');
    expect(onSessionEnded).toHaveBeenCalledWith({ did: account.did, sessionId: account.sessionId });
    expectError(await account.api.get('/position/following'), 401, 'SESSION_REVOKED');
  });

  it('ends the session when the refresh names another DID', async () => {
    const account = await createAccountContext();
    const body = {
      did: 'did:web:other.test',
      handle: 'other.test',
      accessJwt: 'a',
      refreshJwt: 'r',
    };
    faults.expire(account.did, 'accessToken');
    faults.add({ method: REFRESH_METHOD, times: 1, type: 'response', body });

    expect(await readTimeline(account)).toBe('SESSION_REVOKED');
  });
});

describe('a network error', () => {
  it.each([
    [401, 'AuthenticationRequired', 'UPSTREAM_REFUSED'],
    [400, 'ExpiredToken', 'UPSTREAM_REFUSED'],
    [400, 'AccountDeactivated', 'UPSTREAM_REFUSED'],
    [401, 'AccountDeactivated', 'ACCOUNT_DEACTIVATED'],
    [429, 'RateLimitExceeded', 'RATE_LIMITED'],
    [501, 'MethodNotImplemented', 'UPSTREAM_UNSUPPORTED'],
    [503, 'NotEnoughResources', 'UPSTREAM_UNAVAILABLE'],
  ])('%i %s is reported as %s and keeps the session', async (status, error, expectedCode) => {
    const account = await createAccountContext();
    const feed = `at://${account.did}/app.bsky.feed.generator/news`;
    faults.add({ method: 'app.bsky.feed.getFeed', did: account.did, type: 'error', status, error });

    expect(await getOutcome(account.client.call(app.bsky.feed.getFeed, { feed }))).toBe(
      expectedCode,
    );
    expect(await readTimeline(account)).toBe('OK');
  });

  it('for a missing chat scope is reported as such, without a refresh', async () => {
    const { session } = await createTestUser({ hasChatAccess: false });
    const { client } = await authenticateAccessToken(getTestAppContext(), session.accessJwt);
    const refreshCount = faults.countRequests(REFRESH_METHOD);
    const service = `${fakeNetwork.settings.chatDid}#bsky_chat`;

    const outcome = await getOutcome(client.call(chat.bsky.convo.listConvos, {}, { service }));

    expect(outcome).toBe('CHAT_SCOPE_MISSING');
    expect(faults.countRequests(REFRESH_METHOD)).toBe(refreshCount);
  });
});

describe('a stored session', () => {
  it('survives a restart', async () => {
    const { session } = await createTestUser();

    await restartBackend();

    expect(
      await readTimeline(await authenticateAccessToken(getTestAppContext(), session.accessJwt)),
    ).toBe('OK');
  });

  it('holds no password and no readable token', async () => {
    const user = await createTestUser();

    const row = await SessionModel.findOne({ where: { accountDid: user.did }, raw: true });

    const storedText = Object.values(row).join(' ');
    expect(storedText).not.toContain(user.password);
    expect(storedText).not.toMatch(/eyJ[\w-]+\./);
  });

  it('is read from the cache, not from the database', async () => {
    const { api } = await createTestUser();
    const findSession = vi.spyOn(SessionModel, 'findByPk');
    onTestFinished(() => findSession.mockRestore());

    await api.get('/position/following').expect(200);

    expect(findSession).not.toHaveBeenCalled();
  });

  it('requires a new sign-in after ENCRYPTION_SECRET changes', async () => {
    const { api } = await createTestUser();

    await restartBackend({ environment: { ENCRYPTION_SECRET: 'x'.repeat(32) } });
    onTestFinished(() => restartBackend());

    expectError(await api.get('/position/following'), 401, 'SESSION_REVOKED');
  });

  it('is deleted once its refresh token has expired', async () => {
    const [idleUser, activeUser] = [await createTestUser(), await createTestUser()];
    await SessionModel.update(
      { refreshedAt: new Date(0) },
      { where: { accountDid: idleUser.did } },
    );

    await deleteExpiredSessions(getTestAppContext());

    expectError(await idleUser.api.get('/position/following'), 401, 'SESSION_REVOKED');
    await activeUser.api.get('/position/following').expect(200);
  });
});
