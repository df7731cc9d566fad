import type { IncomingMessage } from 'node:http';

import { AuthRequiredError } from '@atproto/xrpc-server';

import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';
import {
  accessClaimsSchema,
  createExpiredTokenError,
  verifyToken,
  type AccessScope,
} from './tokens.js';

export function assertNotTakenDown(account: Account): void {
  if (account.status === 'takendown') {
    throw new AuthRequiredError('Account has been taken down', 'AccountTakedown');
  }
}

/** Verifies the request's access token. */
export function authenticateRequest(
  state: NetworkState,
  request: IncomingMessage,
): { account: Account; scope: AccessScope } {
  const { sub, scope, generation } = verifyToken(request, accessClaimsSchema);
  if (generation < state.faults.getGeneration(sub, 'accessToken')) throw createExpiredTokenError();

  const account = state.accounts.get(sub);
  assertNotTakenDown(account);
  return { account, scope };
}
