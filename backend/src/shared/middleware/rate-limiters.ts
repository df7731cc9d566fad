import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Options } from 'express-rate-limit';

import type { Config } from '../../config/config.js';
import { HttpError } from '../errors/http-error.js';
import { getAccountContext } from '../request-context.js';

const WINDOW_MS = 60_000;

type RateLimits = Config['rateLimits'];

function createRateLimiter(limit: number, options?: Partial<Options>): RequestHandler {
  return rateLimit({
    limit,
    windowMs: WINDOW_MS,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new HttpError(429, 'RATE_LIMITED', `Exceeded ${limit} requests per minute`));
    },
    ...options,
  });
}

/** `account` counts per DID, since many phones share one IP address. The others count per address. */
export function createRateLimiters(limits: RateLimits): Record<keyof RateLimits, RequestHandler> {
  return {
    account: createRateLimiter(limits.account, {
      keyGenerator: (request) => getAccountContext(request).did,
    }),
    anonymous: createRateLimiter(limits.anonymous),
    failedSignIn: createRateLimiter(limits.failedSignIn, { skipSuccessfulRequests: true }),
  };
}
