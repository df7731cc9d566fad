import type { PollTask } from '../../../poller/poll-schedule.js';
import type { AccountContext, AppContext } from '../../../shared/context.js';
import { listConnections } from '../../../socket/connections.js';
import type { Connection } from '../../../socket/connections.js';
import { listPushDevices } from '../../push/push-devices.js';
import { ChatCursorModel } from './chat-cursor.model.js';
import {
  buildResetBatch,
  listUpdatedConversations,
  readCurrentRev,
  readEvents,
} from './chat-event.service.js';
import type { ChatEvent, ChatEventBatch } from './chat-event.validation.js';
import { discardUndeliveredAlerts, sendMessageAlerts } from './message-alerts.js';
import { hasOpenConversation } from './open-conversations.js';
import { CHAT_POLL_TASK, requestChatPoll } from './request-chat-poll.js';

const OPEN_CHAT_INTERVAL_MS = 3000;
const CONNECTED_INTERVAL_MS = 15_000;
const PUSH_INTERVAL_MS = 30_000;

/** A session whose app password lacks direct messages must receive none through another session. */
function listChatConnections(app: AppContext, did?: string): Connection[] {
  return listConnections(app, did).filter(({ account }) => account.hasChatAccess);
}

/** Returns the rev after which the poller emits every event, starting from now if it has none. */
async function loadCursor(account: AccountContext): Promise<string> {
  const storedCursor = await ChatCursorModel.findByPk(account.did);
  if (storedCursor) return storedCursor.rev;

  const cursor = { accountDid: account.did, rev: await readCurrentRev(account) };
  await ChatCursorModel.bulkCreate([cursor], { ignoreDuplicates: true });
  return (await ChatCursorModel.findByPk(account.did))?.rev ?? cursor.rev;
}

export async function deleteChatCursor(accountDid: string): Promise<void> {
  await ChatCursorModel.destroy({ where: { accountDid } });
}

/** Members who use this server have the same changes in their logs. */
function requestMemberPolls(app: AppContext, events: ChatEvent[]): void {
  const members = listUpdatedConversations(events).flatMap((conversation) => conversation.members);
  for (const { did } of members) requestChatPoll({ app, did });
}

async function pollChat(account: AccountContext): Promise<void> {
  const { app, did } = account;
  const cursor = await loadCursor(account);
  const { events, rev } = await readEvents(account, cursor);

  for (const { socket } of listChatConnections(app, did)) {
    for (const event of events) socket.emit(event.type, event);
  }
  requestMemberPolls(app, events);
  await sendMessageAlerts(account, events);
  if (rev !== cursor) await ChatCursorModel.update({ rev }, { where: { accountDid: did } });
}

/** Returns the events after `rev`. The poller emits every later one. */
export async function syncChat(account: AccountContext, rev?: string): Promise<ChatEventBatch> {
  const cursor = await loadCursor(account);
  return rev ? readEvents(account, rev) : buildResetBatch(cursor);
}

export function createChatPollTask(app: AppContext): PollTask {
  return {
    name: CHAT_POLL_TASK,
    poll: pollChat,
    listSubscriptions: () => [
      ...listChatConnections(app).map((connection) => ({
        account: connection.account,
        intervalMs: hasOpenConversation(connection) ? OPEN_CHAT_INTERVAL_MS : CONNECTED_INTERVAL_MS,
      })),
      ...listPushDevices(app, ['message']).map(({ account }) => ({
        account,
        intervalMs: PUSH_INTERVAL_MS,
      })),
    ],
    onStop: (did) => {
      discardUndeliveredAlerts(app, did);
      deleteChatCursor(did).catch((error: unknown) => {
        app.logger.error({ err: error }, 'Failed to delete a chat cursor');
      });
    },
  };
}
