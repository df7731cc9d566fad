import path from 'node:path';

import { omitEmptyVariables, parseConfig } from '../src/config/config.js';
import { stopOnSignal } from '../src/shared/shutdown.js';
import { startServer } from '../src/start-server.js';
import accounts from './accounts.json' with { type: 'json' };
import { startConsolePushWebhook } from './console-push-webhook.js';
import { loadDevState } from './dev-state.js';
import { RAISED_RATE_LIMITS } from './loopback-environment.js';
import { startFakeNetwork } from './network/fake-network.js';
import { buildNetworkEnvironment } from './network-environment.js';
import { getPublicHost, LOOPBACK_HOST } from './public-host.js';
import { seedNetwork } from './seed/seed-network.js';

function describeLogin(account: (typeof accounts)[number]): string {
  const login = `  ${account.handle.padEnd(12)} ${account.password}`;
  if (account.authFactorToken) return `${login}  2FA code ${account.authFactorToken}`;
  return account.hasChatAccess === false ? `${login}  no chat access` : login;
}

const environment = omitEmptyVariables(process.env);
const { HOST, PORT = '4000', DATA_DIRECTORY = '.data/dev' } = environment;
const publicHost = getPublicHost(HOST);
const { createdAt, secrets } = await loadDevState(DATA_DIRECTORY);

const network = await startFakeNetwork({
  port: Number(PORT) + 1,
  publicHost: publicHost === LOOPBACK_HOST ? undefined : publicHost,
});
await seedNetwork(network.seedTarget, {
  seededAt: createdAt,
  cacheDirectory: path.join(import.meta.dirname, '../.data/seed-cache'),
});

const config = parseConfig({
  ...secrets,
  // A session stores the fake network's URL, so a new LAN address must lead to a new sign-in.
  ENCRYPTION_SECRET: `${secrets.ENCRYPTION_SECRET}${network.url}`,
  PUBLIC_URL: `http://${publicHost}:${PORT}`,
  TRUST_PROXY: '0',
  LOG_LEVEL: 'warn',
  ...RAISED_RATE_LIMITS,
  ...(await startConsolePushWebhook()),
  ...environment,
  ...buildNetworkEnvironment(network.settings),
  PORT,
  DATA_DIRECTORY,
});
const server = await startServer({ config, transport: network.fetch });

stopOnSignal(async () => {
  await server.stop();
  await network.close();
}, server.app.logger);

console.log(`Dogear backend: ${config.publicUrl}\nFake network:   ${network.url}\n`);
console.log(`Test logins:\n${accounts.map(describeLogin).join('\n')}\n`);
