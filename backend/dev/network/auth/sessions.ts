import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { InvalidRequestError } from '@atproto/xrpc-server';

import type { NetworkState } from '../state/network-state.js';
import {
  refreshClaimsSchema,
  signToken,
  verifyToken,
  type AccessScope,
  type RefreshClaims,
} from './tokens.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 2 * 60 * 60;
const REFRESH_TOKEN_LIFETIME_SECONDS = 90 * 24 * 60 * 60;
const ROTATION_GRACE_PERIOD_MS = 2 * 60 * 60 * 1000;

interface SessionTokens {
  accessJwt: string;
  refreshJwt: string;
}

function getRefreshTokenId({ sessionId, rotationCount }: RefreshClaims): string {
  return `${sessionId} ${rotationCount}`;
}

function signSessionTokens(
  { faults }: NetworkState,
  session: Omit<RefreshClaims, 'scope' | 'generation'>,
): SessionTokens {
  const { sub, accessScope } = session;
  return {
    accessJwt: signToken(
      { sub, scope: accessScope, generation: faults.getGeneration(sub, 'accessToken') },
      ACCESS_TOKEN_LIFETIME_SECONDS,
    ),
    refreshJwt: signToken(
      {
        ...session,
        scope: 'com.atproto.refresh',
        generation: faults.getGeneration(sub, 'refreshToken'),
      },
      REFRESH_TOKEN_LIFETIME_SECONDS,
    ),
  };
}

export function startSession(
  state: NetworkState,
  did: string,
  accessScope: AccessScope = 'com.atproto.access',
): SessionTokens {
  return signSessionTokens(state, {
    sub: did,
    accessScope,
    sessionId: randomUUID(),
    rotationCount: 0,
  });
}

export function verifyRefreshToken(state: NetworkState, request: IncomingMessage): RefreshClaims {
  const claims = verifyToken(request, refreshClaimsSchema);
  const revokedAtMs = state.revocationTimesByTokenId.get(getRefreshTokenId(claims)) ?? Infinity;
  const isExpired = claims.generation < state.faults.getGeneration(claims.sub, 'refreshToken');
  if (isExpired || revokedAtMs <= Date.now()) {
    throw new InvalidRequestError('Token has been revoked', 'ExpiredToken');
  }
  return claims;
}

/** Issues the successor of a refresh token, which stays valid for a grace period. */
export function rotateRefreshToken(state: NetworkState, claims: RefreshClaims): SessionTokens {
  const tokenId = getRefreshTokenId(claims);
  if (!state.revocationTimesByTokenId.has(tokenId)) {
    state.revocationTimesByTokenId.set(tokenId, Date.now() + ROTATION_GRACE_PERIOD_MS);
  }
  return signSessionTokens(state, { ...claims, rotationCount: claims.rotationCount + 1 });
}

export function revokeRefreshToken(state: NetworkState, claims: RefreshClaims): void {
  state.revocationTimesByTokenId.set(getRefreshTokenId(claims), Date.now());
}
