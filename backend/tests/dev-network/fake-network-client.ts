import { randomUUID } from 'node:crypto';

import { afterAll } from 'vitest';

import { startFakeNetwork } from '../../dev/network/fake-network.js';

export const POST_COLLECTION = 'app.bsky.feed.post';

export const network = await startFakeNetwork({ port: 0 });
afterAll(() => network.close());

async function sendRequest(path, { params, body, token, headers } = {}) {
  const isBinary = body instanceof Uint8Array;
  const response = await network.fetch(`${network.url}${path}?${new URLSearchParams(params)}`, {
    method: body ? 'POST' : 'GET',
    body: isBinary ? body : JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': isBinary ? 'application/octet-stream' : 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export async function sendCommand(name, body) {
  return (await sendRequest(`/_control/${name}`, { body })).body;
}

export async function createUser(options) {
  const name = `user-${randomUUID()}`;
  const { did, accessJwt } = await sendCommand('createAccount', {
    handle: `${name}.test`,
    email: `${name}@mail.example`,
    password: name,
    ...options,
  });
  return {
    did,
    call: (method, request) => sendRequest(`/xrpc/${method}`, { token: accessJwt, ...request }),
    putRecord: (collection, fields, rkey) =>
      network.seedTarget.putRecord({ did, collection, rkey, record: buildRecord(fields) }),
  };
}

export function buildRecord(fields) {
  return { createdAt: '2026-01-02T10:00:00.000Z', ...fields };
}
