import type { Page } from '@playwright/test';

import { signIn } from './support/app';
import { createReaderAndAuthor, createUser } from './support/network';
import { createPortraitPost, pressButton } from './support/settings';
import { expect, test } from './support/test';

async function getImageAspectRatio(page: Page) {
  const { width, height } = await page
    .getByRole('button', { name: 'View image 1 of 1' })
    .boundingBox();
  return width / height;
}

test(
  'turning off full-size previews crops a portrait image square',
  { tag: '@acceptance' },
  async ({ page }) => {
    const { reader, author } = await createReaderAndAuthor();
    await createPortraitPost(author, 'Standing tall');
    await signIn(page, reader);
    await expect.poll(() => getImageAspectRatio(page)).toBeCloseTo(3 / 4);

    await pressButton(page, 'Profile');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Appearance');
    await page.getByRole('switch', { name: 'Full-size image previews' }).uncheck();
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await pressButton(page, 'Home');

    await expect.poll(() => getImageAspectRatio(page)).toBeCloseTo(1);
  },
);

test('the theme and text size survive a restart', async ({ page }) => {
  await signIn(page, await createUser());
  await page.goto('/settings/appearance');

  await page.getByRole('radio', { name: 'Dark' }).check();
  await page.getByRole('slider').dragTo(page.getByRole('button', { name: 'Larger text' }));
  await expect(page.getByText('150%')).toBeVisible();
  await page.reload();

  const previewText = page.getByText('Every change shows here first.');
  await expect(previewText).toHaveCSS('font-size', '24px');
  await expect(previewText).toHaveCSS('color', 'rgb(237, 244, 246)');
});

test('the timeline and translation choices are stored', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await page.goto('/settings');

  await pressButton(page, 'Timeline');
  await page.getByRole('switch', { name: 'Cloud position sync' }).uncheck();
  await pressButton(page, 'Back');
  await pressButton(page, 'Translation');
  await page.getByRole('searchbox').fill('deutsch');
  await page.getByRole('radio', { name: 'German' }).check();

  const json = await page.evaluate((did) => localStorage.getItem(`${did}/settings`), user.did);
  expect(JSON.parse(json).state).toMatchObject({
    cloudSync: false,
    unifiedReplies: true,
    translateTo: 'de',
  });
});

test('a purchase unlocks a custom accent colour', async ({ page }) => {
  await signIn(page, await createUser());
  await page.goto('/settings/accent');

  await pressButton(page, 'Buy Supporter');
  await pressButton(page, 'Grant Supporter');
  await pressButton(page, 'Pick your colour');
  await page.getByRole('slider', { name: 'Hue' }).click({ position: { x: 40, y: 20 } });
  await expect(page.getByLabel('Colour code')).not.toHaveValue('#52BAD7');
  await page.getByLabel('Colour code').fill('6b2fa0');
  await pressButton(page, 'Apply');

  await expect(page.getByRole('button', { name: 'Apply' })).toHaveCSS(
    'background-color',
    'rgb(107, 47, 160)',
  );
});

test('deleting the data on the server signs every device out', async ({ page, openDevice }) => {
  const user = await createUser();
  const otherDevice = await openDevice();
  await Promise.all([signIn(page, user), signIn(otherDevice, user)]);
  await page.goto('/settings/delete-data');

  await pressButton(page, 'Delete my data from the Dogear server');
  await pressButton(page, 'Delete and sign out');

  await expect(page.getByLabel('Handle or email')).toBeEmpty();
  await otherDevice.reload();
  await expect(otherDevice.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
});
