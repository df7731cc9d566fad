import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { clearSessionCache } from './session-store.js';
import { deleteExpiredSessions } from './session.service.js';

const EXPIRY_INTERVAL_MS = 60 * 60_000;

export function startSessionExpiry(app: AppContext): StopFunction {
  const timer = setInterval(() => {
    deleteExpiredSessions(app).catch((error: unknown) => {
      app.logger.error({ err: error }, 'Failed to delete expired sessions');
    });
  }, EXPIRY_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    clearSessionCache();
  };
}
