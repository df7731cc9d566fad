import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { app } from '@bsky/sdk/lexicons';

import { authenticateRequest } from '../auth/authenticate.js';
import type { NetworkState } from '../state/network-state.js';
import type { StoredNotification } from '../state/notification-store.js';
import { getPageNewestFirst } from '../state/paging.js';
import { getRootUri } from '../state/post-content.js';
import { buildStarterPackView } from '../views/card-views.js';
import { listRecordLabels } from '../views/label-views.js';
import { buildProfileView, isActorVisible } from '../views/profile-views.js';
import { isMuted } from '../views/relationships.js';
import { requireViewContext, type ViewContext } from '../views/view-context.js';
import { findVisiblePost, findVisibleRecord } from '../views/visible-records.js';
import { toJsonOutput } from '../xrpc.js';

function rejectSeenAtParam(seenAt: string | undefined): void {
  if (seenAt) throw new InvalidRequestError('The seenAt parameter is unsupported');
}

function isDelivered(
  context: Required<ViewContext>,
  { record, reasonSubject }: StoredNotification,
): boolean {
  if (!isActorVisible(context, record.did) || isMuted(context, record.did)) return false;
  const post =
    findVisiblePost(context.state, record.uri) ?? findVisiblePost(context.state, reasonSubject);
  return !post || !context.viewer.mutedThreadUris.has(getRootUri(post));
}

function isRead({ viewer }: Required<ViewContext>, { record }: StoredNotification): boolean {
  const seenAt = viewer.notificationsSeenAt;
  return seenAt !== undefined && Date.parse(seenAt) > Date.parse(record.indexedAt);
}

function buildNotificationView(
  context: Required<ViewContext>,
  notification: StoredNotification,
): app.bsky.notification.listNotifications.Notification {
  const { record, reason, reasonSubject } = notification;
  const starterPack =
    reasonSubject && findVisibleRecord(context.state, 'app.bsky.graph.starterpack', reasonSubject);
  return {
    uri: record.uri,
    cid: record.cid,
    author: buildProfileView(context, record.did),
    reason,
    reasonSubject,
    record: record.value,
    starterPack: starterPack && buildStarterPackView(context, starterPack),
    isRead: isRead(context, notification),
    indexedAt: record.indexedAt,
    labels: listRecordLabels(context, record),
  };
}

export function registerNotificationMethods(server: Server, state: NetworkState): void {
  server.add(app.bsky.notification.listNotifications, ({ req, params }) => {
    const context = requireViewContext(state, req);
    rejectSeenAtParam(params.seenAt);
    const { items, cursor } = getPageNewestFirst(
      state.notifications.list(context.viewer.did),
      params,
    );
    const notifications = items
      .filter(({ reason }) => params.reasons?.includes(reason) ?? true)
      .filter((notification) => isDelivered(context, notification))
      .map((notification) => buildNotificationView(context, notification));
    return toJsonOutput({ notifications, cursor, seenAt: context.viewer.notificationsSeenAt });
  });

  server.add(app.bsky.notification.getUnreadCount, ({ req, params }) => {
    const context = requireViewContext(state, req);
    rejectSeenAtParam(params.seenAt);
    const unreadNotifications = state.notifications
      .list(context.viewer.did)
      .filter(
        (notification) => !isRead(context, notification) && isDelivered(context, notification),
      );
    return toJsonOutput({ count: unreadNotifications.length });
  });

  server.add(app.bsky.notification.updateSeen, ({ req, input }) => {
    authenticateRequest(state, req).account.notificationsSeenAt = input.body.seenAt;
  });

  server.add(app.bsky.notification.putActivitySubscription, ({ req, input }) => {
    const { account } = authenticateRequest(state, req);
    state.notifications.putSubscription(
      account.did,
      input.body.subject,
      input.body.activitySubscription,
    );
    return toJsonOutput(input.body);
  });
}
