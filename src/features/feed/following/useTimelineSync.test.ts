import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createAccountWrapper } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { useTimelineSync } from './useTimelineSync';

const READ_ROUTE = 'GET /position/following';

it('reads the remote position again on foregrounding while a sync is in flight', async () => {
  const { backend, services } = await signInTestAccount();
  backend.setHandler(READ_ROUTE, () => new Promise(() => undefined));
  renderHook(() => useTimelineSync(), { wrapper: createAccountWrapper(services) });
  await waitFor(() => expect(backend.getRequests(READ_ROUTE)).toHaveLength(1));

  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('active');
  });

  await waitFor(() => expect(backend.getRequests(READ_ROUTE)).toHaveLength(2));
});
