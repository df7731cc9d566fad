import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

/** Serves `handleRequest` on a free loopback port until the current test ends. */
export async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const { port } = server.address();
  return { server, port, url: `http://127.0.0.1:${port}` };
}
