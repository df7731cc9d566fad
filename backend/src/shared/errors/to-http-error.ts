import { XrpcFetchError, XrpcInvalidResponseError } from '@atproto/lex';
import type { XrpcResponseError } from '@atproto/lex';
import { z } from 'zod';

import type { ErrorCode } from './error-code.js';
import { HttpError } from './http-error.js';
import { isChatScopeError, isXrpcResponseError } from './xrpc-error.js';

const MAX_REPORTED_ISSUES = 5;

type TransportError = XrpcFetchError | XrpcInvalidResponseError;

/** The shape of the errors that Express and its body parser raise for a faulty request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function mapResponseError(error: XrpcResponseError): HttpError {
  const { status, error: name } = error;
  const message = `${error.method.nsid} answered ${status} ${name}`;

  if (status === 429) return new HttpError(429, 'RATE_LIMITED', message);
  if (status === 501 || name === 'XRPCNotSupported') {
    return new HttpError(501, 'UPSTREAM_UNSUPPORTED', message);
  }
  if (status >= 500 || status === 408) return new HttpError(502, 'UPSTREAM_UNAVAILABLE', message);
  if (isChatScopeError(error)) return new HttpError(403, 'CHAT_SCOPE_MISSING', message);
  // With status 400, these two names describe another user's account.
  if (status === 401 && name === 'AccountDeactivated') {
    return new HttpError(403, 'ACCOUNT_DEACTIVATED', message);
  }
  if (status === 401 && name === 'AccountTakedown') {
    return new HttpError(403, 'ACCOUNT_SUSPENDED', message);
  }
  // Never 401, which tells the app that its own tokens are at fault.
  return new HttpError(422, 'UPSTREAM_REFUSED', message);
}

function isTransportError(error: unknown): error is TransportError {
  return error instanceof XrpcFetchError || error instanceof XrpcInvalidResponseError;
}

function mapTransportError(error: TransportError): HttpError {
  // The SDK wraps what the guarded fetch, the host rate limiter and a token refresh throw.
  if (error.cause instanceof HttpError) return error.cause;
  return new HttpError(502, 'UPSTREAM_UNAVAILABLE', `${error.method.nsid} gave no valid response`);
}

function mapValidationError({ issues }: z.ZodError): HttpError {
  const descriptions = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`);
  return new HttpError(400, 'INVALID_REQUEST', descriptions.join('; '));
}

/** Maps any thrown value, including an XRPC failure, to the error that the API reports. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof z.ZodError) return mapValidationError(error);
  if (isXrpcResponseError(error)) return mapResponseError(error);
  if (isTransportError(error)) return mapTransportError(error);

  const status = clientErrorSchema.safeParse(error).data?.status;
  if (status === 404) return new HttpError(404, 'NOT_FOUND', 'The file does not exist');
  if (status === 413)
    return new HttpError(413, 'PAYLOAD_TOO_LARGE', 'The request body is too large');
  if (status)
    return new HttpError(status, 'INVALID_REQUEST', 'The request URL or body is malformed');
  return new HttpError(500, 'INTERNAL_ERROR', 'Unexpected server error');
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(toHttpError(error).code);
}
