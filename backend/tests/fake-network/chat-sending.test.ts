import { describe, expect, it } from 'vitest';

import { SentMessageModel } from '../../src/modules/chat/message/sent-message.model.js';
import {
  buildSendRequest,
  connectChat,
  createDirectChat,
  listTexts,
  sendFromOtherApp,
} from '../support/chat.js';
import { createPost } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';

const SEND_METHOD = 'chat.bsky.convo.sendMessage';

async function connectSender() {
  const directChat = await createDirectChat();
  return { ...directChat, socket: await connectChat(directChat.sender) };
}

describe('message.send', () => {
  it('keeps links', async () => {
    const { socket, convoId } = await connectSender();
    const segments = [
      { type: 'text', text: '🦊 see ' },
      { type: 'link', text: 'example.com', uri: 'https://example.com' },
    ];
    const request = buildSendRequest(convoId, '', { segments });

    const { data } = await socket.emitWithAck('message.send', request);

    expect(data.message).toMatchObject({ segments });
  });

  it('embeds a post', async () => {
    const { sender, socket, convoId } = await connectSender();
    const { uri: postUri } = await createPost(sender, 'A good map');
    const request = buildSendRequest(convoId, 'Look', { postUri });

    const { data } = await socket.emitWithAck('message.send', request);

    expect(data.message.record).toMatchObject({ post: { text: 'A good map' } });
  });

  it.each([
    ['blank text', ' \n', 'INVALID_REQUEST'],
    ['1,001 graphemes', 'x'.repeat(1001), 'TEXT_TOO_LONG'],
    ['more than 10,000 bytes', '👨‍👩‍👧‍👦'.repeat(401), 'TEXT_TOO_LONG'],
  ])('refuses %s', async (_description, text, expectedCode) => {
    const { socket, convoId } = await connectSender();

    const { error } = await socket.emitWithAck('message.send', buildSendRequest(convoId, text));

    expect(error.code).toBe(expectedCode);
  });

  it.each(['lostResponse', 'disconnect'])(
    'sends one copy when retried after a %s',
    async (type) => {
      const { sender, socket, convoId } = await connectSender();
      fakeNetwork.faults.add({ type, method: SEND_METHOD, did: sender.did, times: 1 });
      const request = buildSendRequest(convoId, 'Once');
      const failure = await socket.emitWithAck('message.send', request);

      const retry = await socket.emitWithAck('message.send', request);

      expect(failure.error.code).toBe('UPSTREAM_UNAVAILABLE');
      expect(retry.data.message.clientId).toBe(request.clientId);
      expect(await listTexts(sender, convoId)).toEqual(['Once']);
    },
  );

  it('does not take an earlier message with the same text for a failed one', async () => {
    const { sender, socket, convoId } = await connectSender();
    await socket.emitWithAck('message.send', buildSendRequest(convoId, 'OK'));
    fakeNetwork.faults.add({ type: 'disconnect', method: SEND_METHOD, did: sender.did, times: 1 });
    const request = buildSendRequest(convoId, 'OK');
    await socket.emitWithAck('message.send', request);

    await socket.emitWithAck('message.send', request);

    expect(await listTexts(sender, convoId)).toEqual(['OK', 'OK']);
  });

  it('sends one copy for concurrent attempts', async () => {
    const { sender, socket, convoId } = await connectSender();
    const request = buildSendRequest(convoId, 'Once');

    await Promise.all([1, 2, 3].map(() => socket.emitWithAck('message.send', request)));

    expect(await listTexts(sender, convoId)).toEqual(['Once']);
  });
});

describe('stored send attempts', () => {
  it("are unaffected by another account's use of the same clientId", async () => {
    const { sender, recipient, socket, convoId } = await connectSender();
    const request = buildSendRequest(convoId, 'Same');
    await socket.emitWithAck('message.send', request);

    await (await connectChat(recipient)).emitWithAck('message.send', request);

    const { body } = await sender.api.get(`/conversations/${convoId}/messages`);
    expect(body.items.map(({ clientId }) => clientId)).toEqual([undefined, request.clientId]);
  });

  it('hold no text', async () => {
    const { socket, convoId } = await connectSender();

    await socket.emitWithAck('message.send', buildSendRequest(convoId, 'Marmalade'));

    expect(JSON.stringify(await SentMessageModel.findAll())).not.toContain('Marmalade');
  });
});

describe('an existing message', () => {
  async function createMessage() {
    const directChat = await connectSender();
    const { sender, convoId } = directChat;
    const { id: messageId } = await sendFromOtherApp(sender, convoId, 'Hello');
    return { ...directChat, reference: { convoId, messageId } };
  }

  it('loses a removed reaction', async () => {
    const { socket, reference } = await createMessage();
    await socket.emitWithAck('reaction.add', { ...reference, value: '❤️' });
    await socket.emitWithAck('reaction.add', { ...reference, value: '🎉' });

    const { data } = await socket.emitWithAck('reaction.remove', { ...reference, value: '❤️' });

    expect(data.reactions).toMatchObject([{ value: '🎉' }]);
  });

  it("refuses a user's sixth reaction", async () => {
    const { socket, reference } = await createMessage();
    for (const value of ['👍🏽', '🇵🇹', '1️⃣', '👨‍👩‍👧‍👦', '❤️']) {
      await socket.emitWithAck('reaction.add', { ...reference, value });
    }

    const { error } = await socket.emitWithAck('reaction.add', { ...reference, value: '🎉' });

    expect(error.code).toBe('REACTION_LIMIT_REACHED');
  });

  it('is deleted only for the account that deletes it', async () => {
    const { sender, recipient, socket, convoId, reference } = await createMessage();

    await socket.emitWithAck('message.delete', reference);

    expect(await listTexts(sender, convoId)).toEqual([]);
    expect(await listTexts(recipient, convoId)).toEqual(['Hello']);
  });
});
