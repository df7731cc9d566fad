import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/FakeBackend';
import { buildActor } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { CatchUpScreen } from './CatchUpScreen';

const FIRST_STEP = { id: 'first', scannedPostCount: 500, progress: 0.25 };
const NOT_FOUND_RESPONSE = buildErrorResponse(404, 'NOT_FOUND');

function buildCatchUp(id, postCount, isTruncated = false) {
  const digest = {
    postCount,
    since: '2027-01-02T12:00:00Z',
    isTruncated,
    activity: { bucketMinutes: 60, buckets: [] },
    people: [{ actor: buildActor(), postCount }],
    links: [],
  };
  return { id, scannedPostCount: postCount, progress: 1, digest };
}

/** Each route answers with its responses in turn, and then never. */
async function renderCatchUp(responsesByRoute) {
  const { backend, services } = await signInTestAccount();
  for (const [route, responses] of Object.entries(responsesByRoute)) {
    backend.setHandler(route, () => responses.shift() ?? new Promise(() => undefined));
  }
  renderWithAccount(<CatchUpScreen />, services);
}

it('shows the progress of a long scan', async () => {
  await renderCatchUp({
    'POST /catch-ups': [FIRST_STEP],
    'POST /catch-ups/first/scan': [{ id: 'first', scannedPostCount: 1000, progress: 0.5 }],
  });

  expect(await screen.findByText('1,000 posts so far')).toBeOnTheScreen();
  expect(screen.getByLabelText('Catching up')).toHaveAccessibilityValue({ now: 50 });
});

it('continues from the failed step on Try again', async () => {
  await renderCatchUp({
    'POST /catch-ups': [FIRST_STEP],
    'POST /catch-ups/first/scan': [
      buildErrorResponse(422, 'UPSTREAM_REFUSED'),
      buildCatchUp('first', 620),
    ],
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('620 posts')).toBeOnTheScreen();
});

it('starts again if the backend loses the scan', async () => {
  await renderCatchUp({
    'POST /catch-ups': [FIRST_STEP, buildCatchUp('second', 620)],
    'POST /catch-ups/first/scan': [NOT_FOUND_RESPONSE],
  });

  expect(await screen.findByText('620 posts')).toBeOnTheScreen();
});

it('computes a new digest if the shown one has expired', async () => {
  await renderCatchUp({
    'POST /catch-ups': [buildCatchUp('first', 5), buildCatchUp('second', 8)],
    'GET /catch-ups/first/items': [NOT_FOUND_RESPONSE],
  });

  expect(await screen.findByText('8 posts')).toBeOnTheScreen();
});

it('asks before marking as read if the position is too old to return to', async () => {
  await renderCatchUp({ 'POST /catch-ups': [buildCatchUp('first', 5000, true)] });

  fireEvent.press(await screen.findByRole('button', { name: 'Mark as read and go to top' }));

  expect(await screen.findByText('Mark everything as read?')).toBeOnTheScreen();
});
