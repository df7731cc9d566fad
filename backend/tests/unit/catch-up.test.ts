import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countActivity } from '../../src/modules/catch-up/activity.js';
import { mapBacklogEntry } from '../../src/modules/catch-up/backlog-entry.js';
import { createBacklog, extendBacklog } from '../../src/modules/catch-up/backlog.js';
import { selectEntries } from '../../src/modules/catch-up/select-entries.js';
import { mapFeedItem } from '../../src/modules/feed/feed.mapper.js';
import { FakeTimeline } from '../support/fake-timeline.js';
import {
  buildExternalEmbed,
  buildImagesEmbed,
  buildModeration,
  buildPostView,
  VIEWER_DID,
} from '../support/views.js';

const NOW_MS = Date.parse('2027-02-01T10:20:00Z');

function buildFeedItem(fields) {
  return mapFeedItem({ post: buildPostView(fields) }, buildModeration());
}

async function scanBacklog(timeline, { itemKey, sortedAt }) {
  const { post } = buildFeedItem();
  async function readPage(cursor) {
    const page = await timeline.readPage(cursor);
    const entries = page.entries.map((entry) => ({
      ...entry,
      item: entry.item && { ...entry.item, post },
    }));
    return { ...page, entries };
  }

  let backlog = createBacklog({ postUri: itemKey, sortedAt }, NOW_MS);
  while (backlog.status === 'scanning') backlog = await extendBacklog(backlog, readPage);
  return backlog;
}

describe('extendBacklog', () => {
  it('collects exactly the visible items above the position, even if its item is deleted', async () => {
    const flagsList = fc.array(
      fc.constantFrom({}, {}, { isFiltered: true }, { isWithheld: true }),
      { maxLength: 100, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(flagsList, fc.boolean(), async (entryFlags, isAnchorDeleted) => {
        const timeline = new FakeTimeline({ pageSize: 3 });
        const anchor = timeline.addEntries(5);
        for (const flags of entryFlags) timeline.addEntries(1, flags);
        const expectedKeys = timeline
          .getVisibleEntries()
          .slice(0, -5)
          .map(({ itemKey }) => itemKey);
        if (isAnchorDeleted) timeline.deleteEntry(anchor);

        const backlog = await scanBacklog(timeline, anchor);

        expect(backlog.status).toBe('complete');
        expect([...backlog.entriesByKey.keys()]).toEqual(expectedKeys);
      }),
      { seed: 9 },
    );
  });

  it('truncates the backlog after 5,000 items', async () => {
    const timeline = new FakeTimeline();
    const anchor = timeline.addEntries(1);
    timeline.addEntries(6000);

    const backlog = await scanBacklog(timeline, anchor);

    expect([backlog.status, backlog.entriesByKey.size]).toEqual(['truncated', 5000]);
  });

  it('truncates the backlog if history ends above the position', async () => {
    const timeline = new FakeTimeline();
    const anchor = timeline.addEntries(1);
    timeline.addEntries(10);
    timeline.deleteEntry(anchor);

    expect((await scanBacklog(timeline, anchor)).status).toBe('truncated');
  });
});

describe('countActivity', () => {
  it('counts every post once in at most 25 buckets, whatever the span', () => {
    const agesMs = fc.array(fc.integer({ min: -60_000, max: 2_000_000_000 }), { minLength: 1 });

    fc.assert(
      fc.property(agesMs, (ages) => {
        const sortTimes = ages.map((ageMs) => new Date(NOW_MS - ageMs).toISOString()).sort();

        const { buckets } = countActivity(sortTimes, sortTimes[0], new Date(NOW_MS).toISOString());

        expect(buckets.length).toBeLessThanOrEqual(25);
        expect(buckets.reduce((total, { postCount }) => total + postCount, 0)).toBe(ages.length);
      }),
      { seed: 9 },
    );
  });
});

describe('selectEntries', () => {
  it('counts images as media, and link cards not', () => {
    const entries = [
      { rkey: 'text' },
      { rkey: 'image', embed: buildImagesEmbed() },
      { rkey: 'link', embed: buildExternalEmbed() },
    ].map((fields) => mapBacklogEntry(buildFeedItem(fields)));

    expect(selectEntries(entries, { section: 'media' }, VIEWER_DID)).toEqual([entries[1]]);
  });
});
