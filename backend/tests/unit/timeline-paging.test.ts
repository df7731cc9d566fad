import { beforeEach, describe, expect, it } from 'vitest';

import { readTimelinePage } from '../../src/modules/feed/timeline/read-timeline-page.js';
import { cursorSchema } from '../../src/shared/common.validation.js';
import { FakeTimeline } from '../support/fake-timeline.js';
import { FeedWindow, getItemKeys } from '../support/feed-window.js';

let timeline;
let window;

beforeEach(() => {
  timeline = new FakeTimeline();
  window = new FeedWindow((query) => readTimelinePage(timeline.readPage, query));
});

function openWindowAt({ itemKey, sortedAt }) {
  return window.open({ postUri: itemKey, sortedAt });
}

function expectCompleteWindow() {
  expect(getItemKeys(window.items)).toEqual(getItemKeys(timeline.getVisibleEntries()));
}

describe('a position', () => {
  it('opens with items on both sides after 1,500 arrivals', async () => {
    const savedEntry = timeline.addEntries(200);
    timeline.addEntries(1500);

    const page = await openWindowAt(savedEntry);

    expect(page).toMatchObject({ anchorItemKey: savedEntry.itemKey, newerItemCount: 1475 });
    expect(getItemKeys(page.items).indexOf(savedEntry.itemKey)).toBe(25);
    expect(page.items).toHaveLength(100);
  });

  it('answers with a retryCursor after 5 network pages', async () => {
    const { itemKey, sortedAt } = timeline.addEntries(1);
    timeline.addEntries(600);

    const page = await readTimelinePage(timeline.readPage, { postUri: itemKey, sortedAt });

    expect(page.retryCursor).toBeDefined();
    expect(timeline.readCount).toBe(5);
  });

  it('lands on the nearest strictly older item if its item is deleted', async () => {
    const olderEntry = timeline.addEntries(50);
    timeline.addEntries(1);
    const savedEntry = timeline.addEntries(1, { intervalMs: 0 });
    timeline.addEntries(1500);
    timeline.deleteEntry(savedEntry);

    const page = await openWindowAt(savedEntry);

    expect(page.anchorItemKey).toBe(olderEntry.itemKey);
  });

  it('does not match a later item with the same key', async () => {
    const olderEntry = timeline.addEntries(50);
    const savedEntry = timeline.addEntries(1);
    timeline.deleteEntry(savedEntry);
    timeline.addEntries(10);
    timeline.addEntries(1, { itemKey: savedEntry.itemKey });

    const page = await openWindowAt(savedEntry);

    expect(page.anchorItemKey).toBe(olderEntry.itemKey);
  });

  it('matches a repost that reports a time 3 hours after its sort time', async () => {
    const repost = timeline.addEntries(50);
    repost.sortedAt = new Date(Date.parse(repost.sortedAt) + 3 * 3_600_000).toISOString();
    timeline.addEntries(10);
    await window.open();
    const savedItem = window.items.find((item) => item.itemKey === repost.itemKey);
    timeline.addEntries(700);

    const page = await openWindowAt(savedItem);

    expect(page.anchorItemKey).toBe(repost.itemKey);
  });

  it('opens the top page without an anchor if it is older than all history', async () => {
    const newestEntry = timeline.addEntries(1000);

    const page = await openWindowAt({ itemKey: 'expired', sortedAt: '2020-01-01T00:00:00Z' });

    expect(page.anchorItemKey).toBeUndefined();
    expect(page.items[0].itemKey).toBe(newestEntry.itemKey);
  });
});

