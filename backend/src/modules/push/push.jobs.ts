import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { startExpiryJob } from '../../shared/expiry-job.js';
import { loadPushDevices } from './push-devices.js';
import { deleteExpiredDeliveries, waitForPendingDeliveries } from './push-sender.js';

export async function startPushJobs(app: AppContext): Promise<StopFunction> {
  // Without a webhook no device is loaded, so nothing polls for alerts that cannot be sent.
  if (app.config.pushWebhook) await loadPushDevices(app);

  const timer = await startExpiryJob(app, deleteExpiredDeliveries);

  return async () => {
    clearInterval(timer);
    await waitForPendingDeliveries(app);
  };
}
