import type { AccessTokenSource } from '../../network/authorized-fetch-handler.js';
import { refreshNetworkSession } from '../../network/network-session.js';
import type { AppContext } from '../../shared/context.js';
import { SingleFlight } from '../../shared/single-flight.js';
import { createRevokedError, endSession, readSession } from './session-store.js';
import { encryptTokens } from './token-encryption.js';

/** Keyed by session, because a poller can hold a token source that the cache has since replaced. */
const renewals = new SingleFlight<string, string>();

async function renewStoredTokens(
  app: AppContext,
  sessionId: string,
  rejectedToken: string,
): Promise<string> {
  const { session, tokens } = await readSession(app, sessionId);
  const isAlreadyRenewed = tokens.accessJwt !== rejectedToken;
  if (isAlreadyRenewed) return tokens.accessJwt;

  const renewedTokens = await refreshNetworkSession(app.network, {
    serviceUrl: session.serviceUrl,
    did: session.accountDid,
    refreshJwt: tokens.refreshJwt,
  });
  if (!renewedTokens) {
    await endSession(app, session);
    throw createRevokedError('The hosting server refused to refresh the session');
  }

  await session.update({
    encryptedNetworkTokens: encryptTokens(renewedTokens, sessionId, app.config.encryptionSecret),
  });
  return renewedTokens.accessJwt;
}

/** Supplies a session's network access token. Concurrent renewals share one refresh. */
export function createNetworkTokenSource(
  app: AppContext,
  sessionId: string,
  initialToken: string,
): AccessTokenSource {
  let accessToken = initialToken;

  async function renewAccessToken(rejectedToken: string): Promise<string> {
    accessToken = await renewals.run(sessionId, () =>
      renewStoredTokens(app, sessionId, rejectedToken),
    );
    return accessToken;
  }

  return { getAccessToken: () => accessToken, renewAccessToken };
}
