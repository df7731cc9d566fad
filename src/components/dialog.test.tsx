import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { confirmAction } from './dialog';

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation that is answered with %s to %s', async (name, expected) => {
  const { services } = await signInTestAccount();
  renderWithAccount(<></>, services);
  let confirmation;
  act(() => {
    confirmation = confirmAction({ title: 'Delete this?', confirmLabel: 'Delete' });
  });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await confirmation).toBe(expected);
});
