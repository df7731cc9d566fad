import type { Locator, Page } from '@playwright/test';

import { disconnectBackend, signIn } from './support/app';
import { controlNetwork, createPost, createReaderAndAuthor, createUser } from './support/network';
import { createUserWithSavedPosts, savePost } from './support/savedPosts';
import { expect, test } from './support/test';

const DRAG_DURATION_SECONDS = 0.5;

function getButton(scope: Page | Locator, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

async function openSeedPosts(page: Page, ...phrases: string[]) {
  await signIn(page, await createUserWithSavedPosts(...phrases));
  await page.goto('/saved');
}

/** The events carry their own timestamps, because the viewer takes the direction from the velocity. */
async function dragPointer(page: Page, [startX, startY]: number[], [endX, endY]: number[]) {
  const session = await page.context().newCDPSession(page);
  const startTimeSeconds = Date.now() / 1000;
  const stepCount = 75;

  function dispatchEvent(type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', fraction: number) {
    return session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
      timestamp: startTimeSeconds + DRAG_DURATION_SECONDS * fraction,
    });
  }

  await dispatchEvent('mousePressed', 0);
  for (let step = 1; step <= stepCount; step += 1)
    await dispatchEvent('mouseMoved', step / stepCount);
  await dispatchEvent('mouseReleased', 1);
}

test('a like after rapid taps still shows on the cached Following', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPost(author, 'First frost on the allotment.');
  await signIn(page, reader);

  await getButton(page, 'Like').click({ clickCount: 3 });
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('"isOn":true'),
    `${reader.did}/cache/postToggles`,
  );
  await disconnectBackend(page);
  await page.reload();

  await expect(getButton(page, 'Unlike')).toContainText('1');
});

test('a deleted post leaves Following and stays gone', async ({ page }) => {
  const user = await createUser();
  await createPost(user, 'Worth keeping.');
  await createPost(user, 'Posted in haste.');
  await signIn(page, user);

  await getButton(page.getByRole('article', { name: /in haste/ }), 'Post options').click();
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Post deleted')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Worth keeping/]);
});

test('Saved posts lists a saved post and a deleted one until they are removed', async ({
  page,
}) => {
  const { reader, author } = await createReaderAndAuthor();
  const deletedPost = await createPost(author, 'Gone by morning.');
  await savePost(reader, deletedPost);
  await controlNetwork('deleteRecord', deletedPost);
  await createPost(author, 'How to fold a map.');
  await signIn(page, reader);

  await getButton(page, 'Save').click();
  await getButton(page, 'View').click();
  await expect(page.getByText('This post was deleted')).toBeVisible();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove from saved').click();

  await expect(page.getByText('Save posts to find them here.')).toBeVisible();
  await getButton(page, 'Go to Home').click();
  await expect(getButton(page, 'Save')).toBeVisible();
});

test('a right-to-left name leaves the handle and the age in order', async ({ page }) => {
  const user = await createUser('حديقة');
  const record = await createPost(user, 'Seedlings are up.');
  await createPost(user, 'Told you.', { embed: { $type: 'app.bsky.embed.record', record } });
  await signIn(page, user);
  const quote = page.getByRole('link', { name: /^Quoting/ });

  const [name, handle, age] = await Promise.all(
    ['حديقة', user.handle, '·'].map((text) => quote.getByText(text).boundingBox()),
  );

  expect(name.x).toBeLessThan(handle.x);
  expect(handle.x).toBeLessThan(age.x);
});

test('a link whose text names another host asks first', async ({ page }) => {
  await openSeedPosts(page, 'Our winter reading list');

  await page.getByRole('link', { name: 'library.example/winter' }).click();

  await expect(page.getByRole('dialog')).toContainText('it opens newsletter.example');
});

test('the viewer pages by button and by swipe', async ({ page }) => {
  await openSeedPosts(page, 'One year at the hut');
  await getButton(page, 'View image 2 of 8').click();

  await getButton(page, 'Next image').click();
  await expect(page.getByText('May: fresh green hills.')).toBeVisible();
  await dragPointer(page, [360, 420], [30, 420]);

  await expect(page.getByText('4 of 8')).toBeVisible();
});

test('a downward drag closes the viewer and no other screen', async ({ page }) => {
  await openSeedPosts(page, 'Left the hut at four');
  await getButton(page, 'View image 1 of 1').click();
  await expect(
    page
      .getByRole('dialog')
      .getByAltText(/A pale sun/)
      .last(),
  ).toBeInViewport();

  await dragPointer(page, [200, 350], [200, 650]);

  await expect(page.getByRole('dialog', { name: 'Media viewer' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Saved posts' })).toBeVisible();
});

test('a video plays muted while visible, and has no player once scrolled away', async ({
  page,
}) => {
  await openSeedPosts(page, 'Stood in a field', 'ran outside in my socks', 'One year at the hut');
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await expect(video).toHaveJSProperty('muted', true);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 500);

  await expect(video).toHaveCount(0);
});

test('under reduced motion a GIF waits for its play button, then loops', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSeedPosts(page, 'leaving the meeting the moment');

  await getButton(page, 'Play GIF').click();

  await expect(page.locator('video[loop]:not([controls])')).toHaveJSProperty('paused', false);
});
