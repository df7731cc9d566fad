import type { Server } from '@atproto/xrpc-server';
import { Router, type ErrorRequestHandler } from 'express';

import { registerAuthorFeedMethods } from './appview/author-feed-methods.js';
import { registerBookmarkMethods } from './appview/bookmark-methods.js';
import { registerCustomFeedMethods } from './appview/custom-feed-methods.js';
import { registerLabelerMethods } from './appview/labeler-methods.js';
import { registerListMethods } from './appview/list-methods.js';
import { registerModerationMethods } from './appview/moderation-methods.js';
import { registerNotificationMethods } from './appview/notification-methods.js';
import { registerPostMethods } from './appview/post-methods.js';
import { registerProfileMethods } from './appview/profile-methods.js';
import { registerSearchMethods } from './appview/search-methods.js';
import { registerThreadMethods } from './appview/thread-methods.js';
import { registerTimelineMethods } from './appview/timeline-methods.js';
import { registerTrendMethods } from './appview/trend-methods.js';
import { createCdnRouter } from './cdn/cdn-router.js';
import { registerConvoMethods } from './chat/convo-methods.js';
import { registerGroupMethods } from './chat/group-methods.js';
import { registerJoinLinkMethods } from './chat/join-link-methods.js';
import { registerChatLogMethods } from './chat/log-methods.js';
import { registerMessageMethods } from './chat/message-methods.js';
import { createControlRouter } from './control-router.js';
import { createFaultMiddleware } from './faults/inject-faults.js';
import { registerAccountMethods } from './pds/account-methods.js';
import { createPlcRouter, registerIdentityMethods } from './pds/identity.js';
import { registerPreferenceMethods } from './pds/preference-methods.js';
import { createProxyRoutingMiddleware } from './pds/proxy-routing.js';
import { registerRepoReadMethods } from './pds/repo-read-methods.js';
import { registerRepoWriteMethods } from './pds/repo-write-methods.js';
import { registerSessionMethods } from './pds/session-methods.js';
import { registerSyncMethods } from './pds/sync-methods.js';
import type { SeedTarget } from './seed-target.js';
import type { NetworkState } from './state/network-state.js';
import { registerVideoMethods } from './video/video-methods.js';
import { createXrpcServer, toXrpcError } from './xrpc.js';

type MethodGroup = (server: Server, state: NetworkState) => void;

const ENTRYWAY_METHOD_GROUPS: MethodGroup[] = [registerSessionMethods, registerIdentityMethods];

/** Every XRPC method of the network. A new service adds its group here. */
const METHOD_GROUPS: MethodGroup[] = [
  ...ENTRYWAY_METHOD_GROUPS,
  registerAccountMethods,
  registerPreferenceMethods,
  registerRepoReadMethods,
  registerRepoWriteMethods,
  registerSyncMethods,
  registerAuthorFeedMethods,
  registerBookmarkMethods,
  registerCustomFeedMethods,
  registerLabelerMethods,
  registerListMethods,
  registerModerationMethods,
  registerNotificationMethods,
  registerPostMethods,
  registerProfileMethods,
  registerSearchMethods,
  registerThreadMethods,
  registerTimelineMethods,
  registerTrendMethods,
  registerVideoMethods,
  registerConvoMethods,
  registerMessageMethods,
  registerChatLogMethods,
  registerGroupMethods,
  registerJoinLinkMethods,
];

const sendXrpcError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { statusCode, payload } = toXrpcError(error);
  response.status(statusCode).json(payload);
};

function createXrpcRouter(state: NetworkState, methodGroups: MethodGroup[]): Router {
  const server = createXrpcServer();
  for (const registerMethods of methodGroups) registerMethods(server, state);
  return Router()
    .all('/xrpc/:method', createFaultMiddleware(state.faults), createProxyRoutingMiddleware(state))
    .use(server.router);
}

export function createNetworkRouter(state: NetworkState, seedTarget: SeedTarget): Router {
  return Router()
    .use('/_control', createControlRouter(state, seedTarget))
    .use('/cdn', createCdnRouter(state))
    .use(createPlcRouter(state))
    .use(createXrpcRouter(state, METHOD_GROUPS))
    .use(sendXrpcError);
}

export function createEntrywayRouter(state: NetworkState): Router {
  return createXrpcRouter(state, ENTRYWAY_METHOD_GROUPS).use(sendXrpcError);
}
