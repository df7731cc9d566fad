/** @jest-environment node */
import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { startChat } from '@/testing/chat';
import { createAccountWrapper } from '@/testing/renderWithAccount';

import { useRealtimeConnection } from './useRealtimeConnection';

function waitForSocketCount({ server }, expectedCount) {
  return waitFor(() => expect(server.sockets.sockets.size).toBe(expectedCount));
}

function setForeground(isForeground) {
  act(() => focusManager.setFocused(isForeground));
}

async function renderConnection() {
  const { echoServer, services, disconnect } = await startChat();
  disconnect();
  await waitForSocketCount(echoServer, 0);
  setForeground(true);
  renderHook(useRealtimeConnection, { wrapper: createAccountWrapper(services) });
  await waitForSocketCount(echoServer, 1);
  return echoServer;
}

it('closes the socket when the app enters the background', async () => {
  const echoServer = await renderConnection();

  setForeground(false);

  await waitForSocketCount(echoServer, 0);
});

it('reconnects when the app returns to the foreground', async () => {
  const echoServer = await renderConnection();
  setForeground(false);
  await waitForSocketCount(echoServer, 0);

  setForeground(true);

  await waitForSocketCount(echoServer, 1);
});
