import type { NextFunction, Request, Response } from 'express';

import type { ErrorResponse } from '../errors/error-code.js';
import { HttpError } from '../errors/http-error.js';
import { toHttpError } from '../errors/to-http-error.js';
import { getAppContext } from '../request-context.js';

export function rejectUnknownRoute(): never {
  throw new HttpError(404, 'NOT_FOUND', 'No route matches the method and path');
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response<ErrorResponse>,
  next: NextFunction,
): void {
  const httpError = toHttpError(error);
  const { status, code, message } = httpError;
  if (status >= 500) {
    const level = code === 'INTERNAL_ERROR' ? 'error' : 'warn';
    getAppContext(request).logger[level]({ err: error, code }, message);
  }

  if (response.headersSent) {
    // Express closes the connection, which tells the client that the body is incomplete.
    next(httpError);
    return;
  }
  response.status(status).type('json').json({ error: { code, message } });
}
