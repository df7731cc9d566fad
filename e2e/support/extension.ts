import { createHash } from 'node:crypto';

import { test as base } from '@playwright/test';
import type { BrowserContext, Page } from '@playwright/test';

import { buildExtension } from '../../extension/buildExtension';

/** Chromium derives the id of an unpacked extension from its path, with the digits a to p. */
function getExtensionId(extensionDirectory: string) {
  const hexDigits = createHash('sha256').update(extensionDirectory).digest('hex').slice(0, 32);
  return [...hexDigits].map((digit) => 'abcdefghijklmnop'[parseInt(digit, 16)]).join('');
}

/** Runs in a Chromium profile that has the extension loaded. */
export const test = base.extend<{ openPopup: (activePage: Page) => Promise<Page> }>({
  context: async ({ playwright, launchOptions, colorScheme }, provide, testInfo) => {
    const extensionDirectory = testInfo.outputPath('extension');
    buildExtension(extensionDirectory);
    const context = await playwright.chromium.launchPersistentContext('', {
      ...launchOptions,
      colorScheme,
      args: [
        ...(launchOptions.args ?? []),
        `--disable-extensions-except=${extensionDirectory}`,
        `--load-extension=${extensionDirectory}`,
      ],
    });
    await provide(context);
    await context.close();
  },
  // Playwright cannot press a toolbar button, so the popup is a tab behind the active one.
  openPopup: async ({ context }, provide, testInfo) => {
    await provide(async (activePage) => {
      const popup = await context.newPage();
      await activePage.bringToFront();
      await popup.goto(
        `chrome-extension://${getExtensionId(testInfo.outputPath('extension'))}/popup.html`,
      );
      return popup;
    });
  },
});

/** Opens `url` and answers the request for it with `html`, so nothing leaves the machine. */
export async function openServedPage(context: BrowserContext, url: string, html: string) {
  const page = await context.newPage();
  await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(url);
  return page;
}
