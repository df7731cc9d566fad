import { z } from 'zod';

import { getAccounts } from '@/auth/accounts';
import { readTokens, writeTokens } from '@/auth/tokens';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { getServerTime } from './serverClock';

const REFRESHED_SESSION = { accessJwt: 'access-2', refreshJwt: 'refresh-2', account: TEST_ACCOUNT };
const NEW_SIGN_IN_TOKENS = { accessJwt: 'access-new', refreshJwt: 'refresh-new' };

async function signInWithExpiredToken() {
  const { backend, services, scope } = await signInTestAccount();
  backend.setHandler('GET /value', ({ accessToken }) =>
    accessToken === 'access-2' ? 42 : buildErrorResponse(401, 'ACCESS_TOKEN_INVALID'),
  );
  backend.setHandler('POST /session/refresh', () => REFRESHED_SESSION);
  return {
    backend,
    secureStorage: services.secureStorage,
    requestValue: () => scope.api.request({ path: '/value', schema: z.number() }),
  };
}

it('refreshes once for five requests that find the token expired together', async () => {
  const { backend, requestValue } = await signInWithExpiredToken();

  const results = await Promise.all(Array.from({ length: 5 }, requestValue));

  expect(results).toEqual([42, 42, 42, 42, 42]);
  expect(backend.getRequests('POST /session/refresh')).toHaveLength(1);
});

it('does not refresh again when the new token is refused too', async () => {
  const { backend, requestValue } = await signInWithExpiredToken();
  backend.setHandler('GET /value', () => buildErrorResponse(401, 'ACCESS_TOKEN_INVALID'));

  await expect(requestValue()).rejects.toMatchObject({ code: 'ACCESS_TOKEN_INVALID' });

  expect(backend.getRequests('POST /session/refresh')).toHaveLength(1);
});

it('stays signed in when the refresh times out once and then succeeds', async () => {
  const { backend, requestValue } = await signInWithExpiredToken();
  backend.setHandler(
    'POST /session/refresh',
    jest
      .fn()
      .mockRejectedValueOnce(new TypeError('Network request timed out'))
      .mockResolvedValue(REFRESHED_SESSION),
  );

  await expect(requestValue()).rejects.toThrow();

  expect(getAccounts()[0].isSessionRevoked).toBe(false);
  expect(await requestValue()).toBe(42);
});

it('marks the session as revoked when the refresh is refused', async () => {
  const { backend, requestValue } = await signInWithExpiredToken();
  backend.setHandler('POST /session/refresh', () => buildErrorResponse(401, 'SESSION_REVOKED'));

  await expect(requestValue()).rejects.toMatchObject({ code: 'SESSION_REVOKED' });

  expect(getAccounts()[0].isSessionRevoked).toBe(true);
});

it('stays signed in when the previous session is refused after a new sign-in', async () => {
  const { backend, secureStorage, requestValue } = await signInWithExpiredToken();
  backend.setHandler('GET /value', async () => {
    await writeTokens(secureStorage, TEST_ACCOUNT.did, NEW_SIGN_IN_TOKENS);
    return buildErrorResponse(401, 'SESSION_REVOKED');
  });

  await expect(requestValue()).rejects.toMatchObject({ code: 'SESSION_REVOKED' });

  expect(getAccounts()[0].isSessionRevoked).toBe(false);
});

it("keeps a new sign-in's tokens when the previous session's refresh completes", async () => {
  const { backend, secureStorage, requestValue } = await signInWithExpiredToken();
  backend.setHandler('POST /session/refresh', async () => {
    await writeTokens(secureStorage, TEST_ACCOUNT.did, NEW_SIGN_IN_TOKENS);
    return REFRESHED_SESSION;
  });

  await requestValue();

  expect(await readTokens(secureStorage, TEST_ACCOUNT.did)).toEqual(NEW_SIGN_IN_TOKENS);
});

it('rejects a body that does not match the schema', async () => {
  const { backend, requestValue } = await signInWithExpiredToken();
  backend.setHandler('GET /value', () => 'not a number');

  await expect(requestValue()).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
});

it.each([
  ['3 hours fast', -3 * 3_600_000],
  ['2 days slow', 48 * 3_600_000],
])("learns the server's time on a device that is %s", async (_description, clockOffsetMs) => {
  const { backend, requestValue } = await signInWithExpiredToken();
  backend.clockOffsetMs = clockOffsetMs;

  await requestValue();

  expect(getServerTime() - Date.now()).toBeCloseTo(clockOffsetMs, -5);
});
