import type { ErrorCode } from './generated/types.gen';

export type ApiErrorCode = ErrorCode | 'OFFLINE' | 'TIMEOUT' | 'INVALID_RESPONSE';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True if repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'OFFLINE',
    'TIMEOUT',
    'INVALID_RESPONSE',
    'RATE_LIMITED',
    'UPSTREAM_UNAVAILABLE',
    'INTERNAL_ERROR',
  );
}
