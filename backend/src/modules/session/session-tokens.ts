import { createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { z } from 'zod';

export const TOKEN_LIFETIME_SECONDS = { access: 30 * 60, refresh: 90 * 24 * 60 * 60 };

type TokenType = keyof typeof TOKEN_LIFETIME_SECONDS;

const claimsSchema = z.object({ sessionId: z.string(), generation: z.int() });

type TokenClaims = z.infer<typeof claimsSchema>;

export function signToken(type: TokenType, claims: TokenClaims, secret: string): string {
  return jwt.sign(claims, createSecretKey(secret, 'utf8'), {
    audience: type,
    expiresIn: TOKEN_LIFETIME_SECONDS[type],
  });
}

/** Returns undefined for a token that is malformed, forged, expired or of another type. */
export function verifyToken(
  type: TokenType,
  token: string,
  secret: string,
): TokenClaims | undefined {
  const key = createSecretKey(secret, 'utf8');
  try {
    return claimsSchema.parse(jwt.verify(token, key, { audience: type, algorithms: ['HS256'] }));
  } catch {
    return undefined;
  }
}
