import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { dialogStore } from '@/components/dialog';

import { openLink } from './openLink';
import { getThreadRoute } from './routes';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  dialogStore.setState({ dialog: null });
});

function getBrowserUrls() {
  return openBrowserAsync.mock.calls.map(([url]) => url);
}

it('opens a Bluesky post in the app', async () => {
  await openLink('https://bsky.app/profile/mira.example.com/post/3kaaa/?ref=1');

  expect(router.push).toHaveBeenCalledWith(
    getThreadRoute('at://mira.example.com/app.bsky.feed.post/3kaaa'),
  );
});

it.each([
  'https://example.com/menu',
  'https://bsky.app/settings',
  'https://bsky.app/starter-pack/mira.example.com/3kaaa',
])('opens %s in the browser', async (url) => {
  await openLink(url);

  expect(getBrowserUrls()).toEqual([url]);
});

it('opens the target of an outbound redirect', async () => {
  await openLink('https://go.bsky.app/redirect?u=https%3A%2F%2Fexample.com%2Fmenu', 'example.com');

  expect(getBrowserUrls()).toEqual(['https://example.com/menu']);
});

it('does not open a script URL', async () => {
  await openLink('javascript:alert(1)');

  expect(getBrowserUrls()).toEqual([]);
});

it.each([
  'the menu',
  'Example.com/a-long-pa...',
  'https://www.example.com',
  'example.com/menu.pdf',
  'version 1.2',
])('does not ask when the text is "%s"', async (displayText) => {
  await openLink('https://example.com/menu', displayText);

  expect(getBrowserUrls()).toHaveLength(1);
});

describe('a link whose text names another host', () => {
  it.each(['example.org', 'Sign in at EXAMPLE.ORG', 'example\u200B.org', 'ｅｘａｍｐｌｅ.org'])(
    'names both hosts for the text %j',
    (displayText) => {
      void openLink('https://example.com/menu', displayText);

      expect(dialogStore.getState().dialog.message).toBe(
        'It says example.org, but it opens example.com.',
      );
    },
  );

  it('asks whatever the top-level domain is', () => {
    void openLink('https://newsletter.example/winter', 'library.example/winter');

    expect(dialogStore.getState().dialog).not.toBeNull();
  });

  it('opens after confirmation', async () => {
    const opening = openLink('https://example.com/menu', 'example.org');

    dialogStore.getState().dialog.buttons[0].onPress();
    await opening;

    expect(getBrowserUrls()).toEqual(['https://example.com/menu']);
  });

  it('does not open after cancellation', async () => {
    const opening = openLink('https://example.com/menu', 'example.org');

    dialogStore.getState().dialog.onCancel();
    await opening;

    expect(getBrowserUrls()).toEqual([]);
  });
});
