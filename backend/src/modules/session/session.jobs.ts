import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { startExpiryJob } from '../../shared/expiry-job.js';
import { clearSessionCache } from './session-store.js';
import { deleteExpiredSessions } from './session.service.js';

export async function startSessionJobs(app: AppContext): Promise<StopFunction> {
  const timer = await startExpiryJob(app, deleteExpiredSessions);

  return () => {
    clearInterval(timer);
    clearSessionCache();
  };
}
