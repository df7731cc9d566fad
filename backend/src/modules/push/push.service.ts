import type { AccountContext, AppContext } from '../../shared/context.js';
import { HttpError } from '../../shared/errors/http-error.js';
import {
  deletePushDevice,
  findPushDevice,
  listPushDevices,
  savePushDevice,
} from './push-devices.js';
import { PushDeliveryModel } from './push.model.js';
import type { PushRegistration, PushStatus } from './push.validation.js';

export function getPushStatus(app: AppContext): PushStatus {
  return { isAvailable: app.config.pushWebhook !== undefined };
}

/** A reinstalled app leaves its session behind, which would repeat each alert on the same device. */
async function deleteSupersededDevices(
  account: AccountContext,
  deviceToken: string,
): Promise<void> {
  const supersededDevices = listPushDevices(account.app).filter(
    (device) =>
      device.deviceToken === deviceToken &&
      device.account.did === account.did &&
      device.account.sessionId !== account.sessionId,
  );
  await Promise.all(supersededDevices.map((device) => deletePushDevice(device.account)));
}

/** Replaces the session's registration. A category that stays enabled keeps its start time. */
export async function saveRegistration(
  account: AccountContext,
  { deviceToken, platform, categories }: PushRegistration,
): Promise<void> {
  if (!getPushStatus(account.app).isAvailable) {
    throw new HttpError(409, 'PUSH_UNAVAILABLE', 'PUSH_WEBHOOK_URL is not set');
  }

  const previousTimes = findPushDevice(account)?.enabledAtByCategory;
  const enabledAtByCategory = Object.fromEntries(
    categories
      .filter((category) => category !== 'message' || account.hasChatAccess)
      .map((category) => [category, previousTimes?.[category] ?? Date.now()]),
  );
  await deleteSupersededDevices(account, deviceToken);
  await savePushDevice({ account, deviceToken, platform, enabledAtByCategory });
}

export async function deleteRegistration(account: AccountContext): Promise<void> {
  await deletePushDevice(account);
}

/** The account's registrations are deleted with its sessions. */
export async function deleteDeliveries(accountDid: string): Promise<void> {
  await PushDeliveryModel.destroy({ where: { accountDid } });
}
