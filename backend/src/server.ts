import { loadConfig } from './config/load-config.js';
import { fetchPublicAddress } from './network/public-transport.js';
import { stopOnSignal } from './shared/shutdown.js';
import { startServer } from './start-server.js';

const server = await startServer({ config: loadConfig(), transport: fetchPublicAddress });
stopOnSignal(server.stop, server.app.logger);
