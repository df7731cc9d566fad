/** @jest-environment node */
import { act, renderHook, waitFor } from '@testing-library/react-native';

import {
  buildConversation,
  buildMessage,
  buildMessageEvent,
  CONVO_ID,
  startChat,
  waitUntilIdle,
} from '@/testing/chat';

import { useChatItems } from '../conversation/useChatItems';
import { useUnreadChatCount } from '../useUnreadChatCount';

async function renderChatItems(chat) {
  const { result } = renderHook(() => useChatItems(CONVO_ID), chat);
  await waitUntilIdle(chat.scope);
  return {
    result,
    publishMessage: (index) => chat.echoServer.publishEvent(buildMessageEvent(buildMessage(index))),
    waitForIds: (ids) =>
      waitFor(() => expect(result.current.items.map(({ id }) => id)).toEqual(ids)),
  };
}

it('shows 5 then 6, once each, when they replay as 6, 5, 6 after a drop at 4', async () => {
  const chat = await startChat();
  const { publishMessage, waitForIds } = await renderChatItems(chat);
  publishMessage(4);
  await waitForIds(['4']);
  const syncRequests = [];
  chat.echoServer.server.on('connection', (socket) =>
    socket.on('chat.sync', (request) => syncRequests.push(request)),
  );

  chat.echoServer.server.disconnectSockets(true);
  [6, 5, 6].forEach(publishMessage);

  await waitForIds(['4', '5', '6']);
  expect(syncRequests).toEqual([{ rev: '4' }]);
});

it('keeps a message that arrives while older history loads', async () => {
  const chat = await startChat();
  let resolveOlderPage;
  const olderPage = new Promise((resolve) => (resolveOlderPage = resolve));
  chat.backend.setHandler(`GET /conversations/${CONVO_ID}/messages`, ({ query }) =>
    query.cursor ? olderPage : { items: [buildMessage(2)], cursor: 'older' },
  );
  const { result, publishMessage, waitForIds } = await renderChatItems(chat);
  act(() => void result.current.query.fetchNextPage());
  publishMessage(3);
  await waitForIds(['2', '3']);

  resolveOlderPage({ items: [buildMessage(1)] });

  await waitForIds(['1', '2', '3']);
});

it('does not restore a deleted message when its creation replays', async () => {
  const chat = await startChat({ history: [buildMessage(1)] });
  const { publishMessage, waitForIds } = await renderChatItems(chat);

  chat.echoServer.publishEvent({
    type: 'convo.update',
    rev: '2',
    convoId: CONVO_ID,
    conversation: buildConversation(),
    deletedMessageIds: ['1'],
  });
  [1, 3].forEach(publishMessage);

  await waitForIds(['3']);
});

it('reads the history again after a reset', async () => {
  const chat = await startChat({ history: [buildMessage(1)] });
  const { waitForIds } = await renderChatItems(chat);
  chat.backend.setHandler(`GET /conversations/${CONVO_ID}/messages`, () => ({
    items: [buildMessage(8)],
  }));

  chat.echoServer.publishEvent({ type: 'chat.reset', rev: '8' });

  await waitForIds(['8']);
});

it('clears the badge when another device reads the chat', async () => {
  const chat = await startChat({ conversation: buildConversation({ unreadCount: 3 }) });
  const { result } = renderHook(useUnreadChatCount, chat);
  await waitFor(() => expect(result.current).toBe(1));

  chat.echoServer.publishEvent({ type: 'read', rev: '2', convoId: CONVO_ID });

  await waitFor(() => expect(result.current).toBe(0));
});
