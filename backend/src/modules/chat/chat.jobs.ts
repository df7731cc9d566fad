import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { startExpiryJob } from '../../shared/expiry-job.js';
import { deleteExpiredSendAttempts, waitForPendingSends } from './message/send-message.service.js';

export async function startChatJobs(app: AppContext): Promise<StopFunction> {
  const timer = await startExpiryJob(app, deleteExpiredSendAttempts);

  return async () => {
    clearInterval(timer);
    await waitForPendingSends(app);
  };
}
