// The browser tests run react-native-web. These render the routes with the native components.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ScrollView, View } from 'react-native';

import { removeAccount } from '@/auth/accounts';
import { ServicesContext } from '@/services/DeviceServices';
import { buildConversation, buildMessage, CONVO_ID } from '@/testing/chat';
import { signInWithComposerServices } from '@/testing/composerHarness';
import { buildFeedItem, buildFeedPage, buildPost } from '@/testing/fixtures';
import { buildNotification } from '@/testing/notificationFixtures';
import { TEST_ACCOUNT } from '@/testing/testAccount';
import { buildThread, buildThreadReply } from '@/testing/threadFixtures';

import { consoleCrashReporter } from '../dev/services/consoleCrashReporter';
import { fakePurchases } from '../dev/services/fakePurchases';
import { createFakePushService } from '../dev/services/fakePushService';

// expo-router installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@/realtime/useRealtimeConnection');

const FEED_ITEM = buildFeedItem(0);
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };

const RESPONSES = {
  'POST /session': { accessJwt: 'access-1', refreshJwt: 'refresh-1', account: TEST_ACCOUNT },
  'GET /position/following': null,
  'GET /feeds/following/items': buildFeedPage([FEED_ITEM], { olderCursor: null }),
  [`GET /threads/${FEED_ITEM.post.uri}`]: buildThread({ replies: [buildThreadReply('B1', 1)] }),
  'GET /explore/hashtags': { items: [{ tag: 'maps', topicName: 'Maps', authors: [] }] },
  'GET /notifications': { items: [buildNotification(1)], posts: [buildPost()] },
  'GET /conversations': { items: [buildConversation()] },
  [`GET /conversations/${CONVO_ID}`]: buildConversation(),
  [`GET /conversations/${CONVO_ID}/messages`]: { items: [buildMessage(1)] },
  [`GET /profiles/${TEST_ACCOUNT.did}`]: {
    ...buildNotification(1).author,
    ...TEST_ACCOUNT,
    followerCount: 12,
    followingCount: 3,
    postCount: 1,
    labelNames: [],
    canMessage: false,
  },
  [`GET /profiles/${TEST_ACCOUNT.did}/feeds/posts`]: { items: [FEED_ITEM] },
};

let services;

beforeEach(async () => {
  ({ services } = await signInWithComposerServices({
    ScreenReaderFocusView: View,
    push: createFakePushService(),
    purchases: fakePurchases,
    crashReporter: consoleCrashReporter,
  }));
  for (const [route, response] of Object.entries(RESPONSES)) {
    services.backend.setHandler(route, () => response);
  }
});

function ServicesWrapper({ children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

function renderApp(initialUrl = '/') {
  renderRouter('./app', { initialUrl, wrapper: ServicesWrapper });
}

/** A list renders its rows only after a layout event. */
function findByLabel(label) {
  return waitFor(() => {
    for (const { props } of screen.UNSAFE_queryAllByType(ScrollView)) {
      act(() => props.onLayout?.(LAYOUT_EVENT));
    }
    return screen.getByLabelText(label);
  });
}

it('shows Following after signing in', async () => {
  removeAccount(TEST_ACCOUNT.did);
  renderApp();

  fireEvent.changeText(await findByLabel('Handle or email'), TEST_ACCOUNT.handle);
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByLabelText('Sign in'));

  expect(await findByLabel(/A good map/)).toBeOnTheScreen();
});

it.each([
  ['Explore', /#maps/],
  ['Notifications', /^Person 1 liked/],
  ['Chats', /See you at the hut/],
  ['Profile', 'Edit profile'],
  ['New post', 'Post text'],
])('opens the screen behind %s', async (controlLabel, expectedLabel) => {
  renderApp();

  fireEvent.press(await findByLabel(controlLabel));

  expect(await findByLabel(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [`/thread?uri=${FEED_ITEM.post.uri}`, /^Reply to A, level 1/],
  [`/messages/${CONVO_ID}`, /Message 1/],
  ['/accounts', 'Close accounts'],
  ['/settings/appearance', 'Larger text'],
])('opens %s at launch', async (url, expectedLabel) => {
  renderApp(url);

  expect(await findByLabel(expectedLabel)).toBeOnTheScreen();
});
