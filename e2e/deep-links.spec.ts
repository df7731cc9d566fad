import type { Page } from '@playwright/test';

import { signIn, submitSignInForm } from './support/app';
import { controlNetwork, createPost, createUser } from './support/network';
import { expect, test } from './support/test';

const POST_TEXT = 'The ferry leaves at nine.';

async function createLinkedPost() {
  const author = await createUser('Ash Lindqvist');
  const recordKey = (await createPost(author, POST_TEXT)).uri.split('/').at(-1);
  return { recordKey, postPath: `/profile/${author.handle}/post/${recordKey}` };
}

async function expectBackToLeadTo(page: Page, heading: string) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
}

test('a post link continues after sign-in, above Home', async ({ page }) => {
  const { postPath } = await createLinkedPost();
  await page.goto(`${postPath}/?ref_src=embed`);

  await submitSignInForm(page, await createUser());

  await expect(page.getByText(POST_TEXT)).toBeVisible();
  await expectBackToLeadTo(page, 'Home');
});

test.describe('at launch', () => {
  test.beforeEach(async ({ page }) => signIn(page, await createUser()));

  test('a short link opens its target, above Home', async ({ page }) => {
    const { recordKey: code, postPath } = await createLinkedPost();
    await controlNetwork('addShortLink', { code, url: `https://bsky.app${postPath}` });

    await page.goto(`/starter-pack-short/${code}`);

    await expect(page.getByText(POST_TEXT)).toBeVisible();
    await expectBackToLeadTo(page, 'Home');
  });

  test('a conversation link opens above Chats', async ({ page }) => {
    await page.goto('/messages/3kwenjcjdzt2b');

    await expectBackToLeadTo(page, 'Chats');
  });

  test('a compose link fills in the Composer', async ({ page }) => {
    const text = '50% off tea & cake #sale';

    await page.goto(`/intent/compose?text=${encodeURIComponent(text)}`);

    await expect(page.getByRole('textbox')).toHaveValue(text);
  });

  test('an unknown link shows the not-found screen', async ({ page }) => {
    await page.goto('/no/such/page');

    await expect(page.getByText("There's nothing here")).toBeVisible();
    await expectBackToLeadTo(page, 'Home');
  });
});
