import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import express from 'express';
import getPort from 'get-port';
import { z } from 'zod';

import type { NetworkSettings } from '../../src/config/config.js';
import type { Transport } from '../../src/network/guarded-fetch.js';
import { buildLoopbackEnvironment } from '../loopback-environment.js';
import { startHttpServer } from '../network/http-server.js';
import { LOOPBACK_HOST } from '../public-host.js';
import { createRelayListener } from './relay.js';

const ENTRY_FILE = new URL('./entry.ts', import.meta.url);
/** As in `npm start`. Without it, V8 lets the heap grow to four times its live size. */
const HEAP_LIMIT_OPTION = '--max-old-space-size=1024';

const resourceUsageSchema = z
  .object({ userCPUTime: z.number(), systemCPUTime: z.number(), maxRSS: z.number() })
  .transform(({ userCPUTime, systemCPUTime, maxRSS }) => ({
    cpuMs: (userCPUTime + systemCPUTime) / 1000,
    peakMemoryBytes: maxRSS * 1024,
  }));

interface BackendProcessOptions {
  settings: NetworkSettings;
  /** Runs in this process, and answers every request that the backend sends. */
  transport: Transport;
  dataDirectory: string;
  nodeOptions?: string[];
}

export interface BackendProcess {
  url: string;
  readResourceUsage: () => Promise<z.output<typeof resourceUsageSchema>>;
  /** Without `signal`, the process exits by itself, which lets it write a CPU profile. */
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

function receiveMessage(child: ChildProcess): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const handleExit = (): void => reject(new Error('The backend process has exited'));
    child.once('exit', handleExit).once('message', (message) => {
      child.off('exit', handleExit);
      resolve(message);
    });
  });
}

/** Starts the backend in a process of its own, which connects to loopback only. */
export async function startBackendProcess(options: BackendProcessOptions): Promise<BackendProcess> {
  const { settings, transport, dataDirectory, nodeOptions = [] } = options;
  const relayApp = express()
    .post('/push', (_request, response) => response.status(204).end())
    .use(createRelayListener(transport));
  const relay = await startHttpServer(relayApp, { port: 0 });
  const port = await getPort({ host: LOOPBACK_HOST });

  const child = fork(ENTRY_FILE, [relay.url], {
    execArgv: [HEAP_LIMIT_OPTION, '--import', 'tsx', ...nodeOptions],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...buildLoopbackEnvironment({ settings, port, dataDirectory }),
      PUSH_WEBHOOK_URL: `${relay.url}/push`,
      PUSH_WEBHOOK_SECRET: 'push-webhook-secret',
    },
  });
  const exit = once(child, 'exit');
  await receiveMessage(child);

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async readResourceUsage() {
      child.send('resourceUsage');
      return resourceUsageSchema.parse(await receiveMessage(child));
    },
    async stop(signal) {
      if (signal) child.kill(signal);
      else child.disconnect();
      await exit;
      await relay.close();
    },
  };
}
