import fc from 'fast-check';

import { buildActor, buildFeedItem, buildFeedPage } from '@/testing/fixtures';

import { createAnchor } from './anchor';
import { containsAnchor, removeDuplicateItems, selectPagesAround } from './timelinePages';

const postP = buildFeedItem(2);
const postQ = buildFeedItem(1);
const repostOfP = buildFeedItem(0, {
  itemKey: `${postP.itemKey}|did:plc:author`,
  post: postP.post,
  repostedBy: buildActor(),
});

function buildPages(pageSizes: number[]) {
  let itemIndex = 0;
  return pageSizes.map((length) =>
    buildFeedPage(Array.from({ length }, () => buildFeedItem(itemIndex++))),
  );
}

describe('removeDuplicateItems', () => {
  it('keeps the loaded row of a post that arrives again', () => {
    const page = removeDuplicateItems(buildFeedPage([postQ, postP]), [
      buildFeedPage([repostOfP, postQ]),
    ]);

    expect(page.items).toEqual([]);
  });

  it('keeps the first of two items with one post in a page', () => {
    expect(removeDuplicateItems(buildFeedPage([repostOfP, postQ, postP]), []).items).toEqual([
      repostOfP,
      postQ,
    ]);
  });

  it('prefers the anchor item to a later repost of its post', () => {
    const page = buildFeedPage([repostOfP, postQ, postP], { anchorItemKey: postP.itemKey });

    expect(removeDuplicateItems(page, []).items).toEqual([postQ, postP]);
  });
});

describe('selectPagesAround', () => {
  it('selects about 300 items, mostly newer than the anchor', () => {
    const pages = buildPages([100, 100, 100, 100, 100, 100]);

    expect(selectPagesAround(pages, createAnchor(buildFeedItem(350)))).toEqual(pages.slice(1, 4));
  });

  it('adds the next older page when the anchor is at the end of its own', () => {
    const pages = buildPages([100, 100, 100, 100, 100, 100]);

    expect(selectPagesAround(pages, createAnchor(buildFeedItem(399)))).toEqual(pages.slice(2, 5));
  });

  it('selects nothing when only a repost of the anchor post is loaded', () => {
    expect(selectPagesAround([buildFeedPage([repostOfP])], createAnchor(postP))).toEqual([]);
  });

  it('always selects a bounded, contiguous run that holds the anchor', () => {
    const pageSizes = fc.array(fc.nat(100), { maxLength: 12 });
    const property = fc.property(pageSizes, fc.nat(), (sizes, anchorSeed) => {
      const pages = buildPages([...sizes, 1]);
      const items = pages.flatMap((page) => page.items);
      const anchor = createAnchor(items[anchorSeed % items.length]);

      const selectedPages = selectPagesAround(pages, anchor);

      const indexes = selectedPages
        .flatMap((page) => page.items)
        .map((item) => items.indexOf(item));
      expect(containsAnchor(selectedPages, anchor)).toBe(true);
      expect(indexes.length).toBeLessThan(400);
      expect(indexes).toEqual(indexes.map((_, offset) => indexes[0] + offset));
    });

    fc.assert(property, { seed: 2027 });
  });
});
