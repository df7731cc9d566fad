import { buildFeedItem, buildFeedPage } from '@/testing/fixtures';

import { createAnchor } from './anchor';
import { buildTimelineRows } from './timelineRows';
import { isUserScroll, readViewportAnchor } from './viewportAnchor';

const items = [0, 1, 2].map((index) => buildFeedItem(index));

function buildGeometry(scroll: number, rowHeightPx: number) {
  return {
    data: buildTimelineRows([buildFeedPage(items)], null, new Set()),
    start: Math.floor(scroll / rowHeightPx),
    scroll,
    scrollLength: 600,
    positionAtIndex: (index: number) => index * rowHeightPx,
    sizeAtIndex: () => rowHeightPx,
  };
}

describe('readViewportAnchor', () => {
  it('names the top item while half of it is visible', () => {
    expect(readViewportAnchor(buildGeometry(280, 200))).toEqual(createAnchor(items[1], 80));
  });

  it('names the next item once most of the top item has left', () => {
    expect(readViewportAnchor(buildGeometry(350, 200))).toEqual(createAnchor(items[2], -50));
  });

  it('names a tall item while it fills half of the viewport', () => {
    expect(readViewportAnchor(buildGeometry(1600, 2000))).toEqual(createAnchor(items[0], 1600));
  });
});

describe('isUserScroll', () => {
  it('counts a gesture within one item', () => {
    expect(isUserScroll(createAnchor(items[0]), createAnchor(items[0], 40), true)).toBe(true);
  });

  it('ignores a layout correction within one item', () => {
    expect(isUserScroll(createAnchor(items[0]), createAnchor(items[0], 40), false)).toBe(false);
  });

  it('counts reaching another item without a gesture', () => {
    expect(isUserScroll(createAnchor(items[0]), createAnchor(items[1]), false)).toBe(true);
  });
});
