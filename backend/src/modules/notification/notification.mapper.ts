import { mapActorSummary } from '../actor/actor.mapper.js';
import { decideActor } from '../moderation/actor-decision.js';
import type { ModerationContext } from '../moderation/moderation-context.js';
import { getReason, getSubjectUri } from './notification-view.js';
import type { NotificationView } from './notification-view.js';
import type { Notification } from './notification.validation.js';

/** Omits notifications from muted and blocked accounts, and from accounts that a label hides. */
export function mapNotifications(
  views: NotificationView[],
  moderation: ModerationContext,
): Notification[] {
  return views
    .filter(({ author }) => !author.viewer?.muted && decideActor(author, moderation).isListed)
    .map((view) => ({
      uri: view.uri,
      reason: getReason(view),
      author: mapActorSummary(view.author, moderation),
      subjectUri: getSubjectUri(view),
      isRead: view.isRead,
      indexedAt: new Date(view.indexedAt).toISOString(),
    }));
}
