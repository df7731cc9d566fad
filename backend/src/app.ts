import compression from 'compression';
import cors from 'cors';
import express from 'express';
import type { Express } from 'express';
import helmet from 'helmet';

import { apiModules } from './api-modules.js';
import { requireAccessToken } from './modules/session/session.middleware.js';
import { listOperations } from './shared/api-operations.js';
import type { AppContext } from './shared/context.js';
import { handleError, rejectUnknownRoute } from './shared/middleware/error-handler.js';
import { createRateLimiters } from './shared/middleware/rate-limiters.js';
import { createRequestLogger } from './shared/middleware/request-logger.js';
import { SERVER_TIME_HEADER, setServerTime } from './shared/middleware/server-time.js';
import { provideAppContext } from './shared/request-context.js';

const MAX_JSON_BODY_BYTES = 1_000_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

export function buildExpressApp(app: AppContext): Express {
  const operations = listOperations(apiModules);
  const rateLimiters = createRateLimiters(app.config.rateLimits);
  const parseJsonBody = express.json({ limit: MAX_JSON_BODY_BYTES });
  const expressApp = express();

  expressApp.set('trust proxy', app.config.trustedProxyCount);
  // No client revalidates JSON, so hashing each body would be wasted.
  expressApp.set('etag', false);
  expressApp.use(
    provideAppContext(app),
    createRequestLogger(app.logger),
    setServerTime,
    // Every origin is allowed: requests carry a bearer token, never a cookie.
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    cors({
      exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    compression(),
  );

  for (const { method, routePath } of operations.filter(({ isPublic }) => isPublic)) {
    expressApp[method](routePath, rateLimiters.anonymous, parseJsonBody);
  }
  expressApp.post('/session', rateLimiters.failedSignIn);
  expressApp.use(apiModules.flatMap(({ publicRouter }) => publicRouter ?? []));

  // Limited to the documented paths, so that an unknown path answers 404 rather than 401.
  expressApp.all(
    operations.filter(({ isPublic }) => !isPublic).map(({ routePath }) => routePath),
    requireAccessToken,
    rateLimiters.account,
    parseJsonBody,
    ...apiModules.flatMap(({ router }) => router ?? []),
  );

  expressApp.use(rejectUnknownRoute, handleError);
  return expressApp;
}
