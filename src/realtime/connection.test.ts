/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitFor } from '@testing-library/react-native';
import { Server } from 'socket.io';
import { z } from 'zod';

import { getAccounts } from '@/auth/accounts';
import { signInTestAccount, TEST_ACCOUNT } from '@/testing/testAccount';

import { createRealtimeConnection } from './connection';

let server;
let backend;
let connection;
let stopConnection;
/** The error code with which the server refuses each access token. */
let refusalCodes;

async function startServer() {
  const httpServer = createServer();
  server = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  server.use((socket, next) => {
    const code = refusalCodes[socket.handshake.auth.accessToken];
    next(code && Object.assign(new Error(code), { data: { error: { code, message: code } } }));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Resolves to the server's end of the connection. */
async function connect() {
  stopConnection = connection.start();
  const [socket] = await once(server, 'connection');
  await waitFor(() => expect(connection.statusStore.getState().isConnected).toBe(true));
  return socket;
}

beforeEach(async () => {
  refusalCodes = {};
  const account = await signInTestAccount();
  backend = account.backend;
  connection = createRealtimeConnection({ ...account.scope.api, baseUrl: await startServer() });
});

afterEach(async () => {
  stopConnection?.();
  await server.close();
});

describe('reconnection', () => {
  it('refreshes an expired token', async () => {
    const socket = await connect();
    refusalCodes['access-1'] = 'ACCESS_TOKEN_INVALID';
    backend.setHandler('POST /session/refresh', () => ({
      accessJwt: 'access-2',
      refreshJwt: 'refresh-2',
      account: TEST_ACCOUNT,
    }));

    socket.conn.close();

    const [nextSocket] = await once(server, 'connection');
    expect(nextSocket.handshake.auth).toEqual({ accessToken: 'access-2' });
  });

  it('marks the account as revoked when its session has ended', async () => {
    const socket = await connect();
    refusalCodes['access-1'] = 'SESSION_REVOKED';

    socket.disconnect(true);

    await waitFor(() => expect(getAccounts()[0].isSessionRevoked).toBe(true));
  });

  it('keeps its subscriptions', async () => {
    const listener = jest.fn();
    connection.subscribe('count', z.number(), listener);
    (await connect()).conn.close();

    const [nextSocket] = await once(server, 'connection');
    nextSocket.emit('count', 3);

    await waitFor(() => expect(listener.mock.calls).toEqual([[3]]));
  });
});

describe('subscribe', () => {
  it('ignores a payload that does not match the schema', async () => {
    const listener = jest.fn();
    connection.subscribe('count', z.number(), listener);
    const socket = await connect();

    socket.emit('count', 'three');
    socket.emit('count', 3);

    await waitFor(() => expect(listener.mock.calls).toEqual([[3]]));
  });
});

describe('request', () => {
  it('resolves to the data of the acknowledgement', async () => {
    (await connect()).on('double', (value, acknowledge) => acknowledge({ data: value * 2 }));

    expect(await connection.request('double', 2, z.number())).toBe(4);
  });

  it.each([
    ['FORBIDDEN', { error: { code: 'FORBIDDEN', message: 'Refused' } }],
    ['INVALID_RESPONSE', { data: 'four' }],
  ])('rejects with %s', async (code, acknowledgement) => {
    (await connect()).on('double', (_value, acknowledge) => acknowledge(acknowledgement));

    await expect(connection.request('double', 2, z.number())).rejects.toMatchObject({ code });
  });

  it('rejects with OFFLINE when the socket drops before the acknowledgement', async () => {
    const socket = await connect();
    socket.on('double', () => socket.conn.close());

    await expect(connection.request('double', 2, z.number())).rejects.toMatchObject({
      code: 'OFFLINE',
    });
  });
});
