import { InvalidRequestError, MethodNotImplementedError } from '@atproto/xrpc-server';
import type { RequestHandler } from 'express';

import { authenticateRequest } from '../auth/authenticate.js';
import { APP_VIEW_DID, CHAT_DID, LABELER_DID } from '../service-dids.js';
import type { NetworkState } from '../state/network-state.js';

const CHAT_METHOD_PREFIX = 'chat.bsky.';

/** A PDS forwards to its default AppView and labeler without the header, but has no chat default. */
const PROXY_ROUTES = [
  { methodPrefix: 'app.bsky.', service: `${APP_VIEW_DID}#bsky_appview`, isDefault: true },
  {
    methodPrefix: 'com.atproto.moderation.',
    service: `${LABELER_DID}#atproto_labeler`,
    isDefault: true,
  },
  { methodPrefix: CHAT_METHOD_PREFIX, service: `${CHAT_DID}#bsky_chat`, isDefault: false },
];

/** Checks the `atproto-proxy` header and the chat scope of each authenticated request. */
export function createProxyRoutingMiddleware(
  state: NetworkState,
): RequestHandler<{ method: string }> {
  return (request, _response, next) => {
    const { method } = request.params;
    const route = PROXY_ROUTES.find(({ methodPrefix }) => method.startsWith(methodPrefix));
    if (!route || !request.headers.authorization) {
      next();
      return;
    }

    const isChatMethod = route.methodPrefix === CHAT_METHOD_PREFIX;
    if (isChatMethod && authenticateRequest(state, request).scope === 'com.atproto.appPass') {
      throw new InvalidRequestError('Bad token method', 'InvalidToken');
    }
    const service = request.get('atproto-proxy');
    const isRouted = service ? service === route.service : route.isDefault;
    if (!isRouted) {
      throw new MethodNotImplementedError(`${method} requires atproto-proxy: ${route.service}`);
    }
    next();
  };
}
