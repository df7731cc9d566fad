import type { FetchHandler } from '@atproto/lex';
import { z } from 'zod';

import { isChatScopeError } from '../shared/errors/xrpc-error.js';

export interface AccessTokenSource {
  getAccessToken: () => string;
  /** Returns a token that replaces `rejectedToken`. */
  renewAccessToken: (rejectedToken: string) => Promise<string>;
}

const tokenErrorSchema = z.object({
  error: z.enum(['ExpiredToken', 'InvalidToken']),
  message: z.string().optional(),
});

async function isTokenRejected(response: Response): Promise<boolean> {
  if (response.status !== 400 && response.status !== 401) return false;
  if (!response.headers.get('content-type')?.startsWith('application/json')) return false;

  const tokenError = tokenErrorSchema.safeParse(await response.clone().json());
  return tokenError.success && !isChatScopeError(tokenError.data);
}

/**
 * Adds the access token to each request, and renews it once when the PDS rejects it.
 *
 * The SDK's `PasswordSession` does not fit a server with many users: it takes the DID and the PDS
 * address from each refresh response, unverified.
 */
export function authorizeFetchHandler(
  fetchHandler: FetchHandler,
  tokenSource: AccessTokenSource,
): FetchHandler {
  return async (path, init) => {
    function sendRequest(accessToken: string): Promise<Response> {
      const headers = new Headers(init.headers);
      headers.set('authorization', `Bearer ${accessToken}`);
      return fetchHandler(path, { ...init, headers });
    }

    const accessToken = tokenSource.getAccessToken();
    const response = await sendRequest(accessToken);
    if (!(await isTokenRejected(response))) return response;

    const renewedToken = await tokenSource.renewAccessToken(accessToken);
    const isBodyConsumed = init.body instanceof ReadableStream;
    return isBodyConsumed ? response : sendRequest(renewedToken);
  };
}
