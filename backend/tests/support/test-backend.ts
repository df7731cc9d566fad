// Importing this module starts a network and a backend, which run until the test file ends.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import getPort from 'get-port';
import supertest from 'supertest';
import { afterAll } from 'vitest';

import { buildLoopbackEnvironment } from '../../dev/loopback-environment.js';
import { LOOPBACK_HOST } from '../../dev/public-host.js';
import { parseConfig } from '../../src/config/config.js';
import { createLogger } from '../../src/shared/logger.js';
import { startServer } from '../../src/start-server.js';
import { openTestNetwork } from './test-network.js';

export const network = await openTestNetwork();
/** Defined only without INTEROP_NETWORK, so for the tests in tests/fake-network. */
export const fakeNetwork = network.fake;
/** Every line that the backend has logged. */
export const logLines = [];

const port = await getPort({ host: LOOPBACK_HOST });
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dogear-test-'));
export const backendUrl = `http://${LOOPBACK_HOST}:${port}`;

function recordLogLine(line) {
  logLines.push(line);
  const { level, err } = JSON.parse(line);
  if (level >= logger.levels.values.error) console.error(err ?? line);
}

const logger = createLogger('info', { write: recordLogLine });

function startBackend({ environment = {}, transport = network.fetch } = {}) {
  const config = parseConfig({
    ...buildLoopbackEnvironment({ settings: network.settings, port, dataDirectory }),
    ...environment,
  });
  return startServer({ config, transport, logger });
}

let server = await startBackend();

afterAll(async () => {
  await server.stop();
  await network.close();
  await rm(dataDirectory, { recursive: true });
});

/** Keeps the port and the data. `options` may hold `environment` variables and a `transport`. */
export async function restartBackend(options) {
  await server.stop();
  server = await startBackend(options);
}

export function getTestAppContext() {
  return server.app;
}

/** Returns a supertest agent for the backend, anonymous unless `accessJwt` is given. */
export function createApi(accessJwt) {
  const agent = supertest.agent(backendUrl);
  return accessJwt ? agent.set('Authorization', `Bearer ${accessJwt}`) : agent;
}

/** Resolves once the AppView reflects every record written so far. */
export async function waitForIndexing() {
  await network.waitForIndexing();
}

/** Applies a label from the default labeler to a post URI or a DID. */
export async function addLabel(subject, value) {
  await network.addLabel(subject, value);
}
