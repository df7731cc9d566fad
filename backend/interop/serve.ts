// Starts the backend on PORT, the real PDS on PORT + 1 and the control server on PORT + 2.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { loadDevState } from '../dev/dev-state.js';
import { fetchLoopbackAddress } from '../dev/loopback-transport.js';
import { buildNetworkEnvironment } from '../dev/network-environment.js';
import { LOOPBACK_HOST } from '../dev/public-host.js';
import { parseConfig } from '../src/config/config.js';
import { stopOnSignal } from '../src/shared/shutdown.js';
import { startServer } from '../src/start-server.js';
import { startRealNetwork } from './real-network.js';

const { PORT = '4000' } = process.env;
const network = await startRealNetwork({ pds: Number(PORT) + 1, control: Number(PORT) + 2 });
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'dogear-interop-'));
const { secrets } = await loadDevState(dataDirectory);

const config = parseConfig({
  ...secrets,
  ...buildNetworkEnvironment(network.settings),
  HOST: LOOPBACK_HOST,
  PORT,
  PUBLIC_URL: `http://${LOOPBACK_HOST}:${PORT}`,
  DATA_DIRECTORY: dataDirectory,
  TRUST_PROXY: '0',
  LOG_LEVEL: 'warn',
});
const server = await startServer({ config, transport: fetchLoopbackAddress });

stopOnSignal(async () => {
  await server.stop();
  await network.close();
  await rm(dataDirectory, { recursive: true });
}, server.app.logger);

console.log(`Dogear backend: ${config.publicUrl}`);
console.log(`Real PDS:       ${network.settings.defaultServiceUrl}`);
console.log(`Control server: ${network.controlUrl}`);
