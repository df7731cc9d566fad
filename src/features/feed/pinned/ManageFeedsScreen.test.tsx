import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/FakeBackend';
import { buildActor } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { ManageFeedsScreen } from './ManageFeedsScreen';

const URI = 'at://did:plc:author/app.bsky.feed.generator/maps';
const SUMMARY = { uri: URI, kind: 'feed', name: 'Maps', description: '', creator: buildActor() };

/** Only the first read of the list is answered, so what shows afterwards is the app's own state. */
async function renderSavedFeed(isPinned) {
  const { backend, services } = await signInTestAccount();
  const listFeeds = jest.fn(() => new Promise(() => undefined));
  listFeeds.mockReturnValueOnce({ items: [{ uri: URI, isPinned, summary: SUMMARY }] });
  backend.setHandler('GET /saved-feeds', listFeeds);
  renderWithAccount(<ManageFeedsScreen />, services);
  return backend;
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

it('shows an unpin at once and rolls it back when it fails', async () => {
  const backend = await renderSavedFeed(true);
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  backend.setHandler(`PUT /saved-feeds/${URI}`, () => response);

  fireEvent.press(await findButton('Unpin Maps'));
  await findButton('Pin Maps');
  await act(async () => sendResponse(buildErrorResponse(422, 'UPSTREAM_REFUSED')));

  expect(await findButton('Unpin Maps')).toBeOnTheScreen();
  expect(screen.getByText('Your hosting server turned that down.')).toBeOnTheScreen();
});

it('saves a removed feed again on Undo', async () => {
  const backend = await renderSavedFeed(false);
  backend.setHandler(`DELETE /saved-feeds/${URI}`, () => undefined);
  backend.setHandler(`PUT /saved-feeds/${URI}`, () => undefined);

  fireEvent.press(await findButton('Remove Maps'));
  fireEvent.press(await findButton('Undo'));

  await waitFor(() =>
    expect(backend.getRequests(`PUT /saved-feeds/${URI}`)).toMatchObject([
      { body: { isPinned: false } },
    ]),
  );
});
