import { Op } from 'sequelize';

import type { AccountContext, AppContext } from '../../shared/context.js';
import { memoizeByApp } from '../../shared/memoize-by-app.js';
import { SingleFlight } from '../../shared/single-flight.js';
import { deletePushDevice, listPushDevices } from './push-devices.js';
import type { PushDevice } from './push-devices.js';
import { postToWebhook } from './push-webhook.js';
import type { PushWebhook } from './push-webhook.js';
import { mapWebhookPayload } from './push.mapper.js';
import type { PushAlert } from './push.mapper.js';
import { PushDeliveryModel } from './push.model.js';
import type { PushWebhookPayload } from './push.validation.js';

const MAX_ALERT_AGE_MS = 24 * 60 * 60_000;
/** Longer than `MAX_ALERT_AGE_MS`, so that an alert expires before the record of its delivery. */
const DELIVERY_RETENTION_MS = 2 * MAX_ALERT_AGE_MS;

const getDeliveries = memoizeByApp(() => new SingleFlight<string, boolean>());

/** Lists the account's devices that had the alert's category enabled when the event occurred. */
export function listAlertRecipients(
  { app, did }: AccountContext,
  { category, createdAt }: Pick<PushAlert, 'category' | 'createdAt'>,
): PushDevice[] {
  const createdAtMs = Date.parse(createdAt);
  if (createdAtMs < Date.now() - MAX_ALERT_AGE_MS) return [];

  return listPushDevices(app).filter(
    ({ account, enabledAtByCategory }) =>
      account.did === did && createdAtMs >= (enabledAtByCategory[category] ?? Infinity),
  );
}

async function deliverPayload(
  webhook: PushWebhook,
  account: AccountContext,
  payload: PushWebhookPayload,
): Promise<boolean> {
  const { logger } = account.app;
  const { id, accountDid } = payload;
  try {
    if (await PushDeliveryModel.findByPk(id)) return true;

    const outcome = await postToWebhook(webhook, payload);
    if (outcome === 'refused') logger.warn('The push webhook refused an alert');
    if (outcome === 'tokenExpired') await deletePushDevice(account);
    await PushDeliveryModel.create({ id, accountDid, deliveredAt: new Date() });
    return true;
  } catch (error) {
    logger.warn({ err: error }, 'Failed to deliver a push alert');
    return false;
  }
}

/** Concurrent calls for the same alert and device share one delivery. */
function deliverAlert(
  webhook: PushWebhook,
  device: PushDevice,
  alert: PushAlert,
): Promise<boolean> {
  const { account } = device;
  const payload = mapWebhookPayload(device, alert);
  return getDeliveries(account.app).run(payload.id, () =>
    deliverPayload(webhook, account, payload),
  );
}

/**
 * Sends `alert` to each of its recipients that has not had it. Never rejects. Resolves to false if
 * the webhook was unavailable, in which case the call can be repeated later.
 */
export async function sendPushAlert(account: AccountContext, alert: PushAlert): Promise<boolean> {
  const webhook = account.app.config.pushWebhook;
  if (!webhook) return true;

  const results = await Promise.all(
    listAlertRecipients(account, alert).map((device) => deliverAlert(webhook, device, alert)),
  );
  return results.every(Boolean);
}

export async function waitForPendingDeliveries(app: AppContext): Promise<void> {
  await getDeliveries(app).waitUntilIdle();
}

export async function deleteExpiredDeliveries(): Promise<void> {
  const cutoff = new Date(Date.now() - DELIVERY_RETENTION_MS);
  await PushDeliveryModel.destroy({ where: { deliveredAt: { [Op.lt]: cutoff } } });
}
