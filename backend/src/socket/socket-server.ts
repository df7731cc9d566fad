import { Server } from 'socket.io';
import type { DefaultEventsMap, ExtendedError } from 'socket.io';

import { authenticateAccessToken, loadAccountContext } from '../modules/session/account-context.js';
import { requestPoll } from '../poller/poller.js';
import type { StopFunction } from '../shared/api-module.js';
import type { AccountContext, AppContext } from '../shared/context.js';
import type { ErrorResponse } from '../shared/errors/error-code.js';
import { toHttpError } from '../shared/errors/to-http-error.js';
import { addConnection, listConnections, removeConnection } from './connections.js';
import type { Connection } from './connections.js';
import { dispatchSocketEvent, MAX_PAYLOAD_BYTES } from './socket-events.js';
import { socketAuthSchema } from './socket.validation.js';

/** A frame up to this size gets an error acknowledgement; a larger one closes the socket. */
const MAX_FRAME_BYTES = 4 * MAX_PAYLOAD_BYTES;
const MAX_CONNECTIONS_PER_ACCOUNT = 20;
const HANDSHAKE_TIMEOUT_MS = 10_000;

interface SocketData {
  account: AccountContext;
}

function toHandshakeError(error: unknown): ExtendedError {
  const { code, message } = toHttpError(error);
  const data: ErrorResponse = { error: { code, message } };
  return Object.assign(new Error(message), { data });
}

function acceptConnection(connection: Connection): void {
  const { socket, account } = connection;
  const { app, did, sessionId } = account;

  addConnection(connection);
  socket.on('disconnect', () => {
    removeConnection(connection);
  });
  socket.onAny((event: string, ...eventArguments: unknown[]) => {
    const acknowledge = eventArguments.pop();
    if (typeof acknowledge !== 'function') return;
    void dispatchSocketEvent(connection, event, eventArguments[0]).then((acknowledgement) => {
      acknowledge(acknowledgement);
    });
  });

  const excessConnections = listConnections(app, did).slice(0, -MAX_CONNECTIONS_PER_ACCOUNT);
  for (const excessConnection of excessConnections) excessConnection.socket.disconnect(true);
  // A session that ended during the handshake found no connection to close.
  loadAccountContext(app, sessionId).catch(() => socket.disconnect(true));
  requestPoll(app, did);
}

/** Serves Socket.IO on the HTTP server's port, to clients that present an access token. */
export function startSocketServer(app: AppContext): StopFunction {
  const server = new Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>(
    app.httpServer,
    {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: MAX_FRAME_BYTES,
      connectTimeout: HANDSHAKE_TIMEOUT_MS,
    },
  );

  server.use((socket, next) => {
    const accessToken = socketAuthSchema.safeParse(socket.handshake.auth).data?.accessToken ?? '';
    authenticateAccessToken(app, accessToken).then(
      (account) => {
        socket.data.account = account;
        next();
      },
      (error: unknown) => {
        next(toHandshakeError(error));
      },
    );
  });
  server.on('connection', (socket) => {
    acceptConnection({ socket, account: socket.data.account });
  });

  app.events.on('sessionEnded', ({ did, sessionId }) => {
    for (const { account, socket } of listConnections(app, did)) {
      if (account.sessionId === sessionId) socket.disconnect(true);
    }
  });

  // `server.close` would also close the HTTP server, which drains its requests separately.
  return () => {
    server.engine.close();
  };
}
