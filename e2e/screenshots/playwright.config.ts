import { defineConfig } from '@playwright/test';

import { devBackendServer, previewServer, sharedConfig, TABLET } from '../support/environment';

export default defineConfig(sharedConfig, {
  webServer: [devBackendServer, previewServer],
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    {
      name: 'large-text',
      use: { viewport: { width: 320, height: 640 } },
      metadata: { settings: { textScale: 1.5 } },
    },
    { name: 'tablet', use: { viewport: TABLET.viewport } },
  ],
});
