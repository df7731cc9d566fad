import type { Socket } from 'socket.io';

import type { AccountContext, AppContext } from '../shared/context.js';
import { memoizeByApp } from '../shared/memoize-by-app.js';

/** One device's authenticated socket. The object is the same for the socket's lifetime. */
export interface Connection {
  account: AccountContext;
  socket: Socket;
}

const getConnectionsByDid = memoizeByApp(() => new Map<string, Connection[]>());

/** Lists the connections of `did`, oldest first, or those of every account if it is omitted. */
export function listConnections(app: AppContext, did?: string): Connection[] {
  const connectionsByDid = getConnectionsByDid(app);
  return did ? (connectionsByDid.get(did) ?? []) : [...connectionsByDid.values()].flat();
}

export function addConnection(connection: Connection): void {
  const { app, did } = connection.account;
  getConnectionsByDid(app).set(did, [...listConnections(app, did), connection]);
}

export function removeConnection(connection: Connection): void {
  const { app, did } = connection.account;
  const otherConnections = listConnections(app, did).filter((other) => other !== connection);
  if (otherConnections.length > 0) getConnectionsByDid(app).set(did, otherConnections);
  else getConnectionsByDid(app).delete(did);
}

export function emitToAccount(app: AppContext, did: string, event: string, payload: unknown): void {
  for (const { socket } of listConnections(app, did)) socket.emit(event, payload);
}
