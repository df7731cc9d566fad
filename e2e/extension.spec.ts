import { expect } from '@playwright/test';

import { openServedPage, test } from './support/extension';

const PAGE_URL = 'http://localhost/article';
const POST_URL = 'https://bsky.app/profile/mira.example.com/post/3kaaa';
const POST_APP_URL = 'dogear://profile/mira.example.com/post/3kaaa';
const PAGE_HTML = `
  <a href="${POST_URL}">Post</a>
  <a href="https://bsky.app/profile/mira.example.com">Profile</a>
  <a href="https://bsky.app/chat/Ab3dE6g">Invite</a>
  <a href="https://bsky.app/settings">Settings</a>
  <div contenteditable><a href="${POST_URL}">In an editor</a></div>`;

test('rewrites post, profile and invite links, also after load', async ({ context }) => {
  const page = await openServedPage(context, PAGE_URL, PAGE_HTML);
  await expect(page.getByText('Post')).toHaveAttribute('href', POST_APP_URL);

  await page.evaluate(
    (url) => document.body.insertAdjacentHTML('beforeend', `<p><a href="${url}">Added</a></p>`),
    POST_URL,
  );

  await expect(page.getByText('Added')).toHaveAttribute('href', POST_APP_URL);
  await expect(page.getByText('Profile')).toHaveAttribute(
    'href',
    'dogear://profile/mira.example.com',
  );
  await expect(page.getByText('Invite')).toHaveAttribute('href', 'dogear://chat/Ab3dE6g');
  await expect(page.getByText('Settings')).toHaveAttribute('href', 'https://bsky.app/settings');
  await expect(page.getByText('In an editor')).toHaveAttribute('href', POST_URL);
});

test('the popup turns rewriting off and on in an open page', async ({ context, openPopup }) => {
  const page = await openServedPage(context, PAGE_URL, PAGE_HTML);
  const popup = await openPopup(page);
  const enabledSwitch = popup.getByRole('switch', { name: 'Open links in Dogear' });
  await expect(enabledSwitch).toBeChecked();
  await expect(page.getByText('Post')).toHaveAttribute('href', POST_APP_URL);

  await enabledSwitch.uncheck();
  await expect(page.getByText('Post')).toHaveAttribute('href', POST_URL);

  await enabledSwitch.check();
  await expect(page.getByText('Post')).toHaveAttribute('href', POST_APP_URL);
});

test('the popup opens the current Bluesky page in the app', async ({ context, openPopup }) => {
  const page = await openServedPage(
    context,
    POST_URL,
    `<script>
      navigation.onnavigate = (event) => {
        event.preventDefault();
        document.title = event.destination.url;
      };
    </script>`,
  );
  const popup = await openPopup(page);

  await popup.getByRole('button', { name: 'Open this page in Dogear' }).click();

  await expect(page).toHaveTitle(POST_APP_URL);
});
