import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { captureScreen, signInForCapture, stallRequests } from './capture';
import { disconnectBackend } from '../support/app';
import { createPost, createUser } from '../support/network';
import { createPortraitPost, exportBackup, pressButton } from '../support/settings';
import { expect, test } from '../support/test';

test('backup', async ({ page }, testInfo) => {
  const user = await createUser();
  const post = await createPortraitPost(user, 'Fold the corner, and find the page tomorrow.');
  await createPost(user, 'It works on paper too.', { reply: { root: post, parent: post } });
  await signInForCapture(page, user);
  await page.goto('/settings/backup');
  await expect(page.getByText('Keep your own copy')).toBeVisible();
  await captureScreen(page, 'backup');

  await stallRequests(page, '/backup/file');
  await pressButton(page, 'Export');
  await expect(page.getByText(/^Downloading/)).toBeVisible();
  await captureScreen(page, 'backup-progress');
  await pressButton(page, 'Cancel');

  await disconnectBackend(page);
  await pressButton(page, 'Export');
  await expect(page.getByText("Your backup didn't finish")).toBeVisible();
  await captureScreen(page, 'backup-offline');

  await page.unrouteAll();
  const files = await exportBackup(page, 'Try again');
  await expect(page.getByText('Offline', { exact: true })).toHaveCount(0);
  await captureScreen(page, 'backup-ready');

  for (const [name, content] of Object.entries(files)) {
    await mkdir(path.dirname(testInfo.outputPath(name)), { recursive: true });
    await writeFile(testInfo.outputPath(name), content);
  }
  // axe cannot read a stylesheet from a file: URL.
  await page.route('**/extracted/**', (route) =>
    route.fulfill({ path: testInfo.outputPath(route.request().url().split('/extracted/')[1]) }),
  );
  await page.goto('/extracted/index.html');
  await captureScreen(page, 'backup-index-page');
});
