import { captureScreen, failRequests, signInForCapture, stallRequests } from './capture';
import { disconnectBackend, maya } from '../support/app';
import {
  getButton,
  getPostWebUrl,
  getTextField,
  openComposer,
  pickFiles,
  shareText,
  swipeDraft,
  VIDEO_PATH,
} from '../support/composer';
import { BACKEND_URL } from '../support/environment';
import { postJson } from '../support/network';
import { expect, test } from '../support/test';

async function listSeedPosts() {
  const credentials = { identifier: maya.handle, password: maya.password };
  const { accessJwt } = await postJson(`${BACKEND_URL}/session`, credentials);
  const headers = { Authorization: `Bearer ${accessJwt}` };
  const response = await fetch(`${BACKEND_URL}/feeds/following/items`, { headers });
  return (await response.json()).items
    .map(({ post }) => post)
    .filter(({ moderation }) => !moderation);
}

async function downloadPhotos(photoCount: number) {
  const images = (await listSeedPosts()).flatMap(({ embed }) => embed.media?.images ?? []);
  return Promise.all(
    images.slice(0, photoCount).map(async ({ fullsizeUrl }) => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(fullsizeUrl)).arrayBuffer()),
    })),
  );
}

test.beforeEach(async ({ page }) => {
  await signInForCapture(page, maya, { cloudSync: false });
});

test('composer', async ({ page }) => {
  await openComposer(page, '');
  await captureScreen(page, 'composer-empty');

  await pickFiles(page, 'Add images', await downloadPhotos(2));
  await getButton(page, 'Add alt text for image 1').click();
  await getTextField(page, 'Description').fill('Ridge after ridge under a pale sun.');
  await captureScreen(page, 'composer-alt-text');
  await getButton(page, 'Done').click();

  await getTextField(page).fill('Three days on the ridge and not one cloud. #hiking Route by ');
  await page.keyboard.type('@jo');
  await expect(getButton(page, /^Jonas Berg/)).toBeVisible();
  await captureScreen(page, 'composer');

  for (const [buttonName, screenName] of [
    ['Anyone can reply', 'composer-who-can-reply'],
    ['Add content warning', 'composer-content-warning'],
    ['Language: English', 'composer-languages'],
  ]) {
    await getButton(page, buttonName).click();
    await page.getByRole('checkbox').nth(1).click();
    await captureScreen(page, screenName);
    await getButton(page, 'Done').click();
  }

  await getTextField(page).fill('The ridge goes on and on. '.repeat(12));
  await captureScreen(page, 'composer-over-limit');

  await page.goto('/');
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'drafts-recovered');
});

test('composer, posting', async ({ page }) => {
  await openComposer(page, 'Booked! https://fieldnotes.example/night-trains');
  await getButton(page, 'Add another post').click();
  await getTextField(page, 'Post 2 of 2').fill('The view from the valley, last time.');
  await pickFiles(page, 'Add video', VIDEO_PATH);
  await captureScreen(page, 'composer-thread');

  await stallRequests(page, '/media/jobs/*');
  await getButton(page, 'Post').click();
  await captureScreen(page, 'composer-uploading');
  await getButton(page, 'Cancel').click();

  await failRequests(page, '/media/jobs/*', 'VIDEO_PROCESSING_FAILED');
  await getButton(page, 'Post').click();
  await expect(page.getByText('Your post is saved as a draft.')).toBeVisible();
  await captureScreen(page, 'composer-error');
});

test('drafts', async ({ page }) => {
  await page.goto('/drafts');
  await expect(page.getByText('No drafts yet.')).toBeVisible();
  await captureScreen(page, 'drafts-empty');

  await page.goto('/');
  await getButton(page, /^Reply/)
    .first()
    .click();
  await getTextField(page).fill('From the north side, past the old mill.');
  await captureScreen(page, 'composer-reply');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'composer-close');
  await page.getByRole('dialog').getByRole('button', { name: 'Save draft' }).click();

  await openComposer(
    page,
    'Unpopular opinion: contour lines are the most beautiful thing we print.',
  );
  await getButton(page, 'Save draft').click();
  await openComposer(page, 'Three days on the ridge and not one cloud.');
  await pickFiles(page, 'Add images', await downloadPhotos(2));
  await getButton(page, 'Save draft').click();
  await getButton(page, 'New post').click();
  await getButton(page, 'Drafts (3)').click();
  await getButton(page, /^Three days/).click();
  await disconnectBackend(page);
  await getButton(page, 'Post').click();
  await swipeDraft(page, /^Unpopular opinion/);
  await captureScreen(page, 'drafts-offline');
});

test('mini composer', async ({ page }) => {
  const [post] = await listSeedPosts();
  await shareText(page, getPostWebUrl(post.author, post.uri));
  await expect(getButton(page, 'Remove quote')).toBeVisible();
  await captureScreen(page, 'share');
  await getButton(page, 'Remove quote').click();

  await stallRequests(page, '/link-card*');
  await shareText(page, 'https://skywatch.example/aurora-tonight');
  await expect(getButton(page, 'Remove link card')).toBeVisible();
  await captureScreen(page, 'share-loading');
});
