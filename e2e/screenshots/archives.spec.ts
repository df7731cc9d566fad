import { captureScreen, failRequests, signInForCapture } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { NETWORK_URL } from '../support/environment';
import { createUser } from '../support/network';
import type { TestUser } from '../support/network';
import { pressButton, shareArchiveLink } from '../support/settings';
import { expect, test } from '../support/test';

async function findSeedPostUri({ accessJwt }: TestUser, query: string) {
  const response = await fetch(`${NETWORK_URL}/xrpc/app.bsky.feed.searchPosts?q=${query}`, {
    headers: { Authorization: `Bearer ${accessJwt}` },
  });
  return (await response.json()).posts[0].uri;
}

test('archives', async ({ page }) => {
  const user = await createUser();
  const uri = await findSeedPostUri(user, 'metro map lies');
  await signInForCapture(page, user);
  await page.goto(`/archive-thread?uri=${encodeURIComponent(uri)}`);
  await expect(page.getByRole('radio', { name: 'Web page' })).toBeChecked();
  await captureScreen(page, 'archive-sheet');

  await failRequests(page, '/archives', 'ARCHIVE_NOT_ALLOWED');
  await pressButton(page, 'Create archive');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'archive-sheet-error');

  await page.unrouteAll();
  await pressButton(page, 'Create archive');
  await expect(page.getByRole('heading', { name: 'Your archive is ready' })).toBeVisible();
  await captureScreen(page, 'archive-sheet-ready');

  await page.goto(await shareArchiveLink(page));
  await captureScreen(page, 'archive-page');

  await page.goto('/settings/archives');
  await expect(page.getByText('The metro map lies')).toBeVisible();
  await captureScreen(page, 'archives');
  await page.getByText('The metro map lies').click();
  await captureScreen(page, 'archives-menu');
});

test('archives without content', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await page.goto('/settings/archives');
  await expect(page.getByText('No archives yet')).toBeVisible();
  await captureScreen(page, 'archives-empty');

  await captureFallbacks(page, 'archives', '/archives', 'INTERNAL_ERROR');
});
