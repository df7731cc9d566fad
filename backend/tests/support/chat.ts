import { randomUUID } from 'node:crypto';

import { chat } from '@bsky/sdk/lexicons';

import { createFollow } from './records.js';
import { network } from './test-backend.js';
import { connectSocket } from './test-socket.js';
import { createTestUser } from './test-user.js';

/** Calls the chat service directly, as the user's other Bluesky app does. */
export function callChat(user, method, input) {
  return user.client.call(method, input, { service: `${network.settings.chatDid}#bsky_chat` });
}

export function sendFromOtherApp(user, convoId, text, fields) {
  return callChat(user, chat.bsky.convo.sendMessage, { convoId, message: { text, ...fields } });
}

/** Creates a user who follows `subject`, and therefore accepts chats from them. */
export async function createFollower(subject, displayName = 'Ash Lindqvist') {
  const follower = await createTestUser({ displayName });
  await createFollow(follower, subject);
  return follower;
}

export async function createDirectChat() {
  const sender = await createTestUser({ displayName: 'Robin Vale' });
  const recipient = await createFollower(sender);
  const { body } = await sender.api.post('/conversations').send({ did: recipient.did }).expect(200);
  return { sender, recipient, convoId: body.id };
}

export async function createGroupChat() {
  const owner = await createTestUser({ displayName: 'Robin Vale' });
  const member = await createFollower(owner);
  const { body } = await owner.api
    .post('/groups')
    .send({ name: 'Ridge walkers', memberDids: [member.did] })
    .expect(200);
  return { owner, member, convoId: body.id };
}

/** Connects and synchronizes, so that the socket receives every later event. */
export async function connectChat(user) {
  const socket = await connectSocket(user.session.accessJwt);
  await socket.emitWithAck('chat.sync', {});
  return socket;
}

export function buildSendRequest(convoId, text, fields) {
  return { convoId, clientId: randomUUID(), segments: [{ type: 'text', text }], ...fields };
}

export async function listConversations(user, status = 'accepted') {
  const { body } = await user.api.get('/conversations').query({ status }).expect(200);
  return body.items;
}

/** Lists the texts of every page of the history, oldest first. */
export async function listTexts(user, convoId) {
  const texts = [];
  let cursor;
  do {
    const { body } = await user.api
      .get(`/conversations/${convoId}/messages`)
      .query({ cursor })
      .expect(200);
    texts.push(...body.items.map(({ text }) => text));
    cursor = body.cursor;
  } while (cursor);
  return texts.reverse();
}
