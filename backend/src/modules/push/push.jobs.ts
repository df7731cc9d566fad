import type { StopFunction } from '../../shared/api-module.js';
import type { AppContext } from '../../shared/context.js';
import { loadPushDevices } from './push-devices.js';
import { deleteExpiredDeliveries, waitForPendingDeliveries } from './push-sender.js';

const CLEANUP_INTERVAL_MS = 60 * 60_000;

export async function startPushJobs(app: AppContext): Promise<StopFunction> {
  // Without a webhook no device is loaded, so nothing polls for alerts that cannot be sent.
  if (app.config.pushWebhook) await loadPushDevices(app);

  const timer = setInterval(() => {
    deleteExpiredDeliveries().catch((error: unknown) => {
      app.logger.error({ err: error }, 'Failed to delete expired push deliveries');
    });
  }, CLEANUP_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await waitForPendingDeliveries(app);
  };
}
