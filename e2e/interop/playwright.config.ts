import { defineConfig } from '@playwright/test';

import { devBackendServer, previewServer, sharedConfig } from '../support/environment';

export default defineConfig(sharedConfig, {
  webServer: [
    {
      ...devBackendServer,
      command: 'npm run serve --prefix backend/interop',
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    previewServer,
  ],
});
