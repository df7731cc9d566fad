import { XrpcResponseError } from '@atproto/lex';

/** Whether a server answered an XRPC call with an error status. */
export function isXrpcResponseError(error: unknown): error is XrpcResponseError {
  return error instanceof XrpcResponseError;
}

/** Whether a server answered an XRPC call with one of the error `names`. */
export function hasXrpcErrorName(error: unknown, ...names: string[]): boolean {
  return isXrpcResponseError(error) && names.includes(error.error);
}

/** A PDS reports a missing scope under the same name as an unverifiable token. */
export function isChatScopeError(body: { error: string; message?: string }): boolean {
  return body.error === 'InvalidToken' && /^Bad token (method|scope)/.test(body.message ?? '');
}
