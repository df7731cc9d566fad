import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import { json } from 'node:stream/consumers';

import type { TestNetwork } from '@atproto/dev-env';
import { z } from 'zod';

const INDEXING_TIMEOUT_MS = 60_000;

const labelSchema = z.object({ subject: z.string(), value: z.string() });

/** Resolves once the AppView serves every write that preceded the call. */
async function waitForIndexing(network: TestNetwork): Promise<void> {
  await network.processAll(INDEXING_TIMEOUT_MS);
  // The last indexed record can still have a count update queued.
  await network.bsky.sub.processAll();
}

/**
 * Labels `subject`, a DID or a record URI, as the labeler. The open-source AppView subscribes to
 * no labeler, so the label goes straight into its table, as in Bluesky's own tests.
 */
async function applyLabel(network: TestNetwork, subject: string, value: string): Promise<void> {
  await network.bsky.db.db
    .insertInto('label')
    .values({
      src: network.ozone.ctx.cfg.service.did,
      uri: subject,
      cid: '',
      val: value,
      neg: false,
      cts: new Date().toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function handleRequest(network: TestNetwork, request: IncomingMessage): Promise<number> {
  switch (`${request.method} ${request.url}`) {
    case 'POST /process-all':
      await waitForIndexing(network);
      return 204;
    case 'POST /labels': {
      const { subject, value } = labelSchema.parse(await json(request));
      await applyLabel(network, subject, value);
      return 204;
    }
    default:
      return 404;
  }
}

/** Serves the operations that tests need and XRPC lacks. */
export async function startControlServer(network: TestNetwork, port: number): Promise<Server> {
  const server = createServer((request, response) => {
    handleRequest(network, request).then(
      (statusCode) => response.writeHead(statusCode).end(),
      (error) => response.writeHead(500).end(String(error)),
    );
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
