import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import { NETWORK_URL, ROOT_DIRECTORY } from './environment';
import type { TestUser } from './network';
import { expect } from './test';

export const IMAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');
export const VIDEO_PATH = path.join(ROOT_DIRECTORY, 'backend/dev/seed/clip/night-train.mp4');

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name = 'Post text') {
  return page.getByRole('textbox', { name });
}

export async function openComposer(page: Page, text: string) {
  await getButton(page, 'New post').click();
  await getTextField(page).fill(text);
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
  await expect(page.getByText('Attaching…')).toBeHidden();
}

export async function swipeDraft(page: Page, name: RegExp) {
  const row = getButton(page, name);
  await row.hover();
  const { y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Launches the app as the system's share sheet does. */
export async function shareText(page: Page, text: string) {
  await page.goto(`/share?${new URLSearchParams({ text })}`);
}

export function getPostWebUrl(author: TestUser, postUri: string) {
  return `https://bsky.app/profile/${author.handle}/post/${postUri.split('/').at(-1)}`;
}

export async function listPostRecords({ did }: TestUser) {
  const query = new URLSearchParams({ repo: did, collection: 'app.bsky.feed.post' });
  const response = await fetch(`${NETWORK_URL}/xrpc/com.atproto.repo.listRecords?${query}`);
  return (await response.json()).records.map(({ value }) => value);
}
