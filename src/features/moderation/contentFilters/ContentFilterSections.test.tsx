import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { ContentFilterSections } from './ContentFilterSections';

const ROUTE = 'PATCH /content-filters';
const LABEL_FILTER = {
  label: 'graphic-media',
  name: 'Graphic media',
  description: '',
  visibility: 'warn',
  isAdultOnly: true,
};

async function renderFilters({ isAdultContentEnabled }) {
  const account = await signInTestAccount();
  account.backend.setHandler('GET /content-filters', () => ({
    isAdultContentEnabled,
    isUnderage: false,
    labelers: [],
    labels: [LABEL_FILTER],
  }));
  renderWithAccount(<ContentFilterSections />, account.services);
  await screen.findByRole('switch');
  return account;
}

it('offers no choice for an adult label while adult content is off', async () => {
  await renderFilters({ isAdultContentEnabled: false });

  expect(screen.queryByRole('radio')).toBeNull();
});

it('turns adult content on after the user confirms their age', async () => {
  const { backend, scope } = await renderFilters({ isAdultContentEnabled: false });
  backend.setHandler(ROUTE, () => undefined);

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(screen.getByRole('button', { name: "I'm 18 or older" }));

  await waitFor(() => expect(backend.getRequests(ROUTE)).toHaveLength(1));
  await waitFor(() => expect(scope.queryClient.isMutating()).toBe(0));
  await waitFor(() => expect(screen.getByRole('switch')).toBeChecked());
});

it('shows a change at once, and rolls it back when it fails', async () => {
  const { backend } = await renderFilters({ isAdultContentEnabled: true });
  let failRequest;
  backend.setHandler(ROUTE, () => new Promise((_resolve, reject) => (failRequest = reject)));

  fireEvent.press(screen.getByRole('radio', { name: 'Hide' }));
  await waitFor(() => expect(screen.getByRole('radio', { name: 'Hide' })).toBeChecked());
  failRequest(new TypeError('The connection closed'));

  await waitFor(() => expect(screen.getByRole('radio', { name: 'Warn' })).toBeChecked());
});
