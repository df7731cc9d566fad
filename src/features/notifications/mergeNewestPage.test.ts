import { buildNotification } from '@/testing/notificationFixtures';

import { mergeNewestPage } from './mergeNewestPage';

function buildPage(indexes, cursor) {
  return { items: indexes.map((index) => buildNotification(index)), posts: [], cursor };
}

const loadedData = {
  pages: [buildPage([3, 4], 'after-4'), buildPage([5, 6])],
  pageParams: [undefined, 'after-4'],
};

describe('mergeNewestPage', () => {
  it('adds the new notifications of an overlapping page above the loaded ones', () => {
    const { pages } = mergeNewestPage(loadedData, buildPage([2, 3], 'after-3'));

    expect(pages).toEqual([buildPage([2, 3, 4], 'after-4'), buildPage([5, 6])]);
  });

  it('replaces the list with a page that does not reach it', () => {
    const newestPage = buildPage([0, 1], 'after-1');

    expect(mergeNewestPage(loadedData, newestPage).pages).toEqual([newestPage]);
  });
});
