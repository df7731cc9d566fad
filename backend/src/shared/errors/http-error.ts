import type { ErrorCode } from './error-code.js';

/** An error that the API reports as `{error: {code, message}}`. `message` holds no user text. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'HttpError';
  }
}
