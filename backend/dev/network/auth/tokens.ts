import { createSecretKey, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { AuthRequiredError, InvalidRequestError } from '@atproto/xrpc-server';
import jwt from 'jsonwebtoken';
import { z } from 'zod';

// Constant, so that a session survives a restart of the network.
const SIGNING_KEY = createSecretKey('dogear-fake-network', 'utf8');

const accessScopeSchema = z.enum([
  'com.atproto.access',
  'com.atproto.appPass',
  'com.atproto.appPassPrivileged',
]);
export type AccessScope = z.output<typeof accessScopeSchema>;

export const accessClaimsSchema = z.object({
  sub: z.string(),
  scope: accessScopeSchema,
  generation: z.number(),
});

export const refreshClaimsSchema = z.object({
  sub: z.string(),
  scope: z.literal('com.atproto.refresh'),
  generation: z.number(),
  accessScope: accessScopeSchema,
  sessionId: z.string(),
  rotationCount: z.number(),
});
export type RefreshClaims = z.output<typeof refreshClaimsSchema>;

export const serviceClaimsSchema = z.object({
  sub: z.string(),
  aud: z.string(),
  lxm: z.string().optional(),
});

type Claims = z.output<
  typeof accessClaimsSchema | typeof refreshClaimsSchema | typeof serviceClaimsSchema
>;

export function signToken(claims: Claims, lifetimeSeconds: number): string {
  return jwt.sign(claims, SIGNING_KEY, { expiresIn: lifetimeSeconds, jwtid: randomUUID() });
}

function findBearerToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
}

/** Returns the DID that the request's token names, without verifying the token. */
export function findTokenSubject(request: IncomingMessage): string | undefined {
  return jwt.decode(findBearerToken(request) ?? '', { json: true })?.sub;
}

export function createExpiredTokenError(): InvalidRequestError {
  return new InvalidRequestError('Token has expired', 'ExpiredToken');
}

export function verifyToken<Output>(
  request: IncomingMessage,
  claimsSchema: z.ZodType<Output>,
): Output {
  const token = findBearerToken(request);
  if (!token) throw new AuthRequiredError('Authentication Required', 'AuthMissing');
  try {
    return claimsSchema.parse(jwt.verify(token, SIGNING_KEY));
  } catch (error) {
    if (error instanceof jwt.TokenExpiredError) throw createExpiredTokenError();
    throw new InvalidRequestError('Token could not be verified', 'InvalidToken', { cause: error });
  }
}
