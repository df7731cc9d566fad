import type { Credentials, Session } from './generated/types.gen';
import { zSession } from './generated/zod.gen';
import { sendRequest } from './transport';
import type { BackendConnection } from './transport';

export function createSession(backend: BackendConnection, body: Credentials): Promise<Session> {
  return sendRequest(backend, { method: 'POST', path: '/session', body, schema: zSession });
}

export function refreshSession(backend: BackendConnection, refreshJwt: string): Promise<Session> {
  return sendRequest(backend, {
    method: 'POST',
    path: '/session/refresh',
    body: { refreshJwt },
    schema: zSession,
  });
}
