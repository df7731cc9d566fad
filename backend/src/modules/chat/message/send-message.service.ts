import { app, chat } from '@bsky/sdk/lexicons';
import { Op } from 'sequelize';

import type { AccountContext, AppContext } from '../../../shared/context.js';
import { memoizeByApp } from '../../../shared/memoize-by-app.js';
import { SingleFlight } from '../../../shared/single-flight.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import { fetchPostReference } from '../../post/fetch-post-reference.js';
import { joinSegments } from '../../rich-text/rich-text.mapper.js';
import { assertTextFits, buildRichText } from '../../rich-text/rich-text.service.js';
import { buildChatContext } from '../chat-actor.mapper.js';
import { callChatService } from '../chat-client.js';
import { requestChatPoll } from '../live/request-chat-poll.js';
import { mapMessage } from './message.mapper.js';
import { listMessages, selectOwnMessages } from './message.service.js';
import type { ChatMessage, SendRequest, SendResult } from './message.validation.js';
import { SentMessageModel } from './sent-message.model.js';

const RETENTION_MS = 30 * 24 * 60 * 60_000;
/** Allows for the difference between this server's clock and the chat service's. */
const CLOCK_TOLERANCE_MS = 5000;
const MAX_TEXT_GRAPHEMES = 1000;
const MAX_SEARCHED_PAGE_COUNT = 10;

const getSends = memoizeByApp(() => new SingleFlight<string, SendResult>());

async function buildEmbed(
  account: AccountContext,
  { postUri, inviteCode }: SendRequest,
): Promise<chat.bsky.convo.defs.MessageInput['embed']> {
  if (postUri) {
    const { ref } = await fetchPostReference(account, postUri);
    return app.bsky.embed.record.$build({ record: ref });
  }
  return inviteCode ? chat.bsky.embed.joinLink.$build({ code: inviteCode }) : undefined;
}

async function createMessage(account: AccountContext, request: SendRequest): Promise<ChatMessage> {
  const { convoId, clientId, segments } = request;
  assertTextFits(segments, MAX_TEXT_GRAPHEMES);
  const [moderation, richText, embed] = await Promise.all([
    loadModerationContext(account),
    buildRichText(account, segments),
    buildEmbed(account, request),
  ]);

  await SentMessageModel.upsert({ accountDid: account.did, clientId, attemptedAt: new Date() });
  const view = await callChatService(account, chat.bsky.convo.sendMessage, {
    body: { convoId, message: { ...richText, embed } },
  });
  return mapMessage(view, buildChatContext(moderation));
}

/** Searches the history since `attempt` for the message that it created. */
async function findCreatedMessage(
  account: AccountContext,
  request: SendRequest,
  { messageId, attemptedAt }: SentMessageModel,
): Promise<ChatMessage | undefined> {
  const earliestSentAt = new Date(attemptedAt.getTime() - CLOCK_TOLERANCE_MS).toISOString();

  function isMatch({ id, clientId, sentAt, text }: ChatMessage): boolean {
    if (messageId) return id === messageId;
    return !clientId && sentAt >= earliestSentAt && text === joinSegments(request.segments);
  }

  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_SEARCHED_PAGE_COUNT; pageCount += 1) {
    const page = await listMessages(account, request.convoId, cursor);
    const message = selectOwnMessages(account, page.items).find(isMatch);
    const isLastPage = !page.cursor || page.items.some(({ sentAt }) => sentAt < earliestSentAt);
    if (message || isLastPage) return message;
    cursor = page.cursor;
  }
  return undefined;
}

async function deliverMessage(account: AccountContext, request: SendRequest): Promise<SendResult> {
  const { clientId } = request;
  const where = { accountDid: account.did, clientId };
  const attempt = await SentMessageModel.findOne({ where });
  const createdMessage = attempt && (await findCreatedMessage(account, request, attempt));
  if (attempt?.messageId && !createdMessage) return {};

  const message = createdMessage ?? (await createMessage(account, request));
  await SentMessageModel.update({ messageId: message.id }, { where });
  requestChatPoll(account);
  return { message: { ...message, clientId } };
}

/**
 * Creates one message per `clientId`, however often it is called. The network has no idempotency
 * key, so a retry first looks for the message of the earlier attempt.
 */
export function sendMessage(account: AccountContext, request: SendRequest): Promise<SendResult> {
  const key = `${account.sessionId} ${request.clientId}`;
  return getSends(account.app).run(key, () => deliverMessage(account, request));
}

export async function waitForPendingSends(appContext: AppContext): Promise<void> {
  await getSends(appContext).waitUntilIdle();
}

export async function deleteExpiredSendAttempts(): Promise<void> {
  const cutoff = new Date(Date.now() - RETENTION_MS);
  await SentMessageModel.destroy({ where: { attemptedAt: { [Op.lt]: cutoff } } });
}

export async function deleteSendAttempts(accountDid: string): Promise<void> {
  await SentMessageModel.destroy({ where: { accountDid } });
}
