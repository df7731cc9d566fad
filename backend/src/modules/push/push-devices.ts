import type { InferAttributes } from 'sequelize';

import type { AccountContext, AppContext } from '../../shared/context.js';
import { memoizeByApp } from '../../shared/memoize-by-app.js';
import { loadAccountContext } from '../session/account-context.js';
import { PushRegistrationModel } from './push.model.js';
import type { PushCategory } from './push.validation.js';

/** A session that has registered for alerts. */
export interface PushDevice extends InferAttributes<PushRegistrationModel, { omit: 'sessionId' }> {
  account: AccountContext;
}

/** Mirrors the table, because the poller reads the registrations on every tick. */
const getDevicesBySessionId = memoizeByApp(() => new Map<string, PushDevice>());

/** Lists the devices that have one of `categories` enabled, or all devices if it is omitted. */
export function listPushDevices(app: AppContext, categories?: PushCategory[]): PushDevice[] {
  return [...getDevicesBySessionId(app).values()].filter(
    (device) => categories?.some((category) => category in device.enabledAtByCategory) ?? true,
  );
}

export function findPushDevice({ app, sessionId }: AccountContext): PushDevice | undefined {
  return getDevicesBySessionId(app).get(sessionId);
}

export async function savePushDevice(device: PushDevice): Promise<void> {
  const { account, ...columns } = device;
  await PushRegistrationModel.upsert({ ...columns, sessionId: account.sessionId });
  getDevicesBySessionId(account.app).set(account.sessionId, device);
}

export async function deletePushDevice({ app, sessionId }: AccountContext): Promise<void> {
  await PushRegistrationModel.destroy({ where: { sessionId } });
  getDevicesBySessionId(app).delete(sessionId);
}

/** Loads the stored registrations, and drops each one when its session ends. */
export async function loadPushDevices(app: AppContext): Promise<void> {
  const devicesBySessionId = getDevicesBySessionId(app);
  app.events.on('sessionEnded', ({ sessionId }) => devicesBySessionId.delete(sessionId));

  for (const row of await PushRegistrationModel.findAll()) {
    const { sessionId, ...columns } = row.get();
    try {
      const account = await loadAccountContext(app, sessionId);
      devicesBySessionId.set(sessionId, { ...columns, account });
    } catch (error) {
      app.logger.warn({ err: error }, 'Skipped a push registration whose session is unreadable');
    }
  }
}
