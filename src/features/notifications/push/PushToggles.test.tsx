import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/storage/settings';
import { buildErrorResponse } from '@/testing/FakeBackend';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { PushToggles } from './PushToggles';
import { createFakePushService } from '../../../../dev/services/fakePushService';

const PUT_ROUTE = 'PUT /push/registration';
const DELETE_ROUTE = 'DELETE /push/registration';

async function renderToggles(pushPrefs = {}) {
  const push = createFakePushService();
  jest.spyOn(push, 'requestPermission');
  const { services, backend } = await signInTestAccount({ push });
  backend.setHandler(PUT_ROUTE, () => undefined);
  backend.setHandler(DELETE_ROUTE, () => undefined);
  updateSettings(TEST_ACCOUNT.did, { pushPrefs });
  renderWithAccount(<PushToggles />, services);
  return { push, backend, likesSwitch: await screen.findByRole('switch', { name: 'Likes' }) };
}

describe('PushToggles', () => {
  it('registers the device with every enabled category', async () => {
    const { push, backend, likesSwitch } = await renderToggles({ message: true });

    fireEvent.press(likesSwitch);

    const body = { ...(await push.register()), categories: ['like', 'message'] };
    await waitFor(() => expect(backend.getRequests(PUT_ROUTE)).toMatchObject([{ body }]));
  });

  it('unregisters without asking for permission when the last category turns off', async () => {
    const { push, backend, likesSwitch } = await renderToggles({ like: true });

    fireEvent.press(likesSwitch);

    await waitFor(() => expect(backend.getRequests(DELETE_ROUTE)).toHaveLength(1));
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('does not register when permission is denied', async () => {
    const { push, backend, likesSwitch } = await renderToggles();
    push.requestPermission.mockResolvedValue(false);

    fireEvent.press(likesSwitch);

    await screen.findByRole('button', { name: 'Open system settings' });
    expect(backend.requests).toEqual([]);
  });

  it('reverts the toggle when the backend refuses', async () => {
    const { backend, likesSwitch } = await renderToggles();
    backend.setHandler(PUT_ROUTE, () => buildErrorResponse(409, 'PUSH_UNAVAILABLE'));

    fireEvent.press(likesSwitch);

    await screen.findByText("Alerts aren't available on this Dogear server.");
    expect(likesSwitch).not.toBeChecked();
  });

  it('reverts the toggle when the device gets no token', async () => {
    const { push, likesSwitch } = await renderToggles();
    jest.spyOn(push, 'register').mockRejectedValue(new Error('No FCM configuration'));

    fireEvent.press(likesSwitch);

    await screen.findByText("Couldn't set up alerts on this device.");
    expect(likesSwitch).not.toBeChecked();
  });
});
