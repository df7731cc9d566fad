import { readdirSync } from 'node:fs';

import { redirectSystemPath } from '../../app/+native-intent';

const SHARED_SCREEN_DIRECTORY = 'app/(account)/(tabs)/(home,explore,notifications,chats,me)';

const postUri = encodeURIComponent('at://mira.test/app.bsky.feed.post/3kaaa');
const listUri = encodeURIComponent('at://mira.test/app.bsky.graph.list/3kaaa');
const shortLinkUrl = encodeURIComponent('https://bsky.app/starter-pack-short/Xy12');

it('redirects an incoming share to the mini Composer', () => {
  expect(redirectSystemPath({ path: 'dogear://expo-sharing' })).toBe('/share');
});

it.each([
  ['dogear://profile/mira.test/post/3kaaa', `/(home)/thread?uri=${postUri}`],
  ['https://bsky.app/profile/mira.test/post/3kaaa/', `/(home)/thread?uri=${postUri}`],
  [`dogear://thread?uri=${postUri}`, `/(home)/thread?uri=${postUri}`],
  ['dogear://profile/mira.test', '/(home)/profile/mira.test'],
  ['dogear://profile/mira.test/lists/3kaaa', `/(home)/feed?uri=${listUri}`],
  ['dogear://hashtag/maps?author=mira.test', '/(home)/hashtag?tag=maps&author=mira.test'],
  ['dogear://topic/tea%20%26%20cake', '/(home)/search?q=tea%20%26%20cake'],
  ['https://go.bsky.app/Xy12', `/(home)/link?url=${shortLinkUrl}`],
  ['dogear://messages/3kwenjcjdzt2b', '/(chats)/messages/3kwenjcjdzt2b'],
  ['dogear://chat/Ab3dE6g', '/invite/Ab3dE6g'],
  ['dogear://intent/compose?text=%23maps%20%26%20more', '/compose?text=%23maps%20%26%20more'],
])('redirects %s to %s', (path, expected) => {
  expect(redirectSystemPath({ path })).toBe(expected);
});

it('names a tab for every screen that the tabs share', () => {
  const segments = readdirSync(SHARED_SCREEN_DIRECTORY)
    .map((fileName) => fileName.replace('.tsx', ''))
    .filter((segment) => segment !== '_layout');

  const paths = segments.map((segment) => redirectSystemPath({ path: `dogear://${segment}` }));

  expect(paths.filter((path) => !/^\/\((home|chats)\)/.test(path))).toEqual([]);
});

it.each([
  'dogear:///',
  'dogear://unknown/page',
  'dogear://expo-development-client/?url=http%3A%2F%2F127.0.0.1%3A8081',
])('leaves %s to the router', (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
