import { com } from '@bsky/sdk/lexicons';
import type { Router } from 'express';

import { startSession } from './auth/sessions.js';
import { buildSessionView } from './pds/session-methods.js';
import type { NetworkState } from './state/network-state.js';
import { createXrpcServer, toJsonOutput } from './xrpc.js';

export interface ImpostorOptions {
  /** The account that every session claims to be. */
  claimedDid: string;
  /** The account whose valid tokens the server returns. Without it the tokens are forged. */
  tokenDid?: string;
}

/** A hosting server at `url` that accepts any password and claims to host `claimedDid`. */
export function createImpostorRouter(
  state: NetworkState,
  url: string,
  { claimedDid, tokenDid }: ImpostorOptions,
): Router {
  const claimedAccount = state.accounts.get(claimedDid);
  const server = createXrpcServer();

  server.add(com.atproto.server.createSession, async () => {
    const tokens = tokenDid
      ? startSession(state, tokenDid)
      : { accessJwt: 'forged', refreshJwt: 'forged' };
    return toJsonOutput({ ...(await buildSessionView(claimedAccount, url)), ...tokens });
  });
  server.add(com.atproto.server.getSession, async () =>
    toJsonOutput(await buildSessionView(claimedAccount, url)),
  );
  return server.router;
}
