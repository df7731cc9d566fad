// Runs the backend's API tests against the real network. Arguments go to vitest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startRealNetwork } from './real-network.js';

const { settings, controlUrl, close } = await startRealNetwork();

try {
  const vitest = spawn('vitest', ['run', ...process.argv.slice(2)], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      NODE_ENV: 'test',
      INTEROP_NETWORK: JSON.stringify({ settings, controlUrl }),
    },
    stdio: 'inherit',
  });
  await once(vitest, 'exit');
  process.exitCode = vitest.exitCode ?? 1;
} finally {
  await close();
}
