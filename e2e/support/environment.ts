import os from 'node:os';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** The suite uses this port and the nine above it. */
export const BACKEND_PORT = Number(process.env.E2E_PORT ?? 4100);
export const BACKEND_URL = `http://127.0.0.1:${BACKEND_PORT}`;
export const NETWORK_URL = `http://127.0.0.1:${BACKEND_PORT + 1}`;
const PREVIEW_PORT = BACKEND_PORT + 9;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1180, height: 820 };
export const PHONE = { viewport: PHONE_SIZE, screen: PHONE_SIZE };
export const TABLET = { viewport: TABLET_SIZE, screen: TABLET_SIZE };

export const previewServer = {
  command: `sirv dev/dist --single --no-ignores --quiet --maxage 3600 --host 127.0.0.1 --port ${PREVIEW_PORT}`,
  cwd: ROOT_DIRECTORY,
  url: PREVIEW_URL,
};

export const devBackendServer = {
  command: 'npm run dev --prefix backend',
  cwd: ROOT_DIRECTORY,
  url: `${BACKEND_URL}/health`,
  timeout: 120_000,
  env: {
    HOST: '127.0.0.1',
    PORT: String(BACKEND_PORT),
    DATA_DIRECTORY: path.join(os.tmpdir(), `dogear-e2e-${BACKEND_PORT}-${Date.now()}`),
    LOG_LEVEL: 'silent',
  },
};

export const sharedConfig: PlaywrightTestConfig = {
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.max(2, os.availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  use: {
    viewport: PHONE_SIZE,
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'apiUrl', value: BACKEND_URL }] }],
    },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
};
