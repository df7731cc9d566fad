import { isXrpcErrorPayload } from '@atproto/lex';
import type { DidString } from '@atproto/lex';
import { com } from '@bsky/sdk/lexicons';
import jwt from 'jsonwebtoken';

import { HttpError } from '../shared/errors/http-error.js';
import { toHttpError } from '../shared/errors/to-http-error.js';
import { hasXrpcErrorName, isXrpcResponseError } from '../shared/errors/xrpc-error.js';
import type { Network } from './network.js';

const SCOPE_WITHOUT_CHAT = 'com.atproto.appPass';
const REVOCATION_TIMEOUT_MS = 3000;

export interface NetworkTokens {
  accessJwt: string;
  refreshJwt: string;
}

export interface NetworkCredentials {
  serviceUrl: string;
  identifier: string;
  password: string;
  authFactorToken: string | undefined;
}

interface NetworkSession {
  did: DidString;
  handle: string;
  pdsUrl: string;
  hasChatAccess: boolean;
  tokens: NetworkTokens;
}

function buildBearerHeaders(token: string): Record<string, string> {
  return { authorization: `Bearer ${token}` };
}

/** Whether the XRPC server itself refused, as opposed to a timeout, an outage or a proxy's page. */
function isExplicitRefusal(error: unknown): boolean {
  return (
    isXrpcResponseError(error) &&
    [400, 401].includes(error.status) &&
    isXrpcErrorPayload(error.payload)
  );
}

function mapSignInError(error: unknown): HttpError {
  if (hasXrpcErrorName(error, 'AuthFactorTokenRequired')) {
    return new HttpError(401, 'AUTH_FACTOR_REQUIRED', 'authFactorToken is required');
  }
  if (hasXrpcErrorName(error, 'InvalidToken', 'ExpiredToken')) {
    return new HttpError(401, 'AUTH_FACTOR_INVALID', 'authFactorToken is wrong or expired');
  }
  if (hasXrpcErrorName(error, 'AccountTakedown', 'AccountDeactivated')) return toHttpError(error);
  if (isExplicitRefusal(error)) {
    return new HttpError(401, 'INVALID_CREDENTIALS', 'identifier or password is wrong');
  }
  if (isXrpcResponseError(error) && error.status !== 429) {
    return new HttpError(502, 'UPSTREAM_UNAVAILABLE', `serviceUrl answered ${error.status}`);
  }
  return toHttpError(error);
}

/** Any server can claim any DID, so only the PDS that the DID's document names is believed. */
async function verifyIdentity(
  network: Network,
  did: DidString,
  accessJwt: string,
): Promise<{ pdsUrl: string; handle: string }> {
  const pdsUrl = await network.resolvePdsUrl(did, { skipCache: true });
  const result = await network.createClient(pdsUrl).xrpcSafe(com.atproto.server.getSession, {
    headers: buildBearerHeaders(accessJwt),
    redirect: 'error',
  });

  if (result.success && result.body.did === did) return { pdsUrl, handle: result.body.handle };
  if (!result.success && !isExplicitRefusal(result)) throw result;
  throw new HttpError(401, 'IDENTITY_MISMATCH', "The DID's own PDS did not confirm the session");
}

/** Signs in at `credentials.serviceUrl`, which is a PDS or an entryway in front of one. */
export async function createNetworkSession(
  network: Network,
  credentials: NetworkCredentials,
): Promise<NetworkSession> {
  const { serviceUrl, ...body } = credentials;
  const result = await network
    .createClient(serviceUrl)
    .xrpcSafe(com.atproto.server.createSession, { body });
  if (!result.success) throw mapSignInError(result);

  const { did, accessJwt, refreshJwt, active, status = 'deactivated' } = result.body;
  if (active === false) {
    const code = status === 'deactivated' ? 'ACCOUNT_DEACTIVATED' : 'ACCOUNT_SUSPENDED';
    throw new HttpError(403, code, 'The account is not active');
  }

  const { pdsUrl, handle } = await verifyIdentity(network, did, accessJwt);
  const hasChatAccess = jwt.decode(accessJwt, { json: true })?.scope !== SCOPE_WITHOUT_CHAT;
  return { did, handle, pdsUrl, hasChatAccess, tokens: { accessJwt, refreshJwt } };
}

/** Returns undefined when the server refuses, or answers for another DID. Other failures throw. */
export async function refreshNetworkSession(
  network: Network,
  session: { serviceUrl: string; did: DidString; refreshJwt: string },
): Promise<NetworkTokens | undefined> {
  const result = await network
    .createClient(session.serviceUrl)
    .xrpcSafe(com.atproto.server.refreshSession, {
      headers: buildBearerHeaders(session.refreshJwt),
    });
  if (isExplicitRefusal(result)) return undefined;
  if (!result.success) throw toHttpError(result);

  const { did, accessJwt, refreshJwt } = result.body;
  return did === session.did ? { accessJwt, refreshJwt } : undefined;
}

export async function deleteNetworkSession(
  network: Network,
  session: { serviceUrl: string; refreshJwt: string },
): Promise<void> {
  await network
    .createClient(session.serviceUrl, { timeoutMs: REVOCATION_TIMEOUT_MS })
    .xrpc(com.atproto.server.deleteSession, { headers: buildBearerHeaders(session.refreshJwt) });
}
