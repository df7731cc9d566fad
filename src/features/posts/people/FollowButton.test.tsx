import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActor, buildRelationship } from '@/testing/fixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { FollowButton } from './FollowButton';

const PATH = '/relationships/follow/did:plc:author';
const relationship = buildRelationship();

async function renderButton() {
  const account = await signInTestAccount();
  const actor = { ...buildActor({ displayName: 'Ash' }), description: '', relationship };
  renderWithAccount(<FollowButton actor={actor} />, account.services);
  return account;
}

it('shows a follow at once, and rolls it back when it fails', async () => {
  await renderButton();

  fireEvent.press(screen.getByRole('button', { name: 'Follow Ash' }));

  expect(screen.getByRole('button', { name: 'Following Ash' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Follow Ash' })).toBeOnTheScreen();
});

it('sends an unfollow only after the answer to the follow before it', async () => {
  const { backend, scope } = await renderButton();
  const events = [];
  backend.setHandler(`PUT ${PATH}`, async () => {
    await new Promise(setImmediate);
    events.push('followed');
    return { ...relationship, isFollowing: true };
  });
  backend.setHandler(`DELETE ${PATH}`, () => {
    events.push('unfollowed');
    return relationship;
  });

  fireEvent.press(screen.getByRole('button', { name: 'Follow Ash' }));
  fireEvent.press(screen.getByRole('button', { name: 'Following Ash' }));

  await waitFor(() => expect(scope.queryClient.isMutating()).toBe(0));
  expect(events).toEqual(['followed', 'unfollowed']);
  expect(screen.getByRole('button', { name: 'Follow Ash' })).toBeOnTheScreen();
});
