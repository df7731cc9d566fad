import type { AccountContext, AppContext } from '../../../shared/context.js';
import { memoizeByApp } from '../../../shared/memoize-by-app.js';
import { sendPushAlert } from '../../push/push-sender.js';
import type { PushAlert } from '../../push/push.mapper.js';
import { isolateText } from '../chat-actor.mapper.js';
import type { Conversation } from '../conversation/conversation.validation.js';
import { summarizeMessage } from '../message/message.mapper.js';
import type { ChatMessage } from '../message/message.validation.js';
import { listUpdatedConversations } from './chat-event.service.js';
import type { ChatEvent } from './chat-event.validation.js';
import { isConversationOpen } from './open-conversations.js';

const MAX_ALERTS_PER_CONVERSATION = 5;
const MAX_UNDELIVERED_ALERTS = 20;

const getUndeliveredAlertsByDid = memoizeByApp(() => new Map<string, PushAlert[]>());

/** A stranger's text stays off the lock screen until their request is accepted. */
function describeMessage({ status, group }: Conversation, message: ChatMessage): string {
  if (status === 'request') return 'New chat request';
  const summary = summarizeMessage(message);
  return group && message.sender
    ? `${isolateText(message.sender.displayName)}: ${summary}`
    : summary;
}

function buildAlerts(
  account: AccountContext,
  conversation: Conversation,
  events: ChatEvent[],
): PushAlert[] {
  const { id, name, isMuted, unreadCount } = conversation;
  if (isMuted || unreadCount === 0 || isConversationOpen(account, id)) return [];

  return events
    .flatMap((event) => (event.type === 'message.new' && event.convoId === id ? event.message : []))
    .filter((item) => item.type === 'message')
    .filter(({ senderDid }) => senderDid !== account.did)
    .slice(-Math.min(unreadCount, MAX_ALERTS_PER_CONVERSATION))
    .map((message) => ({
      key: message.id,
      category: 'message',
      title: name,
      body: describeMessage(conversation, message),
      path: `/messages/${encodeURIComponent(id)}`,
      createdAt: message.sentAt,
    }));
}

/** Alerts for the unread messages in `events`, after any that an earlier call could not deliver. */
export async function sendMessageAlerts(
  account: AccountContext,
  events: ChatEvent[],
): Promise<void> {
  const undeliveredAlertsByDid = getUndeliveredAlertsByDid(account.app);
  const alerts = [
    ...(undeliveredAlertsByDid.get(account.did) ?? []),
    ...listUpdatedConversations(events).flatMap((conversation) =>
      buildAlerts(account, conversation, events),
    ),
  ];
  undeliveredAlertsByDid.delete(account.did);

  for (const [index, alert] of alerts.entries()) {
    const isDelivered = await sendPushAlert(account, alert);
    if (!isDelivered) {
      undeliveredAlertsByDid.set(account.did, alerts.slice(index).slice(-MAX_UNDELIVERED_ALERTS));
      return;
    }
  }
}

export function discardUndeliveredAlerts(app: AppContext, did: string): void {
  getUndeliveredAlertsByDid(app).delete(did);
}
