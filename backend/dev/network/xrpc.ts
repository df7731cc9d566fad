import { createServer, XRPCError, type Server } from '@atproto/xrpc-server';

export const BLOB_UPLOAD_LIMIT_BYTES = 300_000_000;
const JSON_LIMIT_BYTES = 1_000_000;

export function createXrpcServer(): Server {
  return createServer(undefined, {
    payload: { blobLimit: BLOB_UPLOAD_LIMIT_BYTES, jsonLimit: JSON_LIMIT_BYTES },
    errorParser: toXrpcError,
  });
}

/** Logs the cause of a 500, which the response omits. */
export function toXrpcError(error: unknown): XRPCError {
  const xrpcError = XRPCError.fromError(error);
  if (xrpcError.statusCode === 500 && xrpcError.cause) {
    console.error('Fake network handler failed:', xrpcError.cause);
  }
  return xrpcError;
}

export function toJsonOutput<Body>(body: Body): { encoding: 'application/json'; body: Body } {
  return { encoding: 'application/json', body };
}
