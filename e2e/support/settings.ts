import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { NETWORK_URL, ROOT_DIRECTORY } from './environment';
import { createPost } from './network';
import type { TestUser } from './network';

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Posts one image that is declared 3 wide by 4 tall. */
export async function createPortraitPost(author: TestUser, text: string) {
  const response = await fetch(`${NETWORK_URL}/xrpc/com.atproto.repo.uploadBlob`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${author.accessJwt}`, 'Content-Type': 'image/png' },
    body: await readFile(path.join(ROOT_DIRECTORY, 'assets/icon.png')),
  });
  const { blob } = await response.json();
  const image = { image: blob, alt: 'A folded corner', aspectRatio: { width: 3, height: 4 } };
  return createPost(author, text, { embed: { $type: 'app.bsky.embed.images', images: [image] } });
}

/** The preview's share sheet is a download. Returns the contents of the ZIP file by path. */
export async function exportBackup(page: Page, buttonName = 'Export') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  const entries = Object.entries(unzipSync(await readFile(await download.path())));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes)]));
}

/** The preview's share sheet shows a link in a toast. */
export async function shareArchiveLink(page: Page) {
  await pressButton(page, 'Share link');
  return (await page.getByText(/^Shared http/).innerText()).replace('Shared ', '');
}
