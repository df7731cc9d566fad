import { LRUCache } from 'lru-cache';
import type { ZodType } from 'zod';

import type { AccountContext, AppContext } from '../shared/context.js';
import { HttpError } from '../shared/errors/http-error.js';
import { toHttpError } from '../shared/errors/to-http-error.js';
import { memoizeByApp } from '../shared/memoize-by-app.js';
import type { Connection } from './connections.js';
import type { SocketAcknowledgement } from './socket.validation.js';

export const MAX_PAYLOAD_BYTES = 64_000;
const RATE_LIMIT_WINDOW_MS = 60_000;
const MAX_COUNTED_ACCOUNTS = 10_000;

type SocketHandler<Payload> = (connection: Connection, payload: Payload) => unknown;

const getHandlersByEvent = memoizeByApp(() => new Map<string, SocketHandler<unknown>>());
const getEventCountsByDid = memoizeByApp(
  () =>
    new LRUCache<string, number>({
      max: MAX_COUNTED_ACCOUNTS,
      ttl: RATE_LIMIT_WINDOW_MS,
      noUpdateTTL: true,
    }),
);

/** The client's acknowledgement receives the result of `handler`, or the error that it throws. */
export function addSocketHandler<Payload>(
  app: AppContext,
  event: string,
  schema: ZodType<Payload>,
  handler: SocketHandler<Payload>,
): void {
  getHandlersByEvent(app).set(event, (connection, payload) =>
    handler(connection, schema.parse(payload)),
  );
}

function enforceRateLimit({ app, did }: AccountContext): void {
  const limit = app.config.rateLimits.account;
  const eventCountsByDid = getEventCountsByDid(app);
  const eventCount = (eventCountsByDid.get(did) ?? 0) + 1;
  eventCountsByDid.set(did, eventCount);
  if (eventCount > limit) {
    throw new HttpError(429, 'RATE_LIMITED', `Exceeded ${limit} events per minute`);
  }
}

function enforceSizeLimit(payload: unknown): void {
  if (Buffer.byteLength(JSON.stringify(payload ?? null)) > MAX_PAYLOAD_BYTES) {
    throw new HttpError(413, 'PAYLOAD_TOO_LARGE', `payload exceeds ${MAX_PAYLOAD_BYTES} bytes`);
  }
}

/** Runs the handler of `event`. Never rejects. */
export async function dispatchSocketEvent(
  connection: Connection,
  event: string,
  payload: unknown,
): Promise<SocketAcknowledgement> {
  const { app } = connection.account;
  try {
    enforceRateLimit(connection.account);
    enforceSizeLimit(payload);
    const handler = getHandlersByEvent(app).get(event);
    if (!handler) throw new HttpError(404, 'NOT_FOUND', 'No handler matches the event');
    return { data: await handler(connection, payload) };
  } catch (error) {
    const { code, message } = toHttpError(error);
    if (code === 'INTERNAL_ERROR') app.logger.error({ err: error }, 'A socket handler failed');
    return { error: { code, message } };
  }
}
