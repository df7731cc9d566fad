import { defineConfig } from '@playwright/test';

import { devBackendServer, previewServer, sharedConfig } from './e2e/support/environment';

export default defineConfig(sharedConfig, {
  testDir: 'e2e',
  testIgnore: ['interop/**', 'screenshots/**', 'benchmark/**'],
  webServer: [devBackendServer, previewServer],
});
