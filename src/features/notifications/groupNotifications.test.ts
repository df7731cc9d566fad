import fc from 'fast-check';

import { buildNotification } from '@/testing/notificationFixtures';

import { groupNotifications } from './groupNotifications';

function buildPages(notifications, pageSize = 50) {
  return Array.from({ length: Math.ceil(notifications.length / pageSize) }, (_, pageIndex) => ({
    items: notifications.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
    posts: [],
  }));
}

function getGroupSizes(notifications) {
  return groupNotifications(buildPages(notifications)).map((group) => group.authorsByDid.size);
}

describe('groupNotifications', () => {
  it('groups 5,000 likes by post across 100 pages', () => {
    const likes = Array.from({ length: 5000 }, (_, index) =>
      buildNotification(index, { subjectUri: `post-${index % 2}` }),
    );

    expect(getGroupSizes(likes)).toEqual([2500, 2500]);
  });

  it('keeps the likes and the reposts of one post apart', () => {
    const reasons = ['like', 'repost', 'like'];

    const sizes = getGroupSizes(
      reasons.map((reason, index) => buildNotification(index, { reason })),
    );

    expect(sizes).toEqual([2, 1]);
  });

  it('gives each follow its own row', () => {
    const follow = { reason: 'follow', subjectUri: undefined };

    expect(getGroupSizes([buildNotification(0, follow), buildNotification(1, follow)])).toEqual([
      1, 1,
    ]);
  });

  it('counts a person once who reposted the same post twice', () => {
    const repost = buildNotification(0, { reason: 'repost' });

    expect(getGroupSizes([repost, { ...repost, uri: 'earlier-repost' }])).toEqual([1]);
  });

  it('never moves a row when an older page loads', () => {
    const overrides = fc.record({
      reason: fc.constantFrom('like', 'repost', 'reply'),
      subjectUri: fc.constantFrom('post-1', 'post-2', 'post-3'),
    });
    const property = fc.property(
      fc.array(overrides),
      fc.integer({ min: 1, max: 4 }),
      (items, pageSize) => {
        const pages = buildPages(
          items.map((item, index) => buildNotification(index, item)),
          pageSize,
        );
        const earlierKeys = groupNotifications(pages.slice(0, -1)).map((group) => group.key);

        const keys = groupNotifications(pages).map((group) => group.key);

        expect(keys.slice(0, earlierKeys.length)).toEqual(earlierKeys);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
