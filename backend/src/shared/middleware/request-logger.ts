import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { z } from 'zod';

const routeSchema = z.object({ path: z.string() });

/** Names the route's pattern, because a URL can hold search text or an unlisted identifier. */
function describeRequest(
  request: Request,
  response: Response,
  timing: { responseTime: number },
): object {
  return {
    route: routeSchema.safeParse(request.route).data?.path,
    status: response.statusCode,
    durationMs: timing.responseTime,
  };
}

/** Logs one line per request, without its URL, headers or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    serializers: { req: ({ method }: Request) => ({ method }) },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, timing: { responseTime: number }) =>
      describeRequest(request, response, timing),
  });
}
