import type { CatchUpActivity } from './catch-up.validation.js';

const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
/** Aligning the first bucket to the clock can add one more. */
const MAX_BUCKET_COUNT = 24;
const SHORT_BUCKET_MINUTES = [5, 15];

function chooseBucketMinutes(spanMs: number): number {
  const minMinutes = spanMs / MINUTE_MS / MAX_BUCKET_COUNT;
  const shortMinutes = SHORT_BUCKET_MINUTES.find((minutes) => minutes >= minMinutes);
  return shortMinutes ?? Math.ceil(minMinutes / HOUR_MINUTES) * HOUR_MINUTES;
}

/** Counts `sortTimes` per hour, or per shorter or longer interval if the span requires it. */
export function countActivity(sortTimes: string[], since: string, until: string): CatchUpActivity {
  const untilMs = Date.parse(until);
  const sinceMs = Math.min(Date.parse(since), untilMs);
  const bucketMinutes = chooseBucketMinutes(untilMs - sinceMs);
  const bucketMs = bucketMinutes * MINUTE_MS;
  const startMs = sinceMs - (sinceMs % bucketMs);

  function getBucketIndex(timeMs: number): number {
    // The network's clock can be ahead of ours, and the sort time of a repost is approximate.
    const clampedMs = Math.min(Math.max(timeMs, sinceMs), untilMs);
    return Math.floor((clampedMs - startMs) / bucketMs);
  }

  const bucketIndexes = sortTimes.map((sortTime) => getBucketIndex(Date.parse(sortTime)));
  const buckets = Array.from({ length: getBucketIndex(untilMs) + 1 }, (_, index) => ({
    startedAt: new Date(startMs + index * bucketMs).toISOString(),
    postCount: bucketIndexes.filter((bucketIndex) => bucketIndex === index).length,
  }));
  return { bucketMinutes, buckets };
}
