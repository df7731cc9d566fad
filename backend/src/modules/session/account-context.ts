import { Client } from '@atproto/lex';

import { authorizeFetchHandler } from '../../network/authorized-fetch-handler.js';
import type { AccessTokenSource } from '../../network/authorized-fetch-handler.js';
import type { ClientOptions } from '../../network/network.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { createNetworkTokenSource } from './network-token-source.js';
import { getCachedContexts, readSession } from './session-store.js';
import type { SessionContexts } from './session-store.js';
import { verifyToken } from './session-tokens.js';
import type { SessionModel } from './session.model.js';

function buildAccountContext(
  app: AppContext,
  session: SessionModel,
  tokenSource: AccessTokenSource,
  defaultOptions: ClientOptions,
): AccountContext {
  const { id: sessionId, accountDid: did, pdsUrl, hasChatAccess } = session;
  const { appViewDid, labelerDid } = app.config.network;

  function createClient(options?: ClientOptions): Client {
    const fetchHandler = app.network.createFetchHandler(pdsUrl, { ...defaultOptions, ...options });
    return new Client(
      { did, fetchHandler: authorizeFetchHandler(fetchHandler, tokenSource) },
      {
        service: `${appViewDid}#bsky_appview`,
        appLabelers: [labelerDid],
        strictResponseProcessing: false,
      },
    );
  }

  return { app, did, sessionId, pdsUrl, hasChatAccess, client: createClient(), createClient };
}

async function loadSessionContexts(app: AppContext, sessionId: string): Promise<SessionContexts> {
  const { session, tokens } = await readSession(app, sessionId);
  const tokenSource = createNetworkTokenSource(app, sessionId, tokens.accessJwt);
  return {
    foreground: buildAccountContext(app, session, tokenSource, { isBackground: false }),
    background: buildAccountContext(app, session, tokenSource, { isBackground: true }),
  };
}

/** Pollers and jobs set `isBackground`. Throws `SESSION_REVOKED` when the session has ended. */
export async function loadAccountContext(
  app: AppContext,
  sessionId: string,
  { isBackground = false } = {},
): Promise<AccountContext> {
  const contexts = await getCachedContexts(sessionId, () => loadSessionContexts(app, sessionId));
  return isBackground ? contexts.background : contexts.foreground;
}

/** Throws `ACCESS_TOKEN_INVALID` or `SESSION_REVOKED`. */
export async function authenticateAccessToken(
  app: AppContext,
  token: string,
): Promise<AccountContext> {
  const claims = verifyToken('access', token, app.config.tokenSecret);
  if (!claims) {
    throw new HttpError(
      401,
      'ACCESS_TOKEN_INVALID',
      'The access token is missing, invalid or expired',
    );
  }
  return loadAccountContext(app, claims.sessionId);
}
