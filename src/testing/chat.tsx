import { act, waitFor } from '@testing-library/react-native';

import type { ChatMessage, Conversation } from '@/api/generated/types.gen';
import { ChatSync } from '@/features/chat/ChatSync';
import { getRealtimeConnection } from '@/realtime/connection';

import { FakeBackend } from './FakeBackend';
import { buildActor } from './fixtures';
import { createAccountWrapper } from './renderWithAccount';
import { signInTestAccount, TEST_ACCOUNT } from './testAccount';
import { EchoServer } from '../../dev/echoServer';

export const CONVO_ID = 'convo';

const stopFunctions = [];

afterEach(async () => {
  await act(async () => {
    await Promise.all(stopFunctions.splice(0).map((stop) => stop()));
  });
});

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVO_ID,
    rev: '1',
    name: 'Ash Lindqvist',
    members: [buildActor()],
    status: 'accepted',
    unreadCount: 0,
    isMuted: false,
    preview: 'See you at the hut',
    updatedAt: '2027-01-02T12:00:00.000Z',
    ...overrides,
  };
}

/** Builds the other person's message whose id and rev are the digit `index`. */
export function buildMessage(index: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  const text = overrides.text ?? `Message ${index}`;
  return {
    type: 'message',
    id: String(index),
    rev: String(index),
    sentAt: `2027-01-02T12:0${index}:00.000Z`,
    senderDid: buildActor().did,
    sender: buildActor(),
    text,
    segments: [{ type: 'text', text }],
    reactions: [],
    ...overrides,
  };
}

export function buildMessageEvent(message: ChatMessage) {
  return { type: 'message.new', rev: message.rev, convoId: CONVO_ID, message };
}

/** Signs in to a backend with one chat, and connects to an echo server until the test ends. */
export async function startChat({ history = [], conversation = buildConversation() } = {}) {
  const echoServer = new EchoServer(TEST_ACCOUNT.did, conversation);
  history.forEach((message) => echoServer.messagesById.set(message.id, message));
  const backend = Object.assign(new FakeBackend(), { baseUrl: await echoServer.start() });
  backend.setHandler('GET /conversations', () => ({ items: [conversation] }));
  backend.setHandler(`GET /conversations/${CONVO_ID}`, () => conversation);
  backend.setHandler(`GET /conversations/${CONVO_ID}/messages`, () => ({ items: history }));

  const { services, scope } = await signInTestAccount({ backend });
  const connection = getRealtimeConnection(scope);
  const AccountWrapper = createAccountWrapper(services);

  function ChatWrapper({ children }) {
    return (
      <AccountWrapper>
        <ChatSync />
        {children}
      </AccountWrapper>
    );
  }

  /** Resolves to a function that disconnects. */
  async function connect() {
    const disconnect = connection.start();
    stopFunctions.unshift(disconnect);
    await waitFor(() => expect(connection.statusStore.getState().isConnected).toBe(true));
    return disconnect;
  }

  stopFunctions.push(() => echoServer.server.close());
  return {
    echoServer,
    backend,
    services,
    scope,
    wrapper: ChatWrapper,
    connect,
    disconnect: await connect(),
  };
}

export function waitUntilIdle({ queryClient }) {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}
