import { asStringFormat, type DidString } from '@atproto/lex';
import { chat } from '@bsky/sdk/lexicons';

import {
  addMessage,
  addReaction,
  createDirectConvo,
  markRead,
} from '../network/chat/convo-writes.js';
import { createGroup, createJoinLink, joinGroup, lockGroup } from '../network/chat/group-writes.js';
import { isGroup, type GroupConvo, type StoredConvo } from '../network/chat/stored-convo.js';
import { buildFacets } from './build-facets.js';
import {
  CHATS,
  USERNAMES_WITHOUT_CHAT,
  type SeedChat,
  type SeedGroup,
  type SeedMessage,
} from './content/chats.js';
import { USERNAMES, type Username } from './content/usernames.js';
import type { SeedContext } from './seed-context.js';

const CREATION_MINUTES_AGO = 20 * 24 * 60;

function getDid(context: SeedContext, username: Username): DidString {
  return asStringFormat(context.getDid(username), 'did');
}

function seedInvite(context: SeedContext, convo: GroupConvo, group: SeedGroup): void {
  const { inviteCode, inviteState } = group;
  const joinLink = createJoinLink(context.target.chat, convo, {
    code: inviteCode,
    joinRule: inviteState === 'followedOnly' ? 'followedByOwner' : 'anyone',
    requireApproval: inviteState === 'approval',
  });
  if (inviteState === 'disabled') joinLink.enabledStatus = 'disabled';
  if (inviteState === 'full') convo.group.memberLimit = convo.membershipsByDid.size;
  if (inviteState === 'locked') lockGroup(context.target.chat, convo);
}

function seedConvo(context: SeedContext, seedChat: SeedChat): StoredConvo {
  const { starter, members, group, isRequest } = seedChat;
  const store = context.target.chat;
  const ownerDid = getDid(context, starter);
  const status = isRequest ? 'request' : 'accepted';
  if (!group)
    return createDirectConvo(store, ownerDid, { did: getDid(context, members[0]), status });

  const convo = createGroup(store, { name: group.name, ownerDid }, []);
  for (const username of members) store.addMembership(convo, getDid(context, username), status);
  seedInvite(context, convo, group);
  return convo;
}

function buildEmbed(
  context: SeedContext,
  { postKey, inviteCode }: SeedMessage,
): object | undefined {
  if (postKey) return { $type: 'app.bsky.embed.record', record: context.getRef(postKey) };
  return inviteCode ? { $type: 'chat.bsky.embed.joinLink', code: inviteCode } : undefined;
}

function seedMessage(context: SeedContext, convo: StoredConvo, content: SeedMessage): void {
  const store = context.target.chat;
  const senderDid = getDid(context, content.sender);
  if (content.joinsByLink && isGroup(convo)) joinGroup(store, convo, senderDid);

  const input = chat.bsky.convo.defs.messageInput.parse({
    text: content.text,
    facets: buildFacets(context, content),
    embed: buildEmbed(context, content),
  });
  const message = addMessage(store, convo, { senderDid, input });
  for (const [value, usernames] of Object.entries(content.reactions ?? {})) {
    for (const username of usernames) {
      addReaction(store, convo, { message, senderDid: getDid(context, username), value });
    }
  }
}

function seedHistory(context: SeedContext, convo: StoredConvo, messages: SeedMessage[]): void {
  const store = context.target.chat;
  let isRead = true;
  for (const message of messages) {
    if (message.isFirstUnread) isRead = false;
    const readers = isRead ? convo.membershipsByDid.values() : [];
    store.backdate(context.getTimestamp(message.minutesAgo), () => {
      seedMessage(context, convo, message);
      for (const membership of readers) markRead(store, convo, membership);
    });
  }
}

export async function seedChats(context: SeedContext): Promise<void> {
  for (const username of USERNAMES) {
    const allowIncoming = USERNAMES_WITHOUT_CHAT.includes(username) ? 'none' : 'all';
    const { $type } = chat.bsky.actor.declaration;
    await context.putRecord(username, $type, { allowIncoming }, { rkey: 'self' });
  }

  const createdAt = context.getTimestamp(CREATION_MINUTES_AGO);
  for (const seedChat of CHATS) {
    const convo = context.target.chat.backdate(createdAt, () => seedConvo(context, seedChat));
    seedHistory(context, convo, seedChat.messages);
  }
}
