import { lexStringify } from '@atproto/lex';
import { InvalidRequestError, type Server } from '@atproto/xrpc-server';
import { chat } from '@bsky/sdk/lexicons';

import type { NetworkState } from '../state/network-state.js';
import { getPageNewestFirst } from '../state/paging.js';
import { findLowerBound } from '../state/sorted-index.js';
import { isBlocked } from '../views/relationships.js';
import { requireViewContext } from '../views/view-context.js';
import { toJsonOutput } from '../xrpc.js';
import { assertUnlocked, requireMember, type ConvoContext } from './chat-access.js';
import { isEntryVisible } from './convo-views.js';
import { addMessage, addReaction, removeReaction, type ReactionInput } from './convo-writes.js';
import { buildRelatedProfiles } from './member-views.js';
import {
  buildDeletedMessageView,
  buildHistoryEntryView,
  buildMessageView,
} from './message-views.js';
import { isMessage, type StoredMessage } from './stored-convo.js';

const MAX_REACTIONS_PER_USER = 5;
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

/** Throws an error named `errorName` when `messageId` is unknown or names a notice. */
function getMessage({ convo }: ConvoContext, messageId: string, errorName: string): StoredMessage {
  const entry = convo.history[findLowerBound(convo.history, messageId)];
  if (entry?.sortKey === messageId && isMessage(entry)) return entry;
  throw new InvalidRequestError(`No user message has messageId ${messageId}`, errorName);
}

function validateReaction(
  context: ConvoContext,
  { messageId, value }: chat.bsky.convo.addReaction.$InputBody,
): ReactionInput {
  assertUnlocked(context.convo);
  const message = getMessage(context, messageId, 'ReactionNotAllowed');
  if (message.deletedByDids.has(context.viewer.did)) {
    throw new InvalidRequestError('The message is deleted', 'ReactionMessageDeleted');
  }
  if (!EMOJI_PATTERN.test(value)) {
    throw new InvalidRequestError('value is not an emoji', 'ReactionInvalidValue');
  }
  return { message, senderDid: context.viewer.did, value };
}

function assertReactionLimit({ message, senderDid, value }: ReactionInput): void {
  const otherReactions = message.reactions.filter(
    (reaction) => reaction.sender.did === senderDid && reaction.value !== value,
  );
  if (otherReactions.length >= MAX_REACTIONS_PER_USER) {
    throw new InvalidRequestError(`The limit is ${MAX_REACTIONS_PER_USER}`, 'ReactionLimitReached');
  }
}

function assertCanSend(context: ConvoContext): void {
  const { convo } = context;
  assertUnlocked(convo);
  if (!convo.group && [...convo.membershipsByDid.keys()].some((did) => isBlocked(context, did))) {
    throw new InvalidRequestError('block between recipient and sender');
  }
}

export function registerMessageMethods(server: Server, state: NetworkState): void {
  server.add(chat.bsky.convo.getMessages, ({ req, params }) => {
    const context = requireMember(state, req, params);
    const { items, cursor } = getPageNewestFirst(context.convo.history, params, (entry) =>
      isEntryVisible(entry, context.membership),
    );
    return toJsonOutput({
      messages: items.map((entry) => buildHistoryEntryView(context, entry)),
      relatedProfiles: buildRelatedProfiles(context, context.convo, items),
      cursor,
    });
  });

  server.add(chat.bsky.convo.sendMessage, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    assertCanSend(context);
    const { message } = input.body;
    const replyTarget =
      message.replyTo && getMessage(context, message.replyTo.messageId, 'ReplyTargetNotFound');
    const content = { senderDid: context.viewer.did, input: message, replyTarget };
    return toJsonOutput(buildMessageView(context, addMessage(state.chat, context.convo, content)));
  });

  server.add(chat.bsky.convo.deleteMessageForSelf, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    const { convo, viewer } = context;
    const entry = getMessage(context, input.body.messageId, 'MessageDeleteNotAllowed');
    entry.deletedByDids.add(viewer.did);
    entry.rev = state.chat.addLog(convo, { type: 'logDeleteMessage', entry }, [viewer.did]);
    return toJsonOutput(buildDeletedMessageView(entry));
  });

  server.add(chat.bsky.convo.addReaction, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    const reaction = validateReaction(context, input.body);
    assertReactionLimit(reaction);
    addReaction(state.chat, context.convo, reaction);
    return toJsonOutput({ message: buildMessageView(context, reaction.message) });
  });

  server.add(chat.bsky.convo.removeReaction, ({ req, input }) => {
    const context = requireMember(state, req, input.body);
    const reaction = validateReaction(context, input.body);
    removeReaction(state.chat, context.convo, reaction);
    return toJsonOutput({ message: buildMessageView(context, reaction.message) });
  });

  server.add(chat.bsky.actor.exportAccountData, ({ req }) => {
    const context = requireViewContext(state, req);
    const lines = state.chat.listConvos(context.viewer.did).flatMap(({ id: convoId, history }) =>
      history
        .filter(isMessage)
        .filter(({ senderDid }) => senderDid === context.viewer.did)
        .map((message) => `${lexStringify({ ...buildMessageView(context, message), convoId })}\n`),
    );
    return { encoding: 'application/jsonl', buffer: Buffer.from(lines.join('')) };
  });
}
