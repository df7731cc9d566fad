import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { PHONE } from './environment';

/** The browser's own report of a refused or failed request, which tests cause on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource|^WebSocket connection to/;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text()))
      errors.push(message.text());
  });
}

interface Fixtures {
  /** Fails the test if the app logs an error or throws. */
  consoleErrors: string[];
  /** Opens another device: a page with storage of its own. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options = PHONE) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, consoleErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
