import express, { type Router } from 'express';

import { createSeedTarget } from './create-seed-target.js';
import { createDefaultLabeler } from './default-labeler.js';
import { createFakeFetch } from './fake-fetch.js';
import type { FaultRegistry } from './faults/fault-registry.js';
import { startHttpServer, type ListenOptions } from './http-server.js';
import { createImpostorRouter, type ImpostorOptions } from './impostor-router.js';
import { createEntrywayRouter, createNetworkRouter } from './network-router.js';
import type { SeedTarget } from './seed-target.js';
import { APP_VIEW_DID, CHAT_DID, LABELER_DID, VIDEO_SERVICE_DID } from './service-dids.js';
import { createNetworkState, type ModerationReport } from './state/network-state.js';

export interface FakeNetwork {
  url: string;
  settings: {
    plcUrl: string;
    defaultServiceUrl: string;
    publicAppViewUrl: string;
    appViewDid: typeof APP_VIEW_DID;
    labelerDid: typeof LABELER_DID;
    chatDid: typeof CHAT_DID;
    videoServiceUrl: string;
    videoServiceDid: typeof VIDEO_SERVICE_DID;
  };
  /** Reaches this network only, and rejects every other address. */
  fetch: typeof fetch;
  seedTarget: SeedTarget;
  faults: Pick<FaultRegistry, 'add' | 'clear' | 'countRequests' | 'expire' | 'truncateTimeline'>;
  /** The reports that the labeler has received, oldest first. */
  reports: readonly ModerationReport[];
  /** Starts a server that signs accounts in but hosts none of their data. Returns its URL. */
  startEntryway(): Promise<string>;
  /** Starts a hosting server that claims another user's DID. Returns its URL. */
  startImpostorServer(options: ImpostorOptions): Promise<string>;
  /** Closes the network and every server started from it. */
  close(): Promise<void>;
}

/** Starts an in-memory PDS, PLC directory, AppView, labeler, CDN and video service on one port. */
export async function startFakeNetwork(options: ListenOptions): Promise<FakeNetwork> {
  // Routes are mounted after listening, because DID documents and media URLs contain the port.
  const expressApp = express();
  const mainServer = await startHttpServer(expressApp, options);
  const { url } = mainServer;
  const servers = [mainServer];

  const state = createNetworkState(url);
  const seedTarget = createSeedTarget(state);
  expressApp.use(createNetworkRouter(state, seedTarget));
  await createDefaultLabeler(state, seedTarget);

  async function startSecondaryServer(
    createRouter: (serverUrl: string) => Router,
  ): Promise<string> {
    const secondaryApp = express();
    const server = await startHttpServer(secondaryApp, { port: 0 });
    servers.push(server);
    secondaryApp.use(createRouter(server.url));
    return server.url;
  }

  return {
    url,
    settings: {
      plcUrl: url,
      defaultServiceUrl: url,
      publicAppViewUrl: url,
      appViewDid: APP_VIEW_DID,
      labelerDid: LABELER_DID,
      chatDid: CHAT_DID,
      videoServiceUrl: url,
      videoServiceDid: VIDEO_SERVICE_DID,
    },
    fetch: createFakeFetch(state, (origin) => servers.some((server) => server.url === origin)),
    seedTarget,
    faults: state.faults,
    reports: state.reports,
    startEntryway: () => startSecondaryServer(() => createEntrywayRouter(state)),
    startImpostorServer: (impostorOptions) =>
      startSecondaryServer((serverUrl) => createImpostorRouter(state, serverUrl, impostorOptions)),
    async close() {
      await Promise.all(servers.map((server) => server.close()));
    },
  };
}
