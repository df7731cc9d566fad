import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { seedPostQuery } from '@/api/posts';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';
import { buildThread, buildThreadEntry, buildThreadReply } from '@/testing/threadFixtures';

import { ThreadScreen } from './ThreadScreen';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const FOCUSED = buildThreadEntry('A0');

let backend, services, scope;

beforeEach(async () => {
  ({ backend, services, scope } = await signInTestAccount({ ScreenReaderFocusView: View }));
});

function renderThread(response) {
  backend.setHandler(`GET /threads/${FOCUSED.uri}`, () => response);
  renderWithAccount(<ThreadScreen postUri={FOCUSED.uri} />, services);
}

it('shows the cached post in the first render', () => {
  seedPostQuery(scope.queryClient, FOCUSED.post);

  renderThread(new Promise(() => undefined));

  expect(screen.getByLabelText(/A0/)).toBeOnTheScreen();
});

it('moves the highlight to the reply that a screen reader focuses', async () => {
  renderThread(buildThread({ replies: [buildThreadReply('B1', 1), buildThreadReply('C2', 2)] }));

  fireEvent(await screen.findByLabelText(/^Reply to B, level 2/), 'screenReaderFocus');

  expect(within(screen.getByTestId('highlighted-reply')).getByLabelText(/C2/)).toBeOnTheScreen();
});

it("continues the author's chain without a tap", async () => {
  const chainEnd = buildThreadReply('A1', 1, true);
  backend.setHandler(`GET /threads/${chainEnd.entry.uri}/replies`, () => ({
    replies: [buildThreadReply('A2', 1)],
  }));

  renderThread(buildThread({ replies: [chainEnd] }));

  expect(await screen.findByLabelText(/A2/)).toBeOnTheScreen();
});

it('replaces the reply button if replies are limited', async () => {
  renderThread(buildThread({ focused: buildThreadEntry('A0', { isReplyDisabled: true }) }));

  expect(await screen.findByText('The author has limited who can reply.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reply to A' })).toBeNull();
});
