import { isHandleString } from '@atproto/lex';
import type { Client, DidString } from '@atproto/lex';
import { DidResolverCommon, extractPdsUrl, isAtprotoDid } from '@atproto-labs/did-resolver';
import { com } from '@bsky/sdk/lexicons';
import { LRUCache } from 'lru-cache';

import { HttpError } from '../shared/errors/http-error.js';
import { hasXrpcErrorName } from '../shared/errors/xrpc-error.js';
import { normalizeIdentifier } from '../shared/typed-input.js';
import type { GuardedFetch } from './guarded-fetch.js';

const CACHE_OPTIONS = { max: 10_000, ttl: 10 * 60_000 };
const MAX_DID_DOCUMENT_BYTES = 100_000;

export interface IdentityResolver {
  /** Returns the origin of the PDS that the DID's document names. */
  resolvePdsUrl: (did: string, options?: { skipCache?: boolean }) => Promise<string>;
  /** Returns undefined when no account has `handle`. */
  resolveHandle: (handle: string) => Promise<DidString | undefined>;
}

export function createIdentityResolver(
  plcUrl: string,
  guardedFetch: GuardedFetch,
  publicClient: Client,
): IdentityResolver {
  const pdsUrlsByDid = new LRUCache<string, string>(CACHE_OPTIONS);
  const didsByHandle = new LRUCache<string, DidString>(CACHE_OPTIONS);
  const didResolver = new DidResolverCommon({
    plcDirectoryUrl: plcUrl,
    fetch: (input, init) => {
      const { url, headers, redirect } = new Request(input, init);
      return guardedFetch(url, { headers, redirect, maxResponseBytes: MAX_DID_DOCUMENT_BYTES });
    },
  });

  async function fetchPdsUrl(did: string): Promise<string> {
    if (!isAtprotoDid(did)) {
      throw new HttpError(422, 'UPSTREAM_REFUSED', 'Expected a valid did:plc or did:web');
    }
    try {
      return extractPdsUrl(await didResolver.resolve(did)).origin;
    } catch (cause) {
      throw new HttpError(502, 'UPSTREAM_UNAVAILABLE', 'The DID did not resolve to a PDS', {
        cause,
      });
    }
  }

  async function resolvePdsUrl(did: string, { skipCache = false } = {}): Promise<string> {
    const cachedUrl = pdsUrlsByDid.get(did);
    if (cachedUrl && !skipCache) return cachedUrl;

    const pdsUrl = await fetchPdsUrl(did);
    pdsUrlsByDid.set(did, pdsUrl);
    return pdsUrl;
  }

  async function resolveHandle(input: string): Promise<DidString | undefined> {
    const handle = normalizeIdentifier(input);
    if (!isHandleString(handle)) return undefined;
    const cachedDid = didsByHandle.get(handle);
    if (cachedDid) return cachedDid;

    try {
      const { did } = await publicClient.call(com.atproto.identity.resolveHandle, { handle });
      didsByHandle.set(handle, did);
      return did;
    } catch (error) {
      if (hasXrpcErrorName(error, 'HandleNotFound', 'InvalidRequest')) return undefined;
      throw error;
    }
  }

  return { resolvePdsUrl, resolveHandle };
}
