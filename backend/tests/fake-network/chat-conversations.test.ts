import { describe, expect, it } from 'vitest';

import { addMessage } from '../../dev/network/chat/convo-writes.js';
import {
  buildSendRequest,
  connectChat,
  createDirectChat,
  createGroupChat,
  listConversations,
  listTexts,
  sendFromOtherApp,
} from '../support/chat.js';
import { expectError } from '../support/expect-error.js';
import { createBlock } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestUser } from '../support/test-user.js';

describe('the chat list', () => {
  it('shows the other person, the last message and the unread count', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    await sendFromOtherApp(sender, convoId, 'One');
    await sendFromOtherApp(sender, convoId, 'Two\nlines');

    expect(await listConversations(recipient)).toMatchObject([
      { name: 'Robin Vale', preview: 'Two lines', unreadCount: 2 },
    ]);
  });

  it('previews a reaction that is newer than the last message', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    const { id: messageId } = await sendFromOtherApp(sender, convoId, 'Uphill');
    const socket = await connectChat(recipient);

    await socket.emitWithAck('reaction.add', { convoId, messageId, value: '😂' });

    const [{ preview }] = await listConversations(sender);
    expect(preview).toBe('Reacted 😂 to “\u200E\u2068Uphill\u2069”');
  });

  it('has no unread messages after the chat is marked as read', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    await sendFromOtherApp(sender, convoId, 'Hello');

    await recipient.api.post(`/conversations/${convoId}/read`).expect(200);

    expect(await listConversations(recipient)).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('a request', () => {
  it('is listed apart from accepted chats', async () => {
    const { member, convoId } = await createGroupChat();

    expect(await listConversations(member, 'request')).toMatchObject([{ id: convoId }]);
    expect(await listConversations(member)).toEqual([]);
  });

  it('moves to the chat list when accepted', async () => {
    const { member, convoId } = await createGroupChat();

    await member.api.post(`/conversations/${convoId}/accept`).expect(200);

    expect(await listConversations(member)).toMatchObject([{ id: convoId }]);
  });

  it('is gone when declined', async () => {
    const { member, convoId } = await createGroupChat();

    await member.api.delete(`/conversations/${convoId}`).expect(204);

    expect(await listConversations(member, 'request')).toEqual([]);
  });
});

describe('access', () => {
  it('refuses a chat with someone who accepts messages only from people they follow', async () => {
    const [user, unfollowedAccount] = await Promise.all([createTestUser(), createTestUser()]);

    const response = await user.api.post('/conversations').send({ did: unfollowedAccount.did });

    expectError(response, 403, 'RECIPIENT_UNAVAILABLE');
  });

  it("does not show a chat's messages to another account", async () => {
    const { convoId } = await createDirectChat();
    const { api } = await createTestUser();

    expectError(await api.get(`/conversations/${convoId}/messages`), 404, 'CONVERSATION_NOT_FOUND');
  });

  it('reports an app password without direct messages, and keeps its session', async () => {
    const user = await createTestUser({ hasChatAccess: false });
    const socket = await connectChat(user);

    const acknowledgement = await socket.emitWithAck('message.send', buildSendRequest('3k', 'Hi'));

    expect(acknowledgement.error.code).toBe('CHAT_SCOPE_MISSING');
    expectError(await user.api.get('/conversations'), 403, 'CHAT_SCOPE_MISSING');
    await user.api.get('/feeds/following/items').expect(200);
  });

  it("omits a blocked person's messages and restricts the chat", async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    await sendFromOtherApp(sender, convoId, 'Something rude');

    await createBlock(recipient, sender);

    expect(await listTexts(recipient, convoId)).toEqual([]);
    expect(await listConversations(recipient)).toMatchObject([
      { restriction: 'blocking', preview: 'Message unavailable' },
    ]);
  });
});

describe('the history', () => {
  function addMessages(sender, convoId, messageCount) {
    const store = fakeNetwork.seedTarget.chat;
    const texts = Array.from({ length: messageCount }, (_, index) => `Message ${index}`);
    for (const text of texts) {
      addMessage(store, store.findConvo(convoId), { senderDid: sender.did, input: { text } });
    }
    return texts;
  }

  it('pages through every message once, in order', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    const texts = addMessages(sender, convoId, 150);

    expect(await listTexts(recipient, convoId)).toEqual(texts);
  });

  it('opens a chat of 10,000 messages with one request for 50', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    addMessages(sender, convoId, 10_000);

    const { body } = await recipient.api.get(`/conversations/${convoId}/messages`);

    expect(body.items).toHaveLength(50);
    expect(fakeNetwork.faults.countRequests('chat.bsky.*', recipient.did)).toBe(1);
  });

  it('drops only a malformed message', async () => {
    const { sender, recipient, convoId } = await createDirectChat();
    addMessages(sender, convoId, 3);
    const method = 'chat.bsky.convo.getMessages';
    fakeNetwork.faults.add({ type: 'malformedItem', index: 1, method, did: recipient.did });

    expect(await listTexts(recipient, convoId)).toEqual(['Message 0', 'Message 2']);
  });
});

describe('a reply from another app', () => {
  async function createReply() {
    const { sender, recipient, convoId } = await createDirectChat();
    const { id: messageId } = await sendFromOtherApp(recipient, convoId, 'Which\nhut?');
    await sendFromOtherApp(sender, convoId, 'The upper one', { replyTo: { messageId } });
    return { recipient, convoId, messageId };
  }

  it('summarizes the message that it answers', async () => {
    const { recipient, convoId } = await createReply();

    const { body } = await recipient.api.get(`/conversations/${convoId}/messages`);

    expect(body.items[0]).toMatchObject({ text: 'The upper one', replyToText: 'Which hut?' });
  });

  it('does not reveal a message that the reader has deleted', async () => {
    const { recipient, convoId, messageId } = await createReply();
    const socket = await connectChat(recipient);
    await socket.emitWithAck('message.delete', { convoId, messageId });

    const { body } = await recipient.api.get(`/conversations/${convoId}/messages`);

    expect(body.items.map(({ replyToText }) => replyToText)).toEqual([undefined]);
  });
});
