import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { apiModules } from '../../src/api-modules.js';
import { listOperations } from '../../src/shared/api-operations.js';
import { expectError } from '../support/expect-error.js';
import { createApi, fakeNetwork, logLines, restartBackend } from '../support/test-backend.js';
import { createTestAccount, createTestUser, signIn } from '../support/test-user.js';

const protectedOperations = listOperations(apiModules).filter(({ isPublic }) => !isPublic);

describe('routing', () => {
  it('answers the health check', async () => {
    expect((await createApi().get('/health').expect(200)).body).toEqual({ status: 'ok' });
  });

  it('answers an unknown path with 404', async () => {
    expectError(await createApi().get('/unknown'), 404, 'NOT_FOUND');
  });

  it.each(protectedOperations)(
    'refuses $method $routePath without a token',
    async ({ method, routePath }) => {
      expectError(await createApi()[method](routePath), 401, 'ACCESS_TOKEN_INVALID');
    },
  );

  it.each([
    ['a missing body', undefined, 400, 'INVALID_REQUEST'],
    ['malformed JSON', '{"identifier":', 400, 'INVALID_REQUEST'],
    ['an oversized body', { identifier: 'a'.repeat(1_000_001) }, 413, 'PAYLOAD_TOO_LARGE'],
  ])('refuses %s', async (_input, body, expectedStatus, expectedCode) => {
    expectError(
      await createApi().post('/session').type('json').send(body),
      expectedStatus,
      expectedCode,
    );
  });

  it('refuses a malformed path parameter', async () => {
    expectError(await createApi().get('/position/%E0'), 400, 'INVALID_REQUEST');
  });
});

describe('response headers', () => {
  it.each(['/health', '/unknown', '/position/following'])(
    'give the server time on %s',
    async (path) => {
      vi.setSystemTime(1_800_000_000_123);
      onTestFinished(() => vi.useRealTimers());

      const { headers } = await createApi().get(path);

      expect(headers['x-server-time']).toBe('1800000000123');
      expect(headers['access-control-expose-headers']).toContain('X-Server-Time');
    },
  );

  it('let a browser cache a preflight', async () => {
    const { headers } = await createApi().options('/position/following').expect(204);

    expect(headers['access-control-max-age']).toBe('86400');
  });
});

describe('the log', () => {
  it('names routes and holds no password, token or query string', async () => {
    const user = await createTestUser();
    await createApi().post('/session').type('json').send(`{"password":"${user.password}"`);
    await user.api.get('/position/following?q=private-search');

    await expect.poll(() => logLines.at(-1)).toContain('"route":"/position/:feedKey"');
    for (const secret of [user.password, user.handle, user.session.accessJwt, 'private-search']) {
      expect(logLines.join('')).not.toContain(secret);
    }
  });
});

describe('rate limits', () => {
  afterEach(() => restartBackend());

  it('count signed-in requests per account', async () => {
    const [busyUser, otherUser] = [await createTestUser(), await createTestUser()];
    await restartBackend({
      environment: { ACCOUNT_REQUESTS_PER_MINUTE: '1', ANONYMOUS_REQUESTS_PER_MINUTE: '1' },
    });

    await busyUser.api.get('/position/following').expect(200);

    expectError(await busyUser.api.get('/position/following'), 429, 'RATE_LIMITED');
    await otherUser.api.get('/position/following').expect(200);
  });

  it('count failed sign-ins only', async () => {
    await restartBackend({ environment: { FAILED_SIGN_INS_PER_MINUTE: '1' } });
    const { handle } = await createTestUser();
    const credentials = { identifier: handle, password: 'wrong' };

    expectError(await createApi().post('/session').send(credentials), 401, 'INVALID_CREDENTIALS');
    expectError(await createApi().post('/session').send(credentials), 429, 'RATE_LIMITED');
  });

  it('count anonymous requests per address behind a trusted proxy', async () => {
    await restartBackend({ environment: { ANONYMOUS_REQUESTS_PER_MINUTE: '1', TRUST_PROXY: '1' } });
    const getHealth = (address) => createApi().get('/health').set('X-Forwarded-For', address);

    await getHealth('192.0.2.1').expect(200);

    expectError(await getHealth('192.0.2.1'), 429, 'RATE_LIMITED');
    await getHealth('192.0.2.2').expect(200);
  });
});

describe('shutdown', () => {
  it('lets a running request finish', async () => {
    const method = 'com.atproto.server.createSession';
    const account = await createTestAccount();
    const initialCount = fakeNetwork.faults.countRequests(method);
    fakeNetwork.faults.add({ method, times: 1, type: 'delay', delayMs: 300 });
    const pendingSignIn = signIn(account);
    await expect.poll(() => fakeNetwork.faults.countRequests(method)).toBe(initialCount + 1);

    await restartBackend();

    expect((await pendingSignIn).session.account.did).toBe(account.did);
  });

  it("runs each module's stop function", async () => {
    const stopJobs = vi.fn();
    apiModules.push({ paths: {}, startJobs: () => stopJobs });
    await restartBackend();
    apiModules.pop();

    await restartBackend();

    expect(stopJobs).toHaveBeenCalledOnce();
  });
});
