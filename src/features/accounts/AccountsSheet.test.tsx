import { fireEvent, screen } from '@testing-library/react-native';

import { addAccount } from '@/auth/accounts';
import { writeTokens } from '@/auth/tokens';
import { saveDraft } from '@/storage/drafts';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { AccountsSheet } from './AccountsSheet';

jest.mock('expo-router', () => ({ useNavigation: jest.fn() }));

it("reads another account's unread count with that account's token", async () => {
  const { backend, services } = await signInTestAccount();
  addAccount({ ...TEST_ACCOUNT, did: 'did:plc:ash', handle: 'ash.test', displayName: 'Ash' });
  await writeTokens(services.secureStorage, 'did:plc:ash', { accessJwt: 'ash', refreshJwt: 'ash' });
  backend.setHandler('GET /notifications/unread-count', ({ accessToken }) => ({
    count: accessToken === 'ash' ? 12 : 3,
  }));

  renderWithAccount(<AccountsSheet />, services);

  expect(await screen.findByRole('radio', { name: 'Ash, @ash.test, 12 unread' })).not.toBeChecked();
});

it('warns about drafts before signing out', async () => {
  const { services } = await signInTestAccount();
  await saveDraft({ id: 'draft-1', accountDid: TEST_ACCOUNT.did, posts: [] });
  renderWithAccount(<AccountsSheet />, services);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('button', { name: 'Delete 1 draft and sign out' })).toBeEnabled();
});
