import type { ScanState, TimelinePoint } from '../feed/timeline/timeline-cursor.js';
import { buildPositionPoint, findIndexAtOrBelow } from '../feed/timeline/timeline-point.js';
import { TimelineScan } from '../feed/timeline/timeline-scan.js';
import type { TimelineReader } from '../feed/timeline/timeline-scan.js';
import { mapBacklogEntry } from './backlog-entry.js';
import type { BacklogEntry } from './backlog-entry.js';
import type { CatchUpInput } from './catch-up.validation.js';

/** A step reads up to 500 items, so a backlog reaches as far as the restore of a position does. */
const MAX_STEP_COUNT = 10;
const DEFAULT_SPAN_MS = 24 * 60 * 60 * 1000;

/** The items of Following above `target`, read from the top in steps. */
export interface Backlog {
  target: TimelinePoint;
  startedAt: string;
  /** The lowest sort time that the steps so far have read. */
  scannedUntil: string;
  status: 'scanning' | 'complete' | 'truncated';
  stepCount: number;
  scanState: ScanState;
  /** Newest first. */
  entriesByKey: Map<string, BacklogEntry>;
}

function getTarget(position: CatchUpInput['position'], nowMs: number): TimelinePoint {
  if (!position) return { sortedAt: new Date(nowMs - DEFAULT_SPAN_MS).toISOString() };
  return buildPositionPoint(position);
}

export function createBacklog(position: CatchUpInput['position'], nowMs: number): Backlog {
  const startedAt = new Date(nowMs).toISOString();
  return {
    target: getTarget(position, nowMs),
    startedAt,
    scannedUntil: startedAt,
    status: 'scanning',
    stepCount: 0,
    scanState: { checkpoints: [] },
    entriesByKey: new Map(),
  };
}

function getStatus(
  scan: TimelineScan,
  target: TimelinePoint,
  stepCount: number,
): Backlog['status'] {
  // Only a position proves that the timeline once had older items.
  if (target.itemKey && scan.hasEndedAbove(target)) return 'truncated';
  if (scan.isAtEnd || scan.hasReached(target)) return 'complete';
  return stepCount < MAX_STEP_COUNT ? 'scanning' : 'truncated';
}

/** Returns `backlog` after one more step. */
export async function extendBacklog(backlog: Backlog, reader: TimelineReader): Promise<Backlog> {
  const { target } = backlog;
  const scan = new TimelineScan(reader, backlog.scanState);
  await scan.readUntil(() => scan.hasReached(target));

  const entriesByKey = new Map(backlog.entriesByKey);
  for (const item of scan.items.slice(0, findIndexAtOrBelow(scan.items, target))) {
    entriesByKey.set(item.itemKey, mapBacklogEntry(item));
  }
  const stepCount = backlog.stepCount + 1;
  return {
    ...backlog,
    scannedUntil:
      scan.oldestSortTime < backlog.scannedUntil ? scan.oldestSortTime : backlog.scannedUntil,
    status: getStatus(scan, target, stepCount),
    stepCount,
    scanState: scan.getResumeState(),
    entriesByKey,
  };
}
