/** @jest-environment node */
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { addUnsentMessage, getChatOutboxStore, listUnsentMessages } from '@/storage/chatOutbox';
import { CONVO_ID, startChat } from '@/testing/chat';
import { restartApp, TEST_ACCOUNT } from '@/testing/testAccount';

import { retryMessage, sendMessage } from './outbox';

function listStates() {
  return listUnsentMessages(TEST_ACCOUNT.did).map(({ state }) => state);
}

function listDeliveredTexts({ messagesById }) {
  return [...messagesById.values()].map(({ text }) => text);
}

it('delivers 200 messages once each, in order, through 20 socket drops', async () => {
  const chat = await startChat();
  const texts = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
  let { disconnect } = chat;

  for (const [index, text] of texts.entries()) {
    sendMessage(chat.scope, { convoId: CONVO_ID, text });
    if (index % 10 !== 9) continue;
    await new Promise(setImmediate);
    disconnect();
    disconnect = await chat.connect();
  }

  await waitFor(() => expect(listStates()).toEqual([]));
  expect(listDeliveredTexts(chat.echoServer)).toEqual(texts);
});

it('keeps a message in the sending state until the socket returns', async () => {
  const { scope, echoServer, connect, disconnect } = await startChat();
  disconnect();
  sendMessage(scope, { convoId: CONVO_ID, text: 'Later' });

  await connect();

  expect(listStates()).not.toContain('failed');
  await waitFor(() => expect(listDeliveredTexts(echoServer)).toEqual(['Later']));
});

it('fails every queued message while offline, and sends only the one that is retried', async () => {
  const { scope, echoServer, connect, disconnect } = await startChat();
  disconnect();
  onlineManager.setOnline(false);
  ['One', 'Two'].forEach((text) => sendMessage(scope, { convoId: CONVO_ID, text }));
  await waitFor(() => expect(listStates()).toEqual(['failed', 'failed']));
  onlineManager.setOnline(true);
  await connect();

  retryMessage(scope, listUnsentMessages(scope.did)[1]);

  await waitFor(() => expect(listStates()).toEqual(['failed']));
  expect(listDeliveredTexts(echoServer)).toEqual(['Two']);
});

it('restores a message that was being sent as failed after a restart', async () => {
  const { did } = TEST_ACCOUNT;
  const message = { convoId: CONVO_ID, clientId: 'client', text: 'Interrupted' };
  addUnsentMessage(did, { ...message, state: 'sending' });
  await getChatOutboxStore(did).waitUntilSaved();

  await restartApp();

  expect(listUnsentMessages(did)).toEqual([{ ...message, state: 'failed' }]);
});
