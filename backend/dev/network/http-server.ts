import { once } from 'node:events';
import { createServer } from 'node:http';

import type { UriString } from '@atproto/lex';
import type { Express } from 'express';

import { LOOPBACK_HOST } from '../public-host.js';

// With Node's 5 s default, a busy client can reuse a socket that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 15 * 60 * 1000;

interface HttpServer {
  url: UriString;
  close(): Promise<void>;
}

export interface ListenOptions {
  /** 0 selects any free port. */
  port: number;
  /** The machine's LAN address. When set, the server listens on every interface. */
  publicHost?: string;
}

export async function startHttpServer(
  expressApp: Express,
  { port, publicHost }: ListenOptions,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, expressApp);
  server.listen(port, publicHost ? '0.0.0.0' : LOOPBACK_HOST);
  await once(server, 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server on port ${port} has no TCP address`);
  }
  return {
    url: `http://${publicHost ?? LOOPBACK_HOST}:${address.port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
