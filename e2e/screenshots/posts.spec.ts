import type { Page } from '@playwright/test';

import { captureScreen, signInForCapture } from './capture';
import { captureFallbacks } from './captureFallbacks';
import { maya } from '../support/app';
import { NETWORK_URL } from '../support/environment';
import {
  createPost,
  createReaderAndAuthor,
  createUser,
  postJson,
  putRecords,
} from '../support/network';
import { createUserWithSavedPosts, findSeedPost } from '../support/savedPosts';
import { expect, test } from '../support/test';

const TALL_VIEWPORT_HEIGHT_PX = 2000;

const SEED_PHRASES_BY_CAPTURE = {
  'post-images': [
    'Left the hut at four',
    'Fresh off the press. Five inks',
    'One year at the hut',
    'ran outside in my socks',
  ],
  'post-media': [
    'Stood in a field for two hours',
    'leaving the meeting the moment',
    'Spoilers for chapter twelve',
    'What the boots did to my heels',
    'Lisbon to Madrid while you sleep',
    'in meetings for nine years',
  ],
  'post-quotes': [
    'Also true of documentation',
    'Took this personally and redrew ours',
    'For eleven glorious minutes',
    'Every wall in my flat',
    'bring it up on Thursday',
    'no campaigning in the car park',
  ],
  'post-cards-and-text': [
    'The summit of Everest is limestone',
    'whether this will be on the exam',
    'الصحراء لا تستعجل',
    'people who post the failed proofs',
    'Clear skies all week, so here',
    'Resolved to walk more this year',
    'The footbridge below Raven Pass',
  ],
};

const MODERATION_PREFERENCES = [
  { $type: 'app.bsky.actor.defs#adultContentPref', enabled: true },
  {
    $type: 'app.bsky.actor.defs#mutedWordsPref',
    items: [{ value: 'spoilers', targets: ['content'], actorTarget: 'all' }],
  },
];

async function captureMenu(page: Page, buttonName: string, captureName: string) {
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  await captureScreen(page, captureName);
  await page.keyboard.press('Escape');
}

for (const [name, phrases] of Object.entries(SEED_PHRASES_BY_CAPTURE)) {
  test(name, async ({ page, viewport }) => {
    const user = await createUserWithSavedPosts(...phrases);
    await postJson(
      `${NETWORK_URL}/xrpc/app.bsky.actor.putPreferences`,
      { preferences: MODERATION_PREFERENCES },
      user.accessJwt,
    );
    const { authorDid } = await findSeedPost('No map drawn after 1890');
    await putRecords(user, 'app.bsky.graph.block', [{ subject: authorDid }]);
    await page.setViewportSize({ ...viewport, height: TALL_VIEWPORT_HEIGHT_PX });
    await signInForCapture(page, user);
    await page.goto('/saved');
    await expect(page.getByRole('article').first()).toBeVisible();
    await captureScreen(page, name);
  });
}

test('post actions and translation', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const parent = await createPost(author, 'Egun on, mendizaleak.', { langs: ['eu'] });
  await createPost(author, 'Até tentares ir a pé entre duas estações.', {
    langs: ['pt'],
    reply: { parent, root: parent },
  });
  await signInForCapture(page, reader);
  await captureMenu(page, 'Post options', 'post-menu');
  await captureMenu(page, 'Share', 'post-share-menu');

  const reply = page.getByRole('article', { name: /Até tentares/ });
  await page.getByRole('button', { name: 'Translate' }).first().click();
  await reply.getByRole('button', { name: 'Translate' }).click();
  await reply.getByRole('button', { name: 'Like' }).click();
  await reply.getByRole('button', { name: 'Repost' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Repost' }).click();
  await reply.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Translated from Portuguese')).toBeVisible();
  await captureScreen(page, 'post-translated');
});

test('viewer', async ({ page }) => {
  const user = await createUserWithSavedPosts('One year at the hut', 'Stood in a field for two');
  await signInForCapture(page, user);
  await page.goto('/saved');
  await page.getByRole('button', { name: 'View image 3 of 8' }).click();
  await expect(page.getByText('3 of 8')).toBeVisible();
  await captureScreen(page, 'viewer-image');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.locator('video[controls]')).toHaveJSProperty('paused', false);
  await captureScreen(page, 'viewer-video');

  await page.route('**/*.m3u8', (route) => route.abort());
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.getByText("Couldn't play this video")).toBeVisible();
  await captureScreen(page, 'viewer-video-error');
});

test('saved posts and post activity', async ({ page }) => {
  const { uri } = await findSeedPost('That is the whole craft');
  await signInForCapture(page, maya, { cloudSync: false });
  await page.goto('/saved');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'saved');

  await page.goto(`/post-activity?${new URLSearchParams({ uri })}`);
  await expect(page.getByRole('button', { name: /\.test/ }).first()).toBeVisible();
  await captureScreen(page, 'post-likes');
  await page.getByRole('tab', { name: 'Quotes' }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'post-quoted-by');
});

test('saved posts and post activity, without content', async ({ page }) => {
  const user = await createUser();
  const { uri } = await createPost(user, 'Is this thing on?');
  await signInForCapture(page, user);
  await page.goto(`/post-activity?${new URLSearchParams({ uri })}`);
  await expect(page.getByText('No likes yet')).toBeVisible();
  await captureScreen(page, 'post-likes-empty');
  await captureFallbacks(page, 'post-likes', '/posts/*/likes');
  await page.unrouteAll();

  await page.goto('/saved');
  await expect(page.getByText('Save posts to find them here.')).toBeVisible();
  await captureScreen(page, 'saved-empty');

  await captureFallbacks(page, 'saved', '/bookmarks');
});
