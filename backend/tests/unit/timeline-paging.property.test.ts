import fc from 'fast-check';
import { expect, it } from 'vitest';

import { readTimelinePage } from '../../src/modules/feed/timeline/read-timeline-page.js';
import { FakeTimeline } from '../support/fake-timeline.js';
import { FeedWindow, getItemKeys } from '../support/feed-window.js';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

const batchArbitrary = fc.record({
  count: fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 150 })),
  intervalMs: fc.constantFrom(0, 1, 30_000, 600_000),
  flags: fc.constantFrom({}, {}, { isFiltered: true }, { isWithheld: true }),
});

const changeArbitrary = fc.record({
  arrivals: fc.array(batchArbitrary, { maxLength: 1 }),
  deletionIndex: fc.nat(),
  deletionCount: fc.constantFrom(0, 1, 40),
  deletesWindowEdges: fc.boolean(),
  expiresCursors: fc.constantFrom(false, false, true),
});

const scenarioArbitrary = fc.record({
  pageSize: fc.constantFrom(3, 10, 37, 100),
  olderBatches: fc.array(batchArbitrary, { maxLength: 5 }),
  newerBatches: fc.array(batchArbitrary, { maxLength: 10 }),
});

function addBatches(timeline, batches) {
  for (const { count, intervalMs, flags } of batches) {
    timeline.addEntries(count, { intervalMs, ...flags });
  }
}

function buildScenario({ pageSize, olderBatches, newerBatches }) {
  const timeline = new FakeTimeline({ pageSize });
  addBatches(timeline, olderBatches);
  const { itemKey, sortedAt } = timeline.addEntries(1, { intervalMs: 0 });
  addBatches(timeline, newerBatches);
  return { timeline, position: { postUri: itemKey, sortedAt } };
}

function applyChange(timeline, window, change) {
  addBatches(timeline, change.arrivals);
  timeline.entries.splice(change.deletionIndex % timeline.entries.length, change.deletionCount);
  if (change.deletesWindowEdges) {
    const edgeKeys = [window.items.at(0)?.itemKey, window.items.at(-1)?.itemKey];
    timeline.entries = timeline.entries.filter((entry) => !edgeKeys.includes(entry.itemKey));
  }
  if (change.expiresCursors) timeline.expireCursors();
}

it('loads every item once and in order while the timeline changes between requests', async () => {
  const changesArbitrary = fc.array(changeArbitrary, { maxLength: 12 });
  const property = fc.asyncProperty(
    scenarioArbitrary,
    changesArbitrary,
    async (scenario, changes) => {
      const { timeline, position } = buildScenario(scenario);
      const pendingChanges = [...changes];
      const window = new FeedWindow((query) => {
        if (pendingChanges.length > 0) applyChange(timeline, window, pendingChanges.shift());
        return readTimelinePage(timeline.readPage, query);
      });

      await window.open(position);
      fc.pre(window.items.length > 0);
      while (pendingChanges.length > 0) {
        await window.loadNewerPage();
        if (window.pages.at(-1).olderCursor) await window.loadOlderPage();
      }
      await window.loadToTop();
      await window.loadToEnd();

      const loadedKeys = new Set(getItemKeys(window.items));
      const expectedKeys = getItemKeys(timeline.getVisibleEntries());
      const sortTimes = window.items.map((item) => item.sortedAt);
      expect(expectedKeys.filter((key) => !loadedKeys.has(key))).toEqual([]);
      expect(window.items).toHaveLength(loadedKeys.size);
      expect(sortTimes).toEqual(sortTimes.toSorted().reverse());
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('reproduces an unchanging timeline from the position outward', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { timeline, position } = buildScenario(scenario);
    const window = new FeedWindow((query) => readTimelinePage(timeline.readPage, query));

    const { anchorItemKey } = await window.open(position);
    await window.loadToTop();
    await window.loadToEnd();

    expect(anchorItemKey).toBe(position.postUri);
    expect(getItemKeys(window.items)).toEqual(getItemKeys(timeline.getVisibleEntries()));
  });

  await fc.assert(property, PARAMETERS);
});

it('counts newerItemCount down to zero, by at least one item a page', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { timeline, position } = buildScenario(scenario);
    const visibleKeys = getItemKeys(timeline.getVisibleEntries());
    const window = new FeedWindow((query) => readTimelinePage(timeline.readPage, query));

    let page = await window.open(position);
    while (!page.isTop) {
      const previousCount = page.newerItemCount;
      page = await window.loadNewerPage();

      expect(page.newerItemCount).toBeLessThan(previousCount);
      expect(page.newerItemCount).toBe(visibleKeys.indexOf(window.items[0].itemKey));
    }
    expect(window.items[0].itemKey).toBe(visibleKeys[0]);
  });

  await fc.assert(property, PARAMETERS);
});
