import { buildActor, buildFeedItem, buildFeedPage } from '@/testing/fixtures';

import { applyOverrides } from './itemOverrides';

const original = buildFeedItem(2);
original.post.createdAt = original.sortedAt;
const repost = buildFeedItem(0, {
  itemKey: 'repost',
  post: original.post,
  repostedBy: buildActor(),
});
const overrides = { repost: { itemKey: 'repost', post: { author: buildActor() } } };

function listItems(items, pageFields) {
  return applyOverrides([buildFeedPage(items, pageFields)], overrides)[0].items;
}

describe('the original of a hidden repost', () => {
  const [newerItem, olderItem] = [buildFeedItem(1), buildFeedItem(3)];

  it('shows at its own time', () => {
    expect(listItems([repost, newerItem, olderItem])).toEqual([newerItem, original, olderItem]);
  });

  it('shows last at the end of the feed', () => {
    expect(listItems([repost, newerItem], { olderCursor: null })).toEqual([newerItem, original]);
  });

  it('does not show before its page is loaded', () => {
    expect(listItems([repost, newerItem])).toEqual([newerItem]);
  });

  it('keeps its identity between calls', () => {
    expect(listItems([repost, olderItem])[0]).toBe(listItems([repost, olderItem])[0]);
  });
});
