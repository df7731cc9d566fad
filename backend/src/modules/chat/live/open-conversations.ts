import type { AccountContext } from '../../../shared/context.js';
import { listConnections } from '../../../socket/connections.js';
import type { Connection } from '../../../socket/connections.js';

const convoIdsByConnection = new WeakMap<Connection, string | undefined>();

/** Records the chat that the device shows. */
export function setOpenConversation(connection: Connection, convoId: string | undefined): void {
  convoIdsByConnection.set(connection, convoId);
}

export function hasOpenConversation(connection: Connection): boolean {
  return convoIdsByConnection.get(connection) !== undefined;
}

export function isConversationOpen({ app, did }: AccountContext, convoId: string): boolean {
  return listConnections(app, did).some(
    (connection) => convoIdsByConnection.get(connection) === convoId,
  );
}
