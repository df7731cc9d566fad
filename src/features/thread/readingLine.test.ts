import { findReadingKey } from './readingLine';

const ROW_HEIGHT = 100;
const VIEWPORT_HEIGHT = 600;

/** Row 0 is the focused post, and the key of each reply is its index. */
function buildGeometry(rowCount, scroll) {
  return {
    data: Array.from({ length: rowCount }, (_, index) => ({
      type: index === 0 ? 'focused' : 'reply',
      key: String(index),
    })),
    start: Math.floor(scroll / ROW_HEIGHT),
    end: Math.ceil((scroll + VIEWPORT_HEIGHT) / ROW_HEIGHT) - 1,
    scroll,
    scrollLength: VIEWPORT_HEIGHT,
    distanceFromEnd: rowCount * ROW_HEIGHT - VIEWPORT_HEIGHT - scroll,
    positionAtIndex: (index) => index * ROW_HEIGHT,
  };
}

it.each([7, 12, 50])('reaches every reply in order while scrolling through %i rows', (rowCount) => {
  const maxScroll = rowCount * ROW_HEIGHT - VIEWPORT_HEIGHT;

  const keys = Array.from({ length: maxScroll + 1 }, (_, scroll) =>
    findReadingKey(buildGeometry(rowCount, scroll)),
  );

  const replyKeys = Array.from({ length: rowCount - 1 }, (_, index) => String(index + 1));
  expect([...new Set(keys)]).toEqual([undefined, ...replyKeys]);
});

it('prefers the selected reply while it is visible', () => {
  expect(findReadingKey(buildGeometry(50, 1000), '15')).toBe('15');
});

it('returns to the reading line once the selected reply is out of view', () => {
  expect(findReadingKey(buildGeometry(50, 1000), '2')).toBe('12');
});