describe('newer pages', () => {
  it.each([1500, 4500])('load all of %i arrivals', async (arrivalCount) => {
    timeline.addEntries(30);
    await window.open();
    timeline.addEntries(arrivalCount);

    await window.loadToTop();

    expectCompleteWindow();
  });

  it('hold at most 100 items when every item falls within the overlap', async () => {
    const savedEntry = timeline.addEntries(30, { intervalMs: 1 });
    timeline.addEntries(1500, { intervalMs: 1 });
    await openWindowAt(savedEntry);

    await window.loadToTop();

    expect(Math.max(...window.pages.map((page) => page.items.length))).toBe(100);
  });

  it('start at a checkpoint instead of the top', async () => {
    const savedEntry = timeline.addEntries(30);
    timeline.addEntries(1500);
    await openWindowAt(savedEntry);
    timeline.readCount = 0;

    await window.loadNewerPage();

    expect(timeline.readCount).toBeLessThanOrEqual(3);
  });

  it('include a post that was indexed 100 seconds late', async () => {
    timeline.addEntries(200);
    await window.open();
    const lateEntry = timeline.addLateEntry(100_000);

    const page = await window.loadNewerPage();

    expect(getItemKeys(page.items)).toContain(lateEntry.itemKey);
  });

  it('count unfiltered arrivals from a recount onward', async () => {
    const savedEntry = timeline.addEntries(30);
    timeline.addEntries(700);
    await openWindowAt(savedEntry);
    timeline.addEntries(200);
    timeline.addEntries(50, { isFiltered: true });

    await window.loadNewerPage({ recount: true });
    const page = await window.loadNewerPage();

    expect(page.newerItemCount + window.items.length).toBe(930);
  });

  it('report that history ends above the window', async () => {
    timeline.addEntries(30);
    await window.open();
    timeline.addEntries(800);
    timeline.entries.length = 500;

    const page = await window.loadNewerPage();

    expect(page.isHistoryTruncated).toBe(true);
    expect(page.items.at(-1).itemKey).toBe(timeline.entries.at(-1).itemKey);
  });

  it('do not mistake an expired cursor for the end of history', async () => {
    const savedEntry = timeline.addEntries(30);
    timeline.addEntries(700);
    await openWindowAt(savedEntry);
    timeline.expireCursors();

    const page = await window.loadNewerPage();

    expect(page.isHistoryTruncated).toBe(false);
  });

  it('start at the top if the feed was empty', async () => {
    await window.open();
    const newestEntry = timeline.addEntries(300);

    const page = await window.loadNewerPage();

    expect(page.items[0].itemKey).toBe(newestEntry.itemKey);
  });
});

describe('older pages', () => {
  it('load network pages of 4, 0 and 3 items', async () => {
    timeline.pageSize = 4;
    timeline.addEntries(3);
    timeline.addEntries(4, { isWithheld: true });
    timeline.addEntries(4);

    await window.open();
    await window.loadToEnd();

    expect(window.items).toHaveLength(7);
  });

  it('end at a repeated cursor', async () => {
    timeline.addEntries(4);
    const firstPage = await timeline.readPage();
    timeline.readPage = async () => firstPage;

    const page = await window.open();

    expect(page.olderCursor).toBeNull();
    expectCompleteWindow();
  });

  it('cost one network page each', async () => {
    timeline.addEntries(500);
    await window.open();

    await window.loadOlderPage();

    expect(timeline.readCount).toBe(2);
  });
});

describe('cursors', () => {
  it.each([0, 2, -1])('rebuild the feed from stored page %i alone', async (pageIndex) => {
    const savedEntry = timeline.addEntries(400);
    timeline.addEntries(400);
    await openWindowAt(savedEntry);
    await window.loadToTop();
    await window.loadOlderPage();
    window.pages = [window.pages.at(pageIndex)];
    window.items = window.pages[0].items;

    await window.loadToTop();
    await window.loadToEnd();

    expectCompleteWindow();
  });

  it('stay within the length limit deep in the timeline', async () => {
    const savedEntry = timeline.addEntries(30);
    timeline.addEntries(9000);

    const page = await openWindowAt(savedEntry);

    expect(cursorSchema.safeParse(page.newerCursor).success).toBe(true);
  });
});
