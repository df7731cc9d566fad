import type { PollTask } from '../../poller/poll-schedule.js';
import type { AccountContext, AppContext } from '../../shared/context.js';
import { listPushDevices } from '../push/push-devices.js';
import { listAlertRecipients, sendPushAlert } from '../push/push-sender.js';
import type { PushAlert } from '../push/push.mapper.js';
import { ALERT_KINDS, mapAlert } from './notification-alert.mapper.js';
import { fetchNotificationViews, getReason } from './notification-view.js';
import type { NotificationView } from './notification-view.js';
import { getUnreadCount, hydrateNotifications } from './notification.service.js';

const POLL_INTERVAL_MS = 30_000;
const MAX_PAGES_PER_POLL = 4;

const ALERT_CATEGORIES = Object.values(ALERT_KINDS).map(({ category }) => category);

/** Reads from the newest notification to one that is read or in `handledUris`. */
async function fetchRecentViews(
  account: AccountContext,
  handledUris: Set<string>,
): Promise<NotificationView[]> {
  const views: NotificationView[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_PAGES_PER_POLL; pageCount += 1) {
    const page = await fetchNotificationViews(account, { cursor });
    views.push(...page.items);
    cursor = page.cursor;
    if (!cursor || page.items.some(({ uri, isRead }) => isRead || handledUris.has(uri))) break;
  }
  return views;
}

function hasRecipient(account: AccountContext, view: NotificationView): boolean {
  const kind = ALERT_KINDS[getReason(view)];
  if (!kind) return false;
  return listAlertRecipients(account, { ...kind, createdAt: view.indexedAt }).length > 0;
}

/** Returns the alerts for the unread `views` that are not in `handledUris`, oldest first. */
async function buildAlerts(
  account: AccountContext,
  views: NotificationView[],
  handledUris: Set<string>,
): Promise<PushAlert[]> {
  const newViews = views.filter(
    (view) => !handledUris.has(view.uri) && hasRecipient(account, view),
  );
  if (newViews.length === 0) return [];

  const { count } = await getUnreadCount(account);
  // Until an account first marks notifications as seen, only its newest one is listed as unread.
  const unreadViews = newViews.filter((view) => !view.isRead || views.indexOf(view) < count);
  const { items, posts } = await hydrateNotifications(account, unreadViews);

  return items.reverse().flatMap((notification) => {
    const post = posts.find(({ uri }) => uri === notification.subjectUri);
    const alert = mapAlert(notification, post);
    return alert ? { ...alert, badgeCount: count } : [];
  });
}

/** Turns each new notification of an account with a registered device into a push alert. */
export function createAlertTask(app: AppContext): PollTask {
  // Only saves requests. The sender's own records keep an alert from repeating after a restart.
  const handledUrisByDid = new Map<string, Set<string>>();

  async function sendNewAlerts(account: AccountContext): Promise<void> {
    const handledUris = handledUrisByDid.get(account.did) ?? new Set();
    const views = await fetchRecentViews(account, handledUris);
    for (const alert of await buildAlerts(account, views, handledUris)) {
      const isDelivered = await sendPushAlert(account, alert);
      // The next poll finds the same notifications, and continues with this alert.
      if (!isDelivered) return;
    }
    handledUrisByDid.set(account.did, new Set(views.map(({ uri }) => uri)));
  }

  return {
    name: 'notificationAlerts',
    listSubscriptions: () =>
      listPushDevices(app, ALERT_CATEGORIES).map(({ account }) => ({
        account,
        intervalMs: POLL_INTERVAL_MS,
      })),
    poll: sendNewAlerts,
    onStop: (did) => handledUrisByDid.delete(did),
  };
}
