import { LRUCache } from 'lru-cache';

import type { NetworkTokens } from '../../network/network-session.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import { SessionModel } from './session.model.js';
import { decryptTokens } from './token-encryption.js';

const MAX_CACHED_SESSIONS = 10_000;

export interface SessionContexts {
  foreground: AccountContext;
  background: AccountContext;
}

/** Holds promises, so that ending a session also discards a load that is in progress. */
const contextsBySessionId = new LRUCache<string, Promise<SessionContexts>>({
  max: MAX_CACHED_SESSIONS,
});

export async function getCachedContexts(
  sessionId: string,
  loadContexts: () => Promise<SessionContexts>,
): Promise<SessionContexts> {
  const contexts = contextsBySessionId.get(sessionId) ?? loadContexts();
  contextsBySessionId.set(sessionId, contexts);
  try {
    return await contexts;
  } catch (error) {
    contextsBySessionId.delete(sessionId);
    throw error;
  }
}

export function clearSessionCache(): void {
  contextsBySessionId.clear();
}

export function createRevokedError(reason: string): HttpError {
  return new HttpError(401, 'SESSION_REVOKED', reason);
}

/** Deletes `session` and emits `sessionEnded`, once however many callers race. */
export async function endSession(app: AppContext, session: SessionModel): Promise<void> {
  const deletedCount = await SessionModel.destroy({ where: { id: session.id } });
  contextsBySessionId.delete(session.id);
  if (deletedCount > 0) {
    app.events.emit('sessionEnded', { did: session.accountDid, sessionId: session.id });
  }
}

/** Throws `SESSION_REVOKED` when the session has ended. */
export async function readSession(
  app: AppContext,
  sessionId: string,
): Promise<{ session: SessionModel; tokens: NetworkTokens }> {
  const session = await SessionModel.findByPk(sessionId);
  if (!session) throw createRevokedError('The session has ended');

  const tokens = decryptTokens(
    session.encryptedNetworkTokens,
    sessionId,
    app.config.encryptionSecret,
  );
  // The row stays, so that restoring a mistyped ENCRYPTION_SECRET restores the session.
  if (!tokens) throw createRevokedError('The session was encrypted with another secret');
  return { session, tokens };
}
