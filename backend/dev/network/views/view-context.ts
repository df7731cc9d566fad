import type { Request } from 'express';

import { authenticateRequest } from '../auth/authenticate.js';
import { LABELER_DID } from '../service-dids.js';
import type { Account } from '../state/account-store.js';
import type { NetworkState } from '../state/network-state.js';

export interface ViewContext {
  state: NetworkState;
  /** Absent on an anonymous request. */
  viewer?: Account;
  /** The labelers whose labels the request accepts. */
  labelerDids: string[];
}

function parseAcceptedLabelers(request: Request): string[] {
  const header = request.get('atproto-accept-labelers') ?? LABELER_DID;
  return header.split(',').map((entry) => entry.replace(/;.*/, '').trim());
}

/** For methods that require an access token. */
export function requireViewContext(state: NetworkState, request: Request): Required<ViewContext> {
  const { account } = authenticateRequest(state, request);
  return { state, viewer: account, labelerDids: parseAcceptedLabelers(request) };
}

/** For methods that also allow anonymous requests. */
export function getViewContext(state: NetworkState, request: Request): ViewContext {
  if (request.headers.authorization) return requireViewContext(state, request);
  return { state, labelerDids: parseAcceptedLabelers(request) };
}
