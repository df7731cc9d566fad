import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { maya } from '../support/app';
import { createUser } from '../support/network';
import { expect, test } from '../support/test';

test('moderation', async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
  await page.goto('/settings/moderation');
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'moderation');
  await page.getByRole('button', { name: 'Moderation Service' }).click();
  await page.getByRole('radiogroup', { name: 'Rude' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-labels');

  await page.getByRole('button', { name: 'Blocked accounts' }).click();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'moderation-blocked-accounts');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Muted words' }).click();
  await expect(page.getByRole('button', { name: 'Unmute spoilers' })).toBeVisible();
  await captureScreen(page, 'moderation-muted-words');
  await page.getByRole('button', { name: 'Mute a word' }).click();
  await page.getByLabel('Word, phrase or hashtag').fill('season finale');
  await captureScreen(page, 'moderation-mute-word');

  await page.goto('/report?type=account&did=did:plc:example');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'moderation-report');
});

test('moderation, without content', async ({ page }) => {
  await signInForCapture(page, await createUser());
  await failRequests(page, '/content-filters');
  await page.goto('/settings/moderation');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'moderation-error');
  await stallRequests(page, '/content-filters');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen(page, 'moderation-loading');

  await page.getByRole('button', { name: 'Repost-muted accounts' }).click();
  await expect(page.getByText('No muted reposts')).toBeVisible();
  await captureScreen(page, 'moderation-repost-mutes-empty');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Muted words' }).click();
  await expect(page.getByText('No muted words')).toBeVisible();
  await captureScreen(page, 'moderation-muted-words-empty');

  await captureFallbacks(page, 'moderation-muted-words', '/muted-words');
});
