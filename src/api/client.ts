import { ApiError, hasErrorCode } from './ApiError';
import type { Session } from './generated/types.gen';
import { refreshSession } from './session';
import { sendRequest } from './transport';
import type { ApiRequest, BackendConnection } from './transport';

export type Tokens = Pick<Session, 'accessJwt' | 'refreshJwt'>;

interface ApiClientOptions {
  backend: BackendConnection;
  readTokens(): Promise<Tokens | null>;
  onSessionRefreshed(session: Session): Promise<void>;
  onSessionRevoked(): void;
}

/** The backend, as one signed-in account. */
export interface ApiClient {
  baseUrl: string;
  request<Result>(request: ApiRequest<Result>): Promise<Result>;
  /**
   * For uploads, downloads and sockets. If `operation` throws ACCESS_TOKEN_INVALID, the token is
   * refreshed and `operation` runs once more.
   */
  runWithAccessToken<Result>(operation: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { backend } = options;
  let pendingRefresh: Promise<string> | null = null;

  async function requireTokens(): Promise<Tokens> {
    const tokens = await options.readTokens();
    if (tokens) return tokens;
    options.onSessionRevoked();
    throw new ApiError('SESSION_REVOKED', 'The secure store holds no tokens');
  }

  /** A sign-in can replace the tokens while a request of the previous session is in flight. */
  async function isCurrentToken(accessToken: string): Promise<boolean> {
    const tokens = await options.readTokens();
    return tokens?.accessJwt === accessToken;
  }

  async function replaceAccessToken(expiredToken: string): Promise<string> {
    const tokens = await requireTokens();
    const isAlreadyReplaced = tokens.accessJwt !== expiredToken;
    if (isAlreadyReplaced) return tokens.accessJwt;

    const session = await refreshSession(backend, tokens.refreshJwt);
    if (await isCurrentToken(expiredToken)) await options.onSessionRefreshed(session);
    return session.accessJwt;
  }

  async function runWithRevocationCheck<Result>(
    operation: (accessToken: string) => Promise<Result>,
    accessToken: string,
  ): Promise<Result> {
    try {
      return await operation(accessToken);
    } catch (error) {
      const isRevoked = hasErrorCode(error, 'SESSION_REVOKED');
      if (isRevoked && (await isCurrentToken(accessToken))) options.onSessionRevoked();
      throw error;
    }
  }

  async function runWithAccessToken<Result>(
    operation: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessJwt } = await requireTokens();
    try {
      return await runWithRevocationCheck(operation, accessJwt);
    } catch (error) {
      if (!hasErrorCode(error, 'ACCESS_TOKEN_INVALID')) throw error;
      pendingRefresh ??= runWithRevocationCheck(replaceAccessToken, accessJwt).finally(() => {
        pendingRefresh = null;
      });
      return runWithRevocationCheck(operation, await pendingRefresh);
    }
  }

  return {
    baseUrl: backend.baseUrl,
    request: (request) => runWithAccessToken((token) => sendRequest(backend, request, token)),
    runWithAccessToken,
  };
}
