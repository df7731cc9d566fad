// These functions check no permission, so that the seed can use them too.
import type { DidString } from '@atproto/lex';

import type { ChatStore } from './chat-store.js';
import type {
  HistoryFields,
  Membership,
  NoticeData,
  NoticeLogType,
  StoredConvo,
  StoredMessage,
} from './stored-convo.js';

export interface ReactionInput {
  message: StoredMessage;
  senderDid: DidString;
  value: string;
}

function createHistoryFields(store: ChatStore): HistoryFields {
  const rev = store.createRev();
  return { sortKey: rev, rev, sentAt: store.getTime() };
}

export function createDirectConvo(
  store: ChatStore,
  starterDid: DidString,
  recipient: Pick<Membership, 'did' | 'status'>,
): StoredConvo {
  const convo = store.createConvo();
  store.addMembership(convo, starterDid, 'accepted');
  store.addMembership(convo, recipient.did, recipient.status);
  return convo;
}

/** Sending accepts the convo for the sender, and reopens it for a recipient who left. */
export function addMessage(
  store: ChatStore,
  convo: StoredConvo,
  content: Pick<StoredMessage, 'senderDid' | 'input' | 'replyTarget'>,
): StoredMessage {
  const message: StoredMessage = {
    ...createHistoryFields(store),
    ...content,
    reactions: [],
    deletedByDids: new Set(),
  };
  convo.history.push(message);
  for (const membership of convo.membershipsByDid.values()) {
    if (membership.did === content.senderDid) membership.status = 'accepted';
    else if (membership.status === 'left') membership.status = 'request';
  }
  store.addLog(convo, { type: 'logCreateMessage', entry: message });
  return message;
}

export function addNotice(
  store: ChatStore,
  convo: StoredConvo,
  type: NoticeLogType,
  data: NoticeData,
): void {
  const entry = { ...createHistoryFields(store), data };
  convo.history.push(entry);
  store.addLog(convo, { type, entry });
}

function findReactionIndex({ message, senderDid, value }: ReactionInput): number {
  return message.reactions.findIndex(
    (reaction) => reaction.sender.did === senderDid && reaction.value === value,
  );
}

export function addReaction(store: ChatStore, convo: StoredConvo, input: ReactionInput): void {
  if (findReactionIndex(input) !== -1) return;
  const { message, senderDid, value } = input;
  const reaction = { value, sender: { did: senderDid }, createdAt: store.getTime() };
  message.reactions.push(reaction);
  message.rev = store.addLog(convo, { type: 'logAddReaction', entry: message, reaction });
  convo.lastReaction = { message, reaction };
}

export function removeReaction(store: ChatStore, convo: StoredConvo, input: ReactionInput): void {
  const { message } = input;
  const reaction = message.reactions[findReactionIndex(input)];
  if (!reaction) return;
  message.reactions = message.reactions.filter((candidate) => candidate !== reaction);
  message.rev = store.addLog(convo, { type: 'logRemoveReaction', entry: message, reaction });
  if (convo.lastReaction?.reaction === reaction) convo.lastReaction = undefined;
}

export function markRead(store: ChatStore, convo: StoredConvo, membership: Membership): void {
  const entry = convo.history.at(-1);
  if (!entry || entry.sortKey < membership.readRev) return;
  membership.readRev = store.addLog(convo, { type: 'logReadConvo', entry }, [membership.did]);
}
