import { addPollTask } from '../../poller/poller.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { emitToAccount, listConnections } from '../../socket/connections.js';
import { createAlertTask } from './notification-alert-task.js';
import { getUnreadCount, UNREAD_COUNT_TASK_NAME } from './notification.service.js';

const UNREAD_COUNT_INTERVAL_MS = 10_000;

async function emitUnreadCount(account: AccountContext): Promise<void> {
  emitToAccount(account.app, account.did, 'notification.count', await getUnreadCount(account));
}

export function addNotificationPollTasks(app: AppContext): void {
  addPollTask(app, createAlertTask(app));
  addPollTask(app, {
    name: UNREAD_COUNT_TASK_NAME,
    listSubscriptions: () =>
      listConnections(app).map(({ account }) => ({
        account,
        intervalMs: UNREAD_COUNT_INTERVAL_MS,
      })),
    poll: emitUnreadCount,
  });
}
