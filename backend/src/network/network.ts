import { Client } from '@atproto/lex';
import type { FetchHandler } from '@atproto/lex';

import type { Config } from '../config/config.js';
import { createGuardedFetch } from './guarded-fetch.js';
import type { FetchLimits, GuardedFetch, Transport } from './guarded-fetch.js';
import { HostRateLimiter } from './host-rate-limiter.js';
import { createIdentityResolver } from './identity.js';
import type { IdentityResolver } from './identity.js';

export interface ClientOptions extends FetchLimits {
  /** No user is waiting, so the request is delayed first when the host's rate limit is near. */
  isBackground?: boolean;
}

/** The only way out to the AT Protocol network and to addresses that users supply. */
export interface Network extends IdentityResolver {
  fetch: GuardedFetch;
  /** An anonymous client of the public AppView. */
  publicClient: Client;
  /** Builds an anonymous client of any XRPC service, such as a PDS or the video service. */
  createClient: (serviceUrl: string, options?: ClientOptions) => Client;
  /** Builds the guarded, rate-limited sender on which every client runs. */
  createFetchHandler: (serviceUrl: string, options?: ClientOptions) => FetchHandler;
  /** Fails the requests that a host's rate limit is delaying, for shutdown. */
  cancelWaitingRequests: () => void;
}

export function createNetwork(config: Config, transport: Transport): Network {
  const { plcUrl, publicAppViewUrl, labelerDid } = config.network;
  const guardedFetch = createGuardedFetch(transport, config.networkTimeoutMs);
  const rateLimiter = new HostRateLimiter();

  function createFetchHandler(serviceUrl: string, options: ClientOptions = {}): FetchHandler {
    const { isBackground = false, ...limits } = options;
    return async (path, init) => {
      const url = new URL(path, serviceUrl);
      const request = { url, method: init.method, isBackground };
      return rateLimiter.sendRequest(request, () => guardedFetch(url, { ...init, ...limits }));
    };
  }

  function createClient(serviceUrl: string, options?: ClientOptions): Client {
    const fetchHandler = createFetchHandler(serviceUrl, options);
    return new Client(
      { fetchHandler },
      { appLabelers: [labelerDid], strictResponseProcessing: false },
    );
  }

  const publicClient = createClient(publicAppViewUrl);
  return {
    ...createIdentityResolver(plcUrl, guardedFetch, publicClient),
    fetch: guardedFetch,
    publicClient,
    createClient,
    createFetchHandler,
    cancelWaitingRequests: () => {
      rateLimiter.cancelWaitingRequests();
    },
  };
}
