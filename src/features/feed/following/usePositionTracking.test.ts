import { renderHook } from '@testing-library/react-native';

import { getPositionStore } from '@/storage/timelineStorage';
import { buildFeedItem, buildFeedPage } from '@/testing/fixtures';
import { createAccountWrapper } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { createAnchor } from './anchor';
import { savePosition } from './savePosition';
import { undoJumpToTop } from './timelineJumps';
import { buildTimelineRows } from './timelineRows';
import { getTimelineStore } from './timelineStore';
import { showWindow } from './timelineWindow';
import { usePositionTracking } from './usePositionTracking';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));

const ROW_HEIGHT_PX = 200;

const items = [0, 1, 2].map((index) => buildFeedItem(index));
const pages = [buildFeedPage(items)];
const savedAnchor = createAnchor(items[2]);

async function renderWithUnsavedScroll() {
  const { services, scope } = await signInTestAccount();
  showWindow(scope, { pages, includeReplies: true, anchor: null });
  savePosition(scope, savedAnchor);
  const { timelineWindow } = getTimelineStore(scope.did).getState();
  const geometry = {
    data: buildTimelineRows(pages, null, new Set()),
    start: 0,
    scroll: 0,
    scrollLength: 800,
    positionAtIndex: (index) => index * ROW_HEIGHT_PX,
    sizeAtIndex: () => ROW_HEIGHT_PX,
  };
  const listRef = { current: { getState: () => geometry } };
  const { result, unmount } = renderHook(
    () => usePositionTracking(listRef, geometry.data, timelineWindow),
    { wrapper: createAccountWrapper(services) },
  );

  result.current.listProps.onReady();
  geometry.scroll = ROW_HEIGHT_PX;
  result.current.listProps.onScroll();
  return { scope, unmount };
}

it('saves a debounced scroll when the list unmounts', async () => {
  const { scope, unmount } = await renderWithUnsavedScroll();

  unmount();

  expect(getPositionStore(scope.did).getState().position).toMatchObject(createAnchor(items[1]));
});

it('discards a debounced scroll when a jump replaces the list', async () => {
  const { scope, unmount } = await renderWithUnsavedScroll();

  await undoJumpToTop(scope, savedAnchor);
  unmount();

  expect(getPositionStore(scope.did).getState().position).toMatchObject(savedAnchor);
});
