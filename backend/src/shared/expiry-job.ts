import type { AppContext } from './context.js';

const EXPIRY_INTERVAL_MS = 10 * 60_000;

/** Runs `deleteExpiredData` now and then at intervals. Returns the timer to clear at shutdown. */
export async function startExpiryJob(
  app: AppContext,
  deleteExpiredData: (app: AppContext) => Promise<void>,
): Promise<NodeJS.Timeout> {
  await deleteExpiredData(app);
  return setInterval(() => {
    deleteExpiredData(app).catch((error: unknown) => {
      app.logger.error({ err: error }, `${deleteExpiredData.name} failed`);
    });
  }, EXPIRY_INTERVAL_MS);
}
