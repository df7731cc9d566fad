import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { deleteExpiredSendAttempts, waitForPendingSends } from './message/send-message.service.js';

const EXPIRY_INTERVAL_MS = 60 * 60_000;

export function startChatJobs(app: AppContext): StopFunction {
  const timer = setInterval(() => {
    deleteExpiredSendAttempts().catch((error: unknown) => {
      app.logger.error({ err: error }, 'Failed to delete expired send attempts');
    });
  }, EXPIRY_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await waitForPendingSends(app);
  };
}
