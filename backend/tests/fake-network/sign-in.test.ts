import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { SessionModel } from '../../src/modules/session/session.model.js';
import { fetchPublicAddress } from '../../src/network/public-transport.js';
import { expectError } from '../support/expect-error.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { createApi, fakeNetwork, restartBackend } from '../support/test-backend.js';
import { generateHandle } from '../support/test-user.js';

const PASSWORD = 'correct password';

async function createAccount(fields) {
  const handle = generateHandle();
  const input = { handle, email: `${handle}@dogear.test`, password: PASSWORD, ...fields };
  return { handle, did: await fakeNetwork.seedTarget.createAccount(input) };
}

function postSession({ handle }, fields) {
  return createApi()
    .post('/session')
    .send({ identifier: handle, password: PASSWORD, ...fields });
}

describe('two-factor sign-in', () => {
  it.each([
    [undefined, 'AUTH_FACTOR_REQUIRED'],
    ['WRONG-23456', 'AUTH_FACTOR_INVALID'],
  ])('answers the code %s with %s', async (authFactorToken, expectedCode) => {
    const account = await createAccount({ authFactorToken: 'ABCDE-23456' });

    expectError(await postSession(account, { authFactorToken }), 401, expectedCode);
  });

  it('accepts the emailed code in lower case', async () => {
    const account = await createAccount({ authFactorToken: 'ABCDE-23456' });

    const response = await postSession(account, { authFactorToken: 'abcde-23456 ' });

    expect(response.body.account.did).toBe(account.did);
  });
});

describe('sign-in failures', () => {
  it.each([
    ['takendown', 'ACCOUNT_SUSPENDED'],
    ['deactivated', 'ACCOUNT_DEACTIVATED'],
  ])('reports a %s account as %s', async (status, expectedCode) => {
    expectError(await postSession(await createAccount({ status })), 403, expectedCode);
  });

  it.each([
    [{ type: 'rateLimit', resetSeconds: 60 }, 429, 'RATE_LIMITED'],
    [{ type: 'error', status: 503 }, 502, 'UPSTREAM_UNAVAILABLE'],
    [{ type: 'error', status: 404 }, 502, 'UPSTREAM_UNAVAILABLE'],
    [{ type: 'disconnect' }, 502, 'UPSTREAM_UNAVAILABLE'],
    [{ type: 'garbage' }, 502, 'UPSTREAM_UNAVAILABLE'],
  ])('reports the fault %j as %i %s', async (fault, expectedStatus, expectedCode) => {
    const account = await createAccount();
    fakeNetwork.faults.add({ method: 'com.atproto.server.createSession', times: 1, ...fault });

    expectError(await postSession(account), expectedStatus, expectedCode);
  });

  it('signs in while the AppView is down', async () => {
    const account = await createAccount();
    fakeNetwork.faults.add({ method: 'app.bsky.*', did: account.did, type: 'error', status: 502 });

    const response = await postSession(account);

    expect(response.body.account).toMatchObject({ ...account, displayName: account.handle });
  });
});

describe('hosting server', () => {
  it('may be an entryway that is separate from the PDS', async () => {
    const account = await createAccount();
    const serviceUrl = await fakeNetwork.startEntryway();

    const { body: session } = await postSession(account, { serviceUrl }).expect(200);

    expect(session.account).toMatchObject({ did: account.did, serviceUrl });
    fakeNetwork.faults.expire(account.did, 'accessToken');
    await createApi(session.accessJwt).get('/feeds/following/items').expect(200);
  });

  it("gets no session for another user's DID with a forged token", async () => {
    const victim = await createAccount();
    const serviceUrl = await fakeNetwork.startImpostorServer({ claimedDid: victim.did });

    expectError(await postSession(victim, { serviceUrl }), 401, 'IDENTITY_MISMATCH');
  });

  it("gets no session for another user's DID with a valid token of a different account", async () => {
    const [victim, impostor] = [await createAccount(), await createAccount()];
    const serviceUrl = await fakeNetwork.startImpostorServer({
      claimedDid: victim.did,
      tokenDid: impostor.did,
    });

    expectError(await postSession(impostor, { serviceUrl }), 401, 'IDENTITY_MISMATCH');
    expect(await SessionModel.count({ where: { accountDid: [victim.did, impostor.did] } })).toBe(0);
  });

  it('cannot redirect the password', async () => {
    await restartBackend({ transport: fetch });
    onTestFinished(() => restartBackend());
    const handleRequest = vi.fn();
    const target = await startLoopbackServer(handleRequest);
    const { url: serviceUrl } = await startLoopbackServer((_request, response) =>
      response.writeHead(307, { location: target.url }).end(),
    );

    const response = await postSession(await createAccount(), { serviceUrl });

    expect(response.body.error.message).toBe('Exceeded 0 redirects');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it.each(['http://127.0.0.1', 'https://127.0.0.1', 'localhost'])(
    'is refused in production at %s',
    async (address) => {
      await restartBackend({ transport: fetchPublicAddress });
      onTestFinished(() => restartBackend());
      const serviceUrl = `${address}:${new URL(fakeNetwork.url).port}`;

      const response = await postSession(await createAccount(), { serviceUrl });

      expectError(response, 400, 'ADDRESS_NOT_ALLOWED');
    },
  );
});
