import { chat, com } from '@bsky/sdk/lexicons';
import { describe, expect, it } from 'vitest';

import { createChatPollTask } from '../../src/modules/chat/live/chat-poller.service.js';
import {
  buildSendRequest,
  callChat,
  connectChat,
  createDirectChat,
  createGroupChat,
  listTexts,
  sendFromOtherApp,
} from '../support/chat.js';
import { fakeNetwork, getTestAppContext, restartBackend } from '../support/test-backend.js';
import { connectSocket, recordEvents } from '../support/test-socket.js';
import { createTestUser, signIn } from '../support/test-user.js';

async function syncChat(socket, rev) {
  const { data } = await socket.emitWithAck('chat.sync', { rev });
  return data;
}

/** Returns the events that `act` causes for `user`. */
async function collectEvents(user, act) {
  const socket = await connectSocket(user.session.accessJwt);
  const { rev } = await syncChat(socket);
  await act();
  return (await syncChat(socket, rev)).events;
}

describe('the poller', () => {
  it('emits a new message and its conversation to the recipient', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    const socket = await connectChat(recipient);
    const updates = recordEvents(socket, 'convo.update');
    const messages = recordEvents(socket, 'message.new');

    await (await connectChat(sender)).emitWithAck('message.send', buildSendRequest(convoId, 'Hi'));

    await expect.poll(() => messages).toMatchObject([{ convoId, message: { text: 'Hi' } }]);
    expect(updates).toMatchObject([{ conversation: { unreadCount: 1 } }]);
  });

  it("emits nothing to the account's session without chat access", async () => {
    const { sender, convoId } = await createDirectChat();
    const { password } = await sender.client.call(
      com.atproto.server.createAppPassword,
      { name: 'limited', privileged: false },
      { service: null },
    );
    const limitedSocket = await connectChat(await signIn({ ...sender, password }));
    const leakedMessages = recordEvents(limitedSocket, 'message.new');
    const socket = await connectChat(sender);
    const messages = recordEvents(socket, 'message.new');

    await socket.emitWithAck('message.send', buildSendRequest(convoId, 'Private'));

    await expect.poll(() => messages).toHaveLength(1);
    await limitedSocket.emitWithAck('convo.open', {});
    expect(leakedMessages).toEqual([]);
  });

  function listIntervals({ did }) {
    return createChatPollTask(getTestAppContext())
      .listSubscriptions()
      .filter(({ account }) => account.did === did)
      .map(({ intervalMs }) => intervalMs);
  }

  it('polls faster while a chat is open', async () => {
    const { sender, convoId } = await createDirectChat();
    const socket = await connectChat(sender);
    const [connectedIntervalMs] = listIntervals(sender);

    await socket.emitWithAck('convo.open', { convoId });

    expect(listIntervals(sender)[0]).toBeLessThan(connectedIntervalMs);
  });

  it('stops when no device is connected and push is off', async () => {
    const user = await createTestUser();
    const socket = await connectChat(user);

    socket.disconnect();

    await expect.poll(() => listIntervals(user)).toEqual([]);
  });
});

describe('chat.sync', () => {
  it('replays a message, its reaction and its reading in rev order', async () => {
    const { sender, recipient, convoId } = await createDirectChat();

    const events = await collectEvents(recipient, async () => {
      const { id: messageId } = await sendFromOtherApp(sender, convoId, 'Hello');
      await callChat(sender, chat.bsky.convo.addReaction, { convoId, messageId, value: '🎉' });
      await callChat(recipient, chat.bsky.convo.updateRead, { convoId });
    });

    expect(events.map(({ type }) => type)).toEqual([
      'convo.update',
      'message.new',
      'reaction',
      'read',
    ]);
  });

  it('names a message that another device deleted', async () => {
    const { sender, convoId } = await createDirectChat();
    const { id: messageId } = await sendFromOtherApp(sender, convoId, 'Oops');

    const events = await collectEvents(sender, () =>
      callChat(sender, chat.bsky.convo.deleteMessageForSelf, { convoId, messageId }),
    );

    expect(events).toMatchObject([{ type: 'convo.update', deletedMessageIds: [messageId] }]);
  });

  it('sends no conversation to a member who was removed', async () => {
    const { owner, member, convoId } = await createGroupChat();

    const events = await collectEvents(member, () =>
      owner.api.delete(`/groups/${convoId}/members/${member.did}`),
    );

    expect(events).toEqual([
      { type: 'convo.update', convoId, rev: expect.any(String), deletedMessageIds: [] },
    ]);
  });

  it('advances past an unknown kind of event', async () => {
    const { sender, convoId } = await createDirectChat();
    const socket = await connectChat(sender);
    const logs = [{ $type: 'chat.bsky.convo.defs#logPinMessage', rev: '5', convoId }];
    const rule = { method: 'chat.bsky.convo.getLog', did: sender.did, params: { cursor: '4' } };
    fakeNetwork.faults.add({ ...rule, type: 'response', body: { logs } });

    expect((await syncChat(socket, '4')).rev).toBe('5');
  });

  it('resets the client when the network refuses its rev', async () => {
    const user = await createTestUser();
    const socket = await connectChat(user);
    const rule = { method: 'chat.bsky.convo.getLog', did: user.did, params: { cursor: 'expired' } };
    fakeNetwork.faults.add({ ...rule, type: 'error', status: 400 });

    expect((await syncChat(socket, 'expired')).events).toMatchObject([{ type: 'chat.reset' }]);
  });

  it('delivers 200 messages once each, in order, through 20 drops and a restart', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
    const receivedTexts = [];
    let senderSocket = await connectChat(sender);
    let recipientSocket = await connectChat(recipient);
    let { rev } = await syncChat(recipientSocket);

    async function resumeRecipient() {
      recipientSocket.disconnect();
      recipientSocket = await connectSocket(recipient.session.accessJwt);
      const batch = await syncChat(recipientSocket, rev);
      receivedTexts.push(...batch.events.flatMap(({ message }) => message?.text ?? []));
      rev = batch.rev;
    }

    for (const [index, text] of texts.entries()) {
      const request = buildSendRequest(convoId, text);
      if (index % 10 === 0) {
        senderSocket.emit('message.send', request, () => undefined).disconnect();
        if (index === 100) await restartBackend();
        senderSocket = await connectSocket(sender.session.accessJwt);
        await resumeRecipient();
      }
      await senderSocket.emitWithAck('message.send', request);
    }
    await resumeRecipient();

    expect(receivedTexts).toEqual(texts);
    expect(await listTexts(recipient, convoId)).toEqual(texts);
  });
});
