// The entry point of the process that `startBackendProcess` forks.
import { parseConfig } from '../../src/config/config.js';
import { startServer } from '../../src/start-server.js';
import { createRelayTransport } from './relay.js';

const [, , relayUrl = ''] = process.argv;

await startServer({ config: parseConfig(process.env), transport: createRelayTransport(relayUrl) });

process.on('message', () => process.send?.(process.resourceUsage()));
process.on('disconnect', () => process.exit());
process.send?.('listening');
