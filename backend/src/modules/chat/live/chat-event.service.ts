import { chat } from '@bsky/sdk/lexicons';
import pMap from 'p-map';
import { z } from 'zod';

import { selectValidItems } from '../../../network/lexicon-matching.js';
import type { AccountContext } from '../../../shared/context.js';
import { HttpError } from '../../../shared/errors/http-error.js';
import { hasErrorCode } from '../../../shared/errors/to-http-error.js';
import { hasXrpcErrorName } from '../../../shared/errors/xrpc-error.js';
import { loadModerationContext } from '../../moderation/moderation-context.js';
import type { ModerationContext } from '../../moderation/moderation-context.js';
import { buildChatContext } from '../chat-actor.mapper.js';
import { callChatService } from '../chat-client.js';
import { getConversation } from '../conversation/conversation.service.js';
import type { Conversation } from '../conversation/conversation.validation.js';
import { mapChatItem } from '../message/message.mapper.js';
import { assignClientIds } from '../message/message.service.js';
import type { ChatEvent, ChatEventBatch } from './chat-event.validation.js';

const { defs, getLog } = chat.bsky.convo;

const LOG_PAGE_SIZE = 100;
/** Beyond these, reading the chats again costs fewer requests than a replay. */
const MAX_REPLAYED_PAGE_COUNT = 5;
const MAX_REPLAYED_CONVERSATION_COUNT = 25;
const CONVERSATION_CONCURRENCY = 4;

const READ_TYPES: string[] = [defs.logReadConvo.$type, defs.logReadMessage.$type];
const REACTION_TYPES: string[] = [defs.logAddReaction.$type, defs.logRemoveReaction.$type];

/** The fields that all kinds of entries share, so that an unknown kind still advances the rev. */
const logEntrySchema = z.object({
  $type: z.string(),
  rev: z.string(),
  convoId: z.string(),
  message: z.looseObject({ id: z.string() }).optional(),
  relatedProfiles: z.array(z.unknown()).default([]),
});

type LogEntry = z.infer<typeof logEntrySchema>;

export async function readCurrentRev(account: AccountContext): Promise<string> {
  const { cursor } = await callChatService(account, getLog, {});
  if (!cursor) throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', 'getLog returned no cursor');
  return cursor;
}

/** Returns the entries after `rev`, oldest first, or undefined if they cannot all be read. */
async function readLog(account: AccountContext, rev: string): Promise<LogEntry[] | undefined> {
  const entries: LogEntry[] = [];
  try {
    for (let pageCount = 0; pageCount < MAX_REPLAYED_PAGE_COUNT; pageCount += 1) {
      const params = { cursor: entries.at(-1)?.rev ?? rev };
      const { logs } = await callChatService(account, getLog, {
        params,
        keepsMalformedItems: true,
      });
      entries.push(...logs.flatMap((log) => logEntrySchema.safeParse(log).data ?? []));
      if (logs.length < LOG_PAGE_SIZE) return entries;
    }
  } catch (error) {
    const isRevRefused = hasXrpcErrorName(error, 'InvalidRequest');
    if (!isRevRefused) throw error;
  }
  return undefined;
}

function mapLogEntry(entry: LogEntry, moderation: ModerationContext): ChatEvent | undefined {
  const { $type, rev, convoId } = entry;
  if (READ_TYPES.includes($type)) return { type: 'read', rev, convoId };

  const profiles = selectValidItems(chat.bsky.actor.defs.profileViewBasic, entry.relatedProfiles);
  const message = mapChatItem(entry.message, buildChatContext(moderation, profiles));
  if (!message) return undefined;
  if (message.type === 'notice' || $type === defs.logCreateMessage.$type) {
    return { type: 'message.new', rev, convoId, message };
  }
  return REACTION_TYPES.includes($type) ? { type: 'reaction', rev, convoId, message } : undefined;
}

async function findConversation(
  account: AccountContext,
  latestEntry: LogEntry,
): Promise<Conversation | undefined> {
  if (latestEntry.$type === defs.logLeaveConvo.$type) return undefined;
  try {
    return await getConversation(account, latestEntry.convoId);
  } catch (error) {
    if (hasErrorCode(error, 'CONVERSATION_NOT_FOUND')) return undefined;
    throw error;
  }
}

async function buildUpdateEvent(
  account: AccountContext,
  latestEntry: LogEntry,
  entries: LogEntry[],
): Promise<ChatEvent> {
  const { rev, convoId } = latestEntry;
  const deletedMessageIds = entries
    .filter((entry) => entry.convoId === convoId && entry.$type === defs.logDeleteMessage.$type)
    .flatMap(({ message }) => message?.id ?? []);
  const conversation = await findConversation(account, latestEntry);
  return { type: 'convo.update', rev, convoId, conversation, deletedMessageIds };
}

/** Returns the latest entry of each conversation that changed by more than being read. */
function selectLatestChanges(entries: LogEntry[]): LogEntry[] {
  const changes = entries.filter(({ $type }) => !READ_TYPES.includes($type));
  return [...new Map(changes.map((entry) => [entry.convoId, entry])).values()];
}

export function buildResetBatch(rev: string): ChatEventBatch {
  return { events: [{ type: 'chat.reset', rev }], rev };
}

/**
 * Returns one `convo.update` per changed conversation, then the other events in rev order. A client
 * that resumes from the rev of one of the latter has therefore missed no update.
 */
export async function readEvents(account: AccountContext, rev: string): Promise<ChatEventBatch> {
  const entries = await readLog(account, rev);
  const latestChanges = selectLatestChanges(entries ?? []);
  if (!entries || latestChanges.length > MAX_REPLAYED_CONVERSATION_COUNT) {
    return buildResetBatch(await readCurrentRev(account));
  }
  const latestEntry = entries.at(-1);
  if (!latestEntry) return { events: [], rev };

  const moderation = await loadModerationContext(account);
  const updates = await pMap(latestChanges, (entry) => buildUpdateEvent(account, entry, entries), {
    concurrency: CONVERSATION_CONCURRENCY,
  });
  const events = entries.flatMap((entry) => mapLogEntry(entry, moderation) ?? []);
  const messages = events.flatMap((event) => ('message' in event ? event.message : []));
  await assignClientIds(account, messages);
  return { events: [...updates, ...events], rev: latestEntry.rev };
}

export function listUpdatedConversations(events: ChatEvent[]): Conversation[] {
  return events.flatMap((event) =>
    event.type === 'convo.update' ? (event.conversation ?? []) : [],
  );
}
