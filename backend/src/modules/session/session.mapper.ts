import { signToken } from './session-tokens.js';
import type { SessionModel } from './session.model.js';
import type { Session } from './session.validation.js';

export function mapSession(row: SessionModel, tokenSecret: string): Session {
  const claims = { sessionId: row.id, generation: row.refreshGeneration };
  return {
    accessJwt: signToken('access', claims, tokenSecret),
    refreshJwt: signToken('refresh', claims, tokenSecret),
    account: { ...row.actor, serviceUrl: row.serviceUrl, hasChatAccess: row.hasChatAccess },
  };
}
