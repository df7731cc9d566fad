import { createRandom, getCyclicItem } from '../../random.js';
import { definePost, type SeedPost } from '../post.js';
import type { HistorySeries } from './history-series.js';
import { OUTDOOR_SERIES } from './outdoor-series.js';
import { WORKPLACE_SERIES } from './workplace-series.js';

const MINUTES_PER_DAY = 24 * 60;
const FIRST_DAY_OFFSET = 2;
const DAY_COUNT = 30;
const PICTURE_INTERVAL_DAYS = 10;

function generateSeries(
  { author, openings, endings, picture }: HistorySeries,
  seriesIndex: number,
): SeedPost[] {
  const random = createRandom(`history/${author}`);
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const daysAgo = FIRST_DAY_OFFSET + dayIndex + random.getNumber(0, 1);
    const text = `${getCyclicItem(openings, dayIndex)} ${getCyclicItem(endings, dayIndex)}`;
    const hasPicture = (dayIndex + seriesIndex) % PICTURE_INTERVAL_DAYS === 0;
    return definePost(
      author,
      Math.round(daysAgo * MINUTES_PER_DAY),
      text,
      hasPicture ? { images: [picture] } : {},
    );
  });
}

/** Returns a month of daily posts, all older than the written ones. */
export function generateHistory(): SeedPost[] {
  return [...OUTDOOR_SERIES, ...WORKPLACE_SERIES].flatMap(generateSeries);
}
