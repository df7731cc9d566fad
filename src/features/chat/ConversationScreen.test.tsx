/** @jest-environment node */
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import {
  buildConversation,
  buildMessage,
  buildMessageEvent,
  CONVO_ID,
  startChat,
  waitUntilIdle,
} from '@/testing/chat';
import { TEST_ACCOUNT } from '@/testing/testAccount';

import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-router', () => ({ useIsFocused: () => true, useNavigation: jest.fn() }));
// The real list renders rows only once the device has measured them.
jest.mock('@legendapp/list/react-native', () => ({
  LegendList: ({ data, renderItem }) =>
    data.map((item) => require('react').cloneElement(renderItem({ item }), { key: item.key })),
}));

async function renderChat({ message = buildMessage(1), conversation } = {}) {
  const chat = await startChat({ history: [message], conversation });
  chat.backend.setHandler(`POST /conversations/${CONVO_ID}/read`, () => buildConversation());
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  render(<ConversationScreen convoId={CONVO_ID} />, chat);
  const messageElement = await screen.findByRole('article');
  await waitUntilIdle(chat.scope);
  return { ...chat, messageElement };
}

function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('with a screen reader', () => {
  it('a message is one stop that names its sender, text and reactions', async () => {
    const reactions = [{ value: '🎉', senderDid: 'did:plc:joy' }];

    const { messageElement } = await renderChat({ message: buildMessage(1, { reactions }) });

    expect(messageElement).toHaveAccessibleName(/^Ash Lindqvist, Message 1, 1 🎉 reaction, \d/);
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  it('a message offers its links and its menu as actions', async () => {
    const segments = [{ type: 'link', text: 'example.com', uri: 'https://example.com' }];

    const { messageElement } = await renderChat({ message: buildMessage(1, { segments }) });

    expect(messageElement.props.accessibilityActions.map(({ label }) => label)).toEqual([
      'React',
      'Open example.com',
      'Copy text',
      'Delete for me',
      'Report message',
    ]);
  });

  it('the React action adds a reaction', async () => {
    const { messageElement, echoServer } = await renderChat();

    performAction(messageElement, 'React');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'React with 👍', checked: false }));

    await waitFor(() => expect(echoServer.messagesById.get('1').reactions).toHaveLength(1));
    expect(await screen.findByRole('article', { name: /1 👍 reaction/ })).toBeOnTheScreen();
  });

  it('the Delete action removes the message after a confirmation', async () => {
    const { messageElement } = await renderChat();

    performAction(messageElement, 'Delete for me');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it("a new message is announced, but not the history or the user's own", async () => {
    const { echoServer } = await renderChat();

    echoServer.publishEvent(buildMessageEvent(buildMessage(2, { senderDid: TEST_ACCOUNT.did })));
    echoServer.publishEvent(buildMessageEvent(buildMessage(3, { text: 'On my way' })));

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['Ash Lindqvist: On my way'],
      ]),
    );
  });
});

it('shows which message a reply answers', async () => {
  const message = buildMessage(1, { replyToText: 'Which hut?' });

  const { messageElement } = await renderChat({ message });

  expect(messageElement).toHaveTextContent(/Replying to: Which hut\?/);
  expect(messageElement).toHaveAccessibleName(/In reply to: Which hut\?/);
});

it('copies a shortened link in full', async () => {
  const uri = 'https://example.com/huts/upper-ridge';
  const segments = [{ type: 'link', text: 'example.com/huts/upper-r...', uri }];
  const { messageElement } = await renderChat({ message: buildMessage(1, { segments }) });

  performAction(messageElement, 'Copy text');

  await screen.findByText('Text copied');
  expect(setStringAsync).toHaveBeenCalledWith(uri);
});

it('marks an unread chat as read when it opens', async () => {
  const { backend } = await renderChat({ conversation: buildConversation({ unreadCount: 1 }) });

  await waitFor(() =>
    expect(backend.getRequests(`POST /conversations/${CONVO_ID}/read`)).toHaveLength(1),
  );
});

it.each([
  ['1,001 characters', 'x'.repeat(1001), 'Use at most 1,000 characters.'],
  ['401 family emoji', '👨‍👩‍👧‍👦'.repeat(401), /emoji take up too much space/],
])('disables Send for %s, and says why', async (_description, text, expectedReason) => {
  await renderChat();

  fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('replaces the input if the person cannot be messaged', async () => {
  await renderChat({ conversation: buildConversation({ restriction: 'recipientUnavailable' }) });

  expect(screen.getByText("This person can't be messaged.")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
