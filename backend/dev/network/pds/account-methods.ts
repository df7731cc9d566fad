import { randomStr } from '@atproto/crypto';
import { currentDatetimeString } from '@atproto/lex';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';
import type { Request } from 'express';

import { authenticateRequest } from '../auth/authenticate.js';
import { startSession } from '../auth/sessions.js';
import { signToken } from '../auth/tokens.js';
import { getPdsDid } from '../service-dids.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import { BLOB_UPLOAD_LIMIT_BYTES, toJsonOutput } from '../xrpc.js';

const DEFAULT_SERVICE_TOKEN_SECONDS = 60;
const MAX_SERVICE_TOKEN_SECONDS = 60 * 60;

function authenticateFullAccess(state: NetworkState, request: Request): Account {
  const { account, scope } = authenticateRequest(state, request);
  if (scope !== 'com.atproto.access')
    throw new InvalidRequestError('Bad token scope', 'InvalidToken');
  return account;
}

export function registerAccountMethods(server: Server, state: NetworkState): void {
  server.add(com.atproto.server.describeServer, () =>
    toJsonOutput({
      did: getPdsDid(state.url),
      availableUserDomains: ['.test'],
      inviteCodeRequired: false,
      blobUploadLimit: BLOB_UPLOAD_LIMIT_BYTES,
    }),
  );

  server.add(com.atproto.server.createAccount, ({ input: { body } }) => {
    const { email, password } = body;
    if (!email || !password) throw new InvalidRequestError('email and password are required');
    const { did, handle } = state.accounts.create({ handle: body.handle, email, password });
    return toJsonOutput({ did, handle, ...startSession(state, did) });
  });

  server.add(com.atproto.server.deactivateAccount, ({ req }) => {
    authenticateFullAccess(state, req).status = 'deactivated';
  });

  server.add(com.atproto.server.createAppPassword, ({ req, input: { body } }) => {
    const { name, privileged = false } = body;
    const password = Array.from({ length: 4 }, () => randomStr(4, 'base32').slice(0, 4)).join('-');
    authenticateFullAccess(state, req).appPasswords.push({ password, privileged });
    return toJsonOutput({ name, password, privileged, createdAt: currentDatetimeString() });
  });

  server.add(com.atproto.server.getServiceAuth, ({ req, params: { aud, lxm, exp } }) => {
    const { account } = authenticateRequest(state, req);
    const lifetimeSeconds = exp
      ? exp - Math.floor(Date.now() / 1000)
      : DEFAULT_SERVICE_TOKEN_SECONDS;
    if (lifetimeSeconds < 0 || lifetimeSeconds > MAX_SERVICE_TOKEN_SECONDS) {
      throw new InvalidRequestError('exp must be within the next hour', 'BadExpiration');
    }
    return toJsonOutput({ token: signToken({ sub: account.did, aud, lxm }, lifetimeSeconds) });
  });
}
