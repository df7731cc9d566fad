import type { Page } from '@playwright/test';

import { addAccount, getProfileTab, openAccountsSheet, switchAccount } from './support/accounts';
import { disconnectBackend, signIn } from './support/app';
import { createDirectChat } from './support/chat';
import { controlNetwork, createPost, createUser } from './support/network';
import { expect, test } from './support/test';
import { createNumberedPosts, expectTopPost, scrollToPost } from './support/timeline';

async function createUserWithPost(displayName: string) {
  const user = await createUser(displayName);
  await createPost(user, `Written by ${displayName}`);
  return user;
}

async function createUserWithActivity(ordinal: string) {
  const { robin } = await createDirectChat([`Chats of the ${ordinal} account`]);
  const post = await createPost(robin, `Home of the ${ordinal} account`);
  const reply = { root: post, parent: post };
  await createPost(await createUser(), `Notifications of the ${ordinal} account`, { reply });
  return robin;
}

async function confirmSignOut(page: Page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog', { name: 'Sign out of' })
    .getByRole('button', { name: 'Sign out' })
    .click();
}

test(
  'a first sign-in shows Following and lists one account',
  { tag: '@acceptance' },
  async ({ page }) => {
    const user = await createUserWithPost('Robin');
    await signIn(page, user);
    await expect(page.getByRole('article')).toHaveText([/Written by Robin/]);

    await openAccountsSheet(page);

    await expect(page.getByRole('radio')).toHaveText([new RegExp(user.handle)]);
  },
);

test(
  'the feed, notifications and chats belong to the account after a switch',
  { tag: '@acceptance' },
  async ({ page }) => {
    const firstUser = await createUserWithActivity('first');
    await signIn(page, firstUser);
    await addAccount(page, await createUserWithActivity('second'));

    await switchAccount(page, firstUser);

    for (const tabName of ['Home', 'Notifications', 'Chats']) {
      await page.getByRole('navigation').getByRole('button', { name: tabName }).click();
      await expect(page.getByText(`${tabName} of the first account`)).toBeVisible();
      await expect(page.getByText('of the second account')).toHaveCount(0);
    }
  },
);

test("a response that arrives after a switch stays out of the other account's feed", async ({
  page,
}) => {
  const [first, second] = await Promise.all(['Robin', 'Ash'].map(createUserWithPost));
  const heldRoutes = [];
  await page.route('**/feeds/following/items*', (route) => heldRoutes.push(route), { times: 1 });
  await signIn(page, first);
  await expect.poll(() => heldRoutes).toHaveLength(1);

  await addAccount(page, second);
  await heldRoutes[0].fulfill({ response: await heldRoutes[0].fetch() });

  await expect(page.getByRole('article')).toHaveText([/Written by Ash/]);
});

test("a switch shows the account's feed and profile without the backend", async ({ page }) => {
  const [first, second] = await Promise.all(['Robin', 'Ash'].map(createUserWithPost));
  await signIn(page, first);
  await getProfileTab(page).click();
  await expect(page.getByTestId('profile-list').getByRole('article')).toBeVisible();
  await addAccount(page, second);
  await disconnectBackend(page);
  await page.reload();

  await switchAccount(page, first);

  await expect(page.getByRole('article')).toHaveText([/Written by Robin/]);
  await getProfileTab(page).click();
  await expect(page.getByTestId('profile-list').getByRole('article')).toHaveText([/by Robin/]);
});

test('signing out in the middle of a scroll revokes the session and leaves no data', async ({
  page,
}) => {
  const user = await createUser();
  await createNumberedPosts(user, 1, 30);
  await signIn(page, user);
  await expectTopPost(page, { number: 30 });
  await scrollToPost(page, 25);
  const revocation = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await openAccountsSheet(page);
  await confirmSignOut(page);

  expect((await revocation).status()).toBe(204);
  await expect(page.getByLabel('Handle or email')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${user.did}|Jwt`));
});

test('an account whose session has ended can sign out', async ({ page }) => {
  const [first, second] = await Promise.all(['Robin', 'Ash'].map(createUserWithPost));
  await signIn(page, first);
  await addAccount(page, second);
  await controlNetwork('expire', { did: second.did, kind: 'refreshToken' });
  await controlNetwork('expire', { did: second.did, kind: 'accessToken' });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();

  await confirmSignOut(page);

  await expect(page.getByRole('article')).toHaveText([/Written by Robin/]);
});
