import type { Page } from '@playwright/test';

import { addAccount } from './support/accounts';
import { signIn } from './support/app';
import { openComposer } from './support/composer';
import { BACKEND_URL } from './support/environment';
import { createPost, createUser, followUser, putRecords } from './support/network';
import { expect, test } from './support/test';
import { buildPost } from '../src/testing/fixtures';
import { buildNotification } from '../src/testing/notificationFixtures';

async function likePost(displayName: string, subject: object) {
  await putRecords(await createUser(displayName), 'app.bsky.feed.like', [{ subject }]);
}

async function createUserWithReply(replyText = 'Which side did you climb?') {
  const [user, replier] = await Promise.all([createUser(), createUser('Priya Raman')]);
  const post = await createPost(user, 'Three days on the ridge');
  const reply = await createPost(replier, replyText, { reply: { root: post, parent: post } });
  const deepLink = `dogear://thread?uri=${encodeURIComponent(reply.uri)}`;
  return { user, post, alert: { accountDid: user.did, deepLink } };
}

function getTab(page: Page) {
  return page.getByRole('navigation').getByRole('button', { name: /^Notifications/ });
}

function getRow(page: Page, name: string) {
  return page.getByRole('article', { name });
}

test('groups the likes of one post', async ({ page }) => {
  const { user, post } = await createUserWithReply();
  for (const name of ['Ash', 'Bo', 'Cleo']) await likePost(name, post);
  await signIn(page, user);

  await getTab(page).click();

  await expect(getRow(page, 'liked')).toHaveAccessibleName(/Cleo and 2 others liked your post/);
});

test('"Mentions only" hides likes and keeps replies', async ({ page }) => {
  const { user, post } = await createUserWithReply();
  await likePost('Ash', post);
  await signIn(page, user);
  await getTab(page).click();
  await expect(getRow(page, 'Ash liked your post')).toBeVisible();

  await page.getByRole('tab', { name: 'Mentions only' }).click();

  await expect(page.getByRole('article')).toHaveAccessibleName(/Which side did you climb\?/);
});

test('the badge counts a new like live, and clears for good on view', async ({ page }) => {
  const { user, post } = await createUserWithReply();
  await signIn(page, user);
  await expect(getTab(page)).toHaveAccessibleName('Notifications, 1 unread');

  await likePost('Ash', post);
  await expect(getTab(page)).toHaveAccessibleName('Notifications, 2 unread', { timeout: 30_000 });

  await getTab(page).click();
  await expect(getRow(page, 'Unread, Ash liked your post')).toBeVisible();
  await expect(getTab(page)).toHaveAccessibleName('Notifications');
  await page.reload();
  await expect(getRow(page, 'Ash liked')).toHaveAccessibleName(/^Ash liked your post/);
});

test('a like that arrives while the list is open joins the unread rows', async ({ page }) => {
  const { user, post } = await createUserWithReply();
  await signIn(page, user);
  await getTab(page).click();
  await expect(getRow(page, 'Unread, replied')).toBeVisible();

  await likePost('Ash', post);

  await expect(getRow(page, 'Unread')).toHaveCount(2, { timeout: 40_000 });
});

test('the likes of a popular post load in bounded steps', async ({ page }) => {
  await page.route(`${BACKEND_URL}/notifications?*`, (route) => {
    const pageIndex = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const items = [buildNotification(pageIndex)];
    return route.fulfill({ json: { items, posts: [buildPost()], cursor: String(pageIndex + 1) } });
  });
  await signIn(page, await createUser());
  await getTab(page).click();

  await page.getByRole('button', { name: 'Show older' }).click();

  await expect(getRow(page, 'and 20 others liked your post')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show older' })).toBeEnabled();
});

test('follows a new follower back', async ({ page }) => {
  const user = await createUser();
  await followUser(await createUser('Joy'), user);
  await signIn(page, user);
  await getTab(page).click();

  await page.getByRole('button', { name: 'Follow back Joy' }).click();

  await expect(page.getByRole('button', { name: 'Following Joy' })).toBeVisible();
});

test('a denied permission reverts the toggle and links to system settings', async ({ page }) => {
  await page.addInitScript('globalThis.fakePush = { isPermissionDenied: true }');
  await signIn(page, await createUser());
  await getTab(page).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();

  await page.getByRole('switch', { name: 'Likes' }).click();

  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
});

test('a tapped alert opens its thread from beneath a sheet', async ({ page }) => {
  const { user, alert } = await createUserWithReply();
  await signIn(page, user);
  await page.goto('/accounts');
  await expect(page.getByRole('button', { name: 'Add account' })).toBeVisible();

  await page.evaluate(`fakePush.tapAlert(${JSON.stringify(alert)})`);

  await expect(getRow(page, 'Which side did you climb?')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('an alert tapped in the Composer keeps its text as a draft', async ({ page }) => {
  const { user, alert } = await createUserWithReply();
  await signIn(page, user);
  await openComposer(page, 'Half a thought');

  await page.evaluate(`fakePush.tapAlert(${JSON.stringify(alert)})`);

  await expect(getRow(page, 'Which side did you climb?')).toBeVisible();
  await page.goto('/drafts');
  await expect(page.getByText('Half a thought')).toBeVisible();
});

const TAP_METHODS = {
  'while the app runs': (page: Page, json: string) => page.evaluate(`fakePush.tapAlert(${json})`),
  'at a cold start': async (page: Page, json: string) => {
    await page.addInitScript(`globalThis.fakePush = { launchAlert: ${json} }`);
    await page.reload();
  },
};

for (const [situation, tapAlert] of Object.entries(TAP_METHODS)) {
  test(`an alert for another account, tapped ${situation}, opens as that account`, async ({
    page,
  }) => {
    const { user, alert } = await createUserWithReply('For the first account');
    await signIn(page, user);
    await addAccount(page, await createUser());

    await tapAlert(page, JSON.stringify(alert));

    await expect(getRow(page, 'For the first account')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getTab(page)).toHaveAccessibleName('Notifications, 1 unread');
  });
}
