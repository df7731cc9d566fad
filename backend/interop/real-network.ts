import { Database, TestNetwork } from '@atproto/dev-env';
import getPort from 'get-port';
import { z } from 'zod';

import type { NetworkSettings } from '../src/config/config.js';
import { startControlServer } from './control-server.js';
import { restrictListenersToLoopback } from './loopback.js';

const SCHEMA_SUFFIX = 'dogear_interop';

const environmentSchema = z.object({ DB_POSTGRES_URL: z.string().url(), REDIS_HOST: z.string() });

interface RealNetwork {
  settings: Record<keyof NetworkSettings, string>;
  controlUrl: string;
  close: () => Promise<void>;
}

/** Deletes what a previous run indexed. The PDS and the PLC directory always start empty. */
async function dropSchemas(postgresUrl: string): Promise<void> {
  const database = new Database({ url: postgresUrl });
  for (const service of ['appview', 'bsync', 'ozone']) {
    await database.db.schema
      .dropSchema(`${service}_${SCHEMA_SUFFIX}`)
      .ifExists()
      .cascade()
      .execute();
  }
  await database.close();
}

/** Starts Bluesky's PLC directory, PDS, AppView and labeler. Omitted `ports` are chosen freely. */
export async function startRealNetwork(
  ports: { pds?: number; control?: number } = {},
): Promise<RealNetwork> {
  const { DB_POSTGRES_URL } = environmentSchema.parse(process.env);
  await dropSchemas(DB_POSTGRES_URL);

  const appViewPort = await getPort();
  const appViewUrl = `http://localhost:${appViewPort}`;

  restrictListenersToLoopback();
  const network = await TestNetwork.create({
    dbPostgresSchema: SCHEMA_SUFFIX,
    // The defaults of both URLs name public hosts.
    bsky: { port: appViewPort, publicUrl: appViewUrl },
    pds: {
      port: ports.pds ?? (await getPort()),
      bskyAppViewCdnUrlPattern: `${appViewUrl}/img/%s/plain/%s/%s`,
    },
  });

  const controlPort = ports.control ?? (await getPort());
  const controlServer = await startControlServer(network, controlPort);
  const controlUrl = `http://127.0.0.1:${controlPort}`;

  return {
    settings: {
      plcUrl: network.plc.url,
      defaultServiceUrl: network.pds.url,
      publicAppViewUrl: appViewUrl,
      appViewDid: network.bsky.serverDid,
      labelerDid: network.ozone.ctx.cfg.service.did,
      // The chat and video servers are not open source. These addresses fail on loopback.
      chatDid: 'did:example:chat',
      videoServiceUrl: controlUrl,
      videoServiceDid: 'did:example:video',
    },
    controlUrl,
    async close() {
      controlServer.close();
      await network.close();
    },
  };
}
