import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/FakeBackend';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { SignInScreen } from './SignInScreen';

jest.mock('expo-router', () => ({ useNavigation: jest.fn() }));

it.each([
  [401, 'INVALID_CREDENTIALS', 'Wrong handle or password'],
  [502, 'UPSTREAM_UNAVAILABLE', /Couldn't reach your hosting server/],
  [429, 'RATE_LIMITED', /Too many attempts/],
  [403, 'ACCOUNT_SUSPENDED', 'This account has been suspended.'],
])('explains a sign-in that fails with %d %s', async (status, code, expectedMessage) => {
  const { backend, services } = await signInTestAccount();
  backend.setHandler('POST /session', () => buildErrorResponse(status, code));
  renderWithAccount(<SignInScreen onSignedIn={jest.fn()} />, services);

  fireEvent.changeText(screen.getByLabelText('Handle or email'), 'mira.example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a-password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
