import { omitEmptyVariables, parseConfig } from '../src/config/config.js';
import { fetchPublicAddress } from '../src/network/public-transport.js';
import { stopOnSignal } from '../src/shared/shutdown.js';
import { startServer } from '../src/start-server.js';
import { loadDevState } from './dev-state.js';
import { getPublicHost, LOOPBACK_HOST } from './public-host.js';

const environment = omitEmptyVariables(process.env);
// Loopback by default, because this server receives real passwords over plain HTTP.
const { HOST = LOOPBACK_HOST, PORT = '4000', DATA_DIRECTORY = '.data/bluesky' } = environment;
const { secrets } = await loadDevState(DATA_DIRECTORY);

const config = parseConfig({
  ...secrets,
  PUBLIC_URL: `http://${getPublicHost(HOST)}:${PORT}`,
  TRUST_PROXY: '0',
  LOG_LEVEL: 'warn',
  ...environment,
  HOST,
  PORT,
  DATA_DIRECTORY,
});
const server = await startServer({ config, transport: fetchPublicAddress });
stopOnSignal(server.stop, server.app.logger);

console.log(`Dogear backend: ${config.publicUrl}`);
console.log('Using the real Bluesky network. Sign in with an app password.\n');
