import { setTimeout as delay } from 'node:timers/promises';

import { ResponseType, XRPCError } from '@atproto/xrpc-server';
import { com } from '@bsky/sdk/lexicons';
import type { RequestHandler, Response } from 'express';

import { findTokenSubject } from '../auth/tokens.js';
import type { FaultRegistry, RequestSummary } from './fault-registry.js';
import type { FaultRule } from './fault-rule.js';

const MALFORMED_ITEM = { uri: 404, post: { uri: 404, author: null } };

/** Lets the handler run, then sends `status` and the rewritten body in place of its response. */
function rewriteResponse(
  response: Response,
  status: number,
  rewriteBody: (body: string) => string,
): void {
  const end = response.end.bind(response);
  response.end = (chunk?: unknown): Response => {
    const handlerBody = typeof chunk === 'string' || Buffer.isBuffer(chunk) ? chunk.toString() : '';
    if (response.statusCode !== 200) return end(handlerBody);

    const body = rewriteBody(handlerBody);
    response.status(status).type('json').setHeader('Content-Length', Buffer.byteLength(body));
    return end(body);
  };
}

function corruptListItem(body: string, index: number): string {
  const output: unknown = JSON.parse(body);
  const list = Object.values(output ?? {}).find(Array.isArray);
  if (list && index < list.length) list[index] = MALFORMED_ITEM;
  return JSON.stringify(output);
}

function applyRateLimit(response: Response, remaining: number, resetSeconds: number): void {
  response.set({
    'RateLimit-Limit': 3000,
    'RateLimit-Remaining': remaining,
    'RateLimit-Reset': Math.floor(Date.now() / 1000) + resetSeconds,
    'RateLimit-Policy': '3000;w=300',
  });
  if (remaining > 0) return;
  response.setHeader('Retry-After', resetSeconds);
  throw new XRPCError(ResponseType.RateLimitExceeded);
}

async function applyRule(rule: FaultRule, response: Response): Promise<void> {
  switch (rule.type) {
    case 'delay':
      await delay(rule.delayMs, undefined, { ref: false });
      break;
    case 'error':
      throw new XRPCError(rule.status, rule.message, rule.error);
    case 'rateLimit':
      applyRateLimit(response, rule.remaining, rule.resetSeconds);
      break;
    case 'disconnect':
      response.destroy();
      throw new XRPCError(ResponseType.UpstreamFailure);
    case 'lostResponse':
      rewriteResponse(response, 504, () =>
        JSON.stringify(new XRPCError(ResponseType.UpstreamTimeout).payload),
      );
      break;
    case 'garbage':
      rewriteResponse(response, 200, () => '<html>{"truncated');
      break;
    case 'malformedItem':
      rewriteResponse(response, 200, (body) => corruptListItem(body, rule.index));
      break;
    case 'response':
      rewriteResponse(response, 200, () => JSON.stringify(rule.body));
      break;
  }
}

/** Counts the request and applies its rules. Throws when a rule prevents the method from running. */
export async function injectFaults(
  faults: FaultRegistry,
  request: RequestSummary,
  response: Response,
): Promise<void> {
  for (const rule of faults.recordRequest(request)) await applyRule(rule, response);
}

export function createFaultMiddleware(faults: FaultRegistry): RequestHandler<{ method: string }> {
  return async (request, response, next) => {
    const { method } = request.params;
    // createSession names its account in the body, so its handler injects the faults.
    if (method !== com.atproto.server.createSession.$nsid) {
      await injectFaults(
        faults,
        { method, did: findTokenSubject(request), params: request.query },
        response,
      );
    }
    next();
  };
}
