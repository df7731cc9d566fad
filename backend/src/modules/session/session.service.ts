import { randomUUID } from 'node:crypto';

import { Op } from 'sequelize';

import { createNetworkSession, deleteNetworkSession } from '../../network/network-session.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { hasErrorCode } from '../../shared/errors/to-http-error.js';
import { mapOwnActor } from '../actor/actor.mapper.js';
import { fetchProfileView } from '../actor/fetch-profile-view.js';
import { loadAccountContext } from './account-context.js';
import { normalizeCredentials } from './credentials.js';
import { createRevokedError, endSession, readSession } from './session-store.js';
import { TOKEN_LIFETIME_SECONDS, verifyToken } from './session-tokens.js';
import { mapSession } from './session.mapper.js';
import { SessionModel } from './session.model.js';
import type { Credentials, Session } from './session.validation.js';
import { decryptTokens, encryptTokens } from './token-encryption.js';

const PROFILE_TIMEOUT_MS = 3000;

/** Keeps the stored profile when the AppView fails, which must not fail a sign-in or a refresh. */
async function updateActor(app: AppContext, session: SessionModel): Promise<void> {
  const account = await loadAccountContext(app, session.id);
  const client = account.createClient({ timeoutMs: PROFILE_TIMEOUT_MS });
  try {
    const view = await fetchProfileView({ ...account, client }, account.did);
    await session.update({ actor: mapOwnActor({ ...view, did: account.did }) });
  } catch (error) {
    if (hasErrorCode(error, 'SESSION_REVOKED')) throw error;
    app.logger.warn({ err: error }, "Failed to read the session's profile");
  }
}

export async function createSession(app: AppContext, credentials: Credentials): Promise<Session> {
  const networkCredentials = normalizeCredentials(
    credentials,
    app.config.network.defaultServiceUrl,
  );
  const { did, handle, pdsUrl, hasChatAccess, tokens } = await createNetworkSession(
    app.network,
    networkCredentials,
  );

  const id = randomUUID();
  const session = await SessionModel.create({
    id,
    accountDid: did,
    actor: { did, handle, displayName: handle },
    serviceUrl: networkCredentials.serviceUrl,
    pdsUrl,
    hasChatAccess,
    encryptedNetworkTokens: encryptTokens(tokens, id, app.config.encryptionSecret),
    refreshGeneration: 0,
    refreshedAt: new Date(),
  });
  await updateActor(app, session);
  return mapSession(session, app.config.tokenSecret);
}

/**
 * A refresh token stays valid until its successor is used, so a refresh whose response was lost
 * can be repeated. An older one must be a copy, and ends the session.
 */
export async function refreshSession(app: AppContext, refreshJwt: string): Promise<Session> {
  const claims = verifyToken('refresh', refreshJwt, app.config.tokenSecret);
  if (!claims) throw createRevokedError('refreshJwt is invalid or expired');

  const { session } = await readSession(app, claims.sessionId);
  const nextGeneration = claims.generation + 1;
  if (nextGeneration < session.refreshGeneration) {
    await revokeSession(app, session);
    throw createRevokedError('refreshJwt was superseded');
  }

  await session.update({ refreshGeneration: nextGeneration, refreshedAt: new Date() });
  await updateActor(app, session);
  return mapSession(session, app.config.tokenSecret);
}

/** Ends `session` here, and at its hosting server if that is reachable. */
async function revokeSession(app: AppContext, session: SessionModel): Promise<void> {
  await endSession(app, session);

  const { id, serviceUrl, encryptedNetworkTokens } = session;
  const tokens = decryptTokens(encryptedNetworkTokens, id, app.config.encryptionSecret);
  if (!tokens) return;
  try {
    await deleteNetworkSession(app.network, { serviceUrl, refreshJwt: tokens.refreshJwt });
  } catch (error) {
    app.logger.warn({ err: error }, 'Failed to revoke the session at its hosting server');
  }
}

export async function deleteSession({ app, sessionId }: AccountContext): Promise<void> {
  const { session } = await readSession(app, sessionId);
  await revokeSession(app, session);
}

export async function deleteAccountSessions(accountDid: string, app: AppContext): Promise<void> {
  const sessions = await SessionModel.findAll({ where: { accountDid } });
  await Promise.all(sessions.map((session) => revokeSession(app, session)));
}

/** Ends the sessions whose newest refresh token has expired. */
export async function deleteExpiredSessions(app: AppContext): Promise<void> {
  const cutoff = new Date(Date.now() - TOKEN_LIFETIME_SECONDS.refresh * 1000);
  const sessions = await SessionModel.findAll({ where: { refreshedAt: { [Op.lt]: cutoff } } });
  for (const session of sessions) await endSession(app, session);
}
