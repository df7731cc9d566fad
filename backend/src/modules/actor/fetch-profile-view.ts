import type { AtIdentifierString } from '@atproto/lex';
import { app } from '@bsky/sdk/lexicons';

import { callLeniently } from '../../network/lenient-call.js';
import type { AccountContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { isXrpcResponseError } from '../../shared/errors/xrpc-error.js';

/** Rethrows the failure of a query about one account, with a code that states the account's status. */
export function throwActorError(error: unknown): never {
  // With status 401, the same names describe the signed-in account.
  if (!isXrpcResponseError(error) || error.status !== 400) throw error;

  switch (error.error) {
    case 'AccountTakedown':
      throw new HttpError(404, 'ACCOUNT_SUSPENDED', 'The actor is suspended');
    case 'AccountDeactivated':
      throw new HttpError(404, 'ACCOUNT_DEACTIVATED', 'The actor is deactivated');
    case 'BlockedActor':
      throw new HttpError(403, 'ACTOR_BLOCKED', 'The account blocks the actor');
    case 'BlockedByActor':
      throw new HttpError(403, 'BLOCKED_BY_ACTOR', 'The actor blocks the account');
  }
  if (/^(Profile|Actor) not found/.test(error.message)) {
    throw new HttpError(404, 'PROFILE_NOT_FOUND', 'The actor does not exist');
  }
  throw error;
}

export function fetchProfileView(
  account: AccountContext,
  actor: AtIdentifierString,
): Promise<app.bsky.actor.defs.ProfileViewDetailed> {
  return callLeniently(account.client, app.bsky.actor.getProfile, { params: { actor } }).catch(
    throwActorError,
  );
}
