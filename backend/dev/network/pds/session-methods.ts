import { AuthRequiredError, InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';

import { assertNotTakenDown, authenticateRequest } from '../auth/authenticate.js';
import {
  revokeRefreshToken,
  rotateRefreshToken,
  startSession,
  verifyRefreshToken,
} from '../auth/sessions.js';
import { refreshClaimsSchema, verifyToken, type AccessScope } from '../auth/tokens.js';
import { injectFaults } from '../faults/inject-faults.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import { toJsonOutput } from '../xrpc.js';
import { buildDidDocument } from './identity.js';

function createCredentialsError(): AuthRequiredError {
  return new AuthRequiredError('Invalid identifier or password');
}

export function getPasswordScope(account: Account, password: string): AccessScope {
  if (password === account.password) {
    return account.hasChatAccess === false ? 'com.atproto.appPass' : 'com.atproto.access';
  }
  const appPassword = account.appPasswords.find((candidate) => candidate.password === password);
  if (!appPassword || account.status === 'takendown') throw createCredentialsError();
  return appPassword.privileged ? 'com.atproto.appPassPrivileged' : 'com.atproto.appPass';
}

function verifyAuthFactor(account: Account, authFactorToken: string | undefined): void {
  if (
    !account.authFactorToken ||
    authFactorToken?.toUpperCase() === account.authFactorToken.toUpperCase()
  )
    return;
  if (authFactorToken) throw new InvalidRequestError('Token is invalid', 'InvalidToken');
  throw new AuthRequiredError(
    'A sign in code has been sent to your email address',
    'AuthFactorTokenRequired',
  );
}

export async function buildSessionView(
  account: Account,
  pdsUrl: string,
): Promise<com.atproto.server.getSession.$OutputBody> {
  return {
    did: account.did,
    handle: account.handle,
    didDoc: await buildDidDocument(account, pdsUrl),
    email: account.email,
    emailConfirmed: true,
    emailAuthFactor: account.authFactorToken !== undefined,
    active: !account.status,
    status: account.status,
  };
}

export function registerSessionMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.server.createSession, async ({ input: { body }, res }) => {
    const account = state.accounts.find(body.identifier);
    const method = com.atproto.server.createSession.$nsid;
    await injectFaults(state.faults, { method, did: account?.did }, res);
    if (!account) throw createCredentialsError();

    const scope = getPasswordScope(account, body.password);
    assertNotTakenDown(account);
    if (scope === 'com.atproto.access') verifyAuthFactor(account, body.authFactorToken);
    const sessionView = await buildSessionView(account, state.url);
    return toJsonOutput({ ...sessionView, ...startSession(state, account.did, scope) });
  });

  server.add(com.atproto.server.getSession, async ({ req }) => {
    const { account } = authenticateRequest(state, req);
    return toJsonOutput(await buildSessionView(account, state.url));
  });

  server.add(com.atproto.server.refreshSession, async ({ req }) => {
    const claims = verifyRefreshToken(state, req);
    const account = state.accounts.get(claims.sub);
    assertNotTakenDown(account);
    const sessionView = await buildSessionView(account, state.url);
    return toJsonOutput({ ...sessionView, ...rotateRefreshToken(state, claims) });
  });

  server.add(com.atproto.server.deleteSession, ({ req }) => {
    revokeRefreshToken(state, verifyToken(req, refreshClaimsSchema));
  });
}
