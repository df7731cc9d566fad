import { once } from 'node:events';

import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { HttpError } from '../../src/shared/errors/http-error.js';
import { emitToAccount, listConnections } from '../../src/socket/connections.js';
import { addSocketHandler, MAX_PAYLOAD_BYTES } from '../../src/socket/socket-events.js';
import { createApi, getTestAppContext, restartBackend } from '../support/test-backend.js';
import { connectSocket, recordEvents } from '../support/test-socket.js';
import { createTestUser, signIn } from '../support/test-user.js';

const EVENTS_PER_MINUTE = 10;

async function connectUser() {
  const user = await createTestUser();
  return { ...user, socket: await connectSocket(user.session.accessJwt) };
}

beforeAll(async () => {
  await restartBackend({ environment: { ACCOUNT_REQUESTS_PER_MINUTE: String(EVENTS_PER_MINUTE) } });
  const app = getTestAppContext();
  addSocketHandler(app, 'echo', z.string(), ({ account }, text) => ({ did: account.did, text }));
  addSocketHandler(app, 'refuse', z.unknown(), () => {
    throw new HttpError(403, 'FORBIDDEN', 'Refused');
  });
});

describe('socket handshake', () => {
  it.each([undefined, 'not-a-token', 5])('refuses the access token %s', async (accessToken) => {
    await expect(connectSocket(accessToken)).rejects.toMatchObject({
      data: { error: { code: 'ACCESS_TOKEN_INVALID' } },
    });
  });

  it('refuses the token of an ended session', async () => {
    const user = await createTestUser();
    await user.api.delete('/session');

    await expect(connectSocket(user.session.accessJwt)).rejects.toMatchObject({
      data: { error: { code: 'SESSION_REVOKED' } },
    });
  });

  it('refuses the long-polling transport', async () => {
    const response = await createApi().get('/socket.io/?EIO=4&transport=polling');

    expect(response.status).toBe(400);
  });
});

describe('socket events', () => {
  it("acknowledges with the handler's result for the socket's account", async () => {
    const { socket, did } = await connectUser();

    expect(await socket.emitWithAck('echo', 'hello')).toEqual({ data: { did, text: 'hello' } });
  });

  it.each([
    ['INVALID_REQUEST', 'echo', 5],
    ['PAYLOAD_TOO_LARGE', 'echo', 'x'.repeat(MAX_PAYLOAD_BYTES)],
    ['NOT_FOUND', 'unknown', {}],
    ['FORBIDDEN', 'refuse', {}],
  ])('acknowledges a failure with %s', async (code, event, payload) => {
    const { socket } = await connectUser();

    expect(await socket.emitWithAck(event, payload)).toMatchObject({ error: { code } });
  });

  it('keeps serving after an event that asks for no acknowledgement', async () => {
    const { socket } = await connectUser();

    socket.emit('echo', 'ignored');

    expect(await socket.emitWithAck('echo', 'hello')).toHaveProperty('data');
  });

  it('closes a socket that sends a frame far over the size limit', async () => {
    const { socket } = await connectUser();

    socket.emit('echo', 'x'.repeat(10 * MAX_PAYLOAD_BYTES));

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("counts all of an account's sockets against one rate limit", async () => {
    const { socket, session } = await connectUser();
    for (let index = 0; index < EVENTS_PER_MINUTE; index += 1) await socket.emitWithAck('echo', '');
    const secondSocket = await connectSocket(session.accessJwt);

    const acknowledgement = await secondSocket.emitWithAck('echo', '');

    expect(acknowledgement.error.code).toBe('RATE_LIMITED');
  });

  it('emits only to the sockets of the named account', async () => {
    const users = [await connectUser(), await connectUser()];
    const events = users.map(({ socket }) => recordEvents(socket, 'update'));

    emitToAccount(getTestAppContext(), users[0].did, 'update', 'private');
    await Promise.all(users.map(({ socket }) => socket.emitWithAck('echo', '')));

    expect(events).toEqual([['private'], []]);
  });
});

describe('socket lifetime', () => {
  it('closes only the sockets of a session that ends', async () => {
    const user = await connectUser();
    const otherDeviceSocket = await connectSocket((await signIn(user)).session.accessJwt);

    await Promise.all([once(user.socket, 'disconnect'), user.api.delete('/session')]);

    expect(await otherDeviceSocket.emitWithAck('echo', '')).toHaveProperty('data');
  });

  it("closes an account's oldest socket when it opens more than 20", async () => {
    const { socket, session, did } = await connectUser();

    await Promise.all(Array.from({ length: 20 }, () => connectSocket(session.accessJwt)));

    await expect.poll(() => socket.connected).toBe(false);
    expect(listConnections(getTestAppContext(), did)).toHaveLength(20);
  });

  it('closes its sockets at shutdown', async () => {
    const { socket } = await connectUser();

    await restartBackend();

    await expect.poll(() => socket.connected).toBe(false);
  });
});
