import { createRandom, getCyclicItem } from '../../random.js';
import { definePost, type SeedPost } from '../post.js';
import type { HistorySeries } from './history-series.js';
import { OUTDOOR_SERIES } from './outdoor-series.js';
import { WORKPLACE_SERIES } from './workplace-series.js';

const MINUTES_PER_DAY = 24 * 60;
const FIRST_DAY_OFFSET = 2;
const DAY_COUNT = 30;

function generateSeries(
  { author, openings, endings, pictures }: HistorySeries,
  seriesIndex: number,
): SeedPost[] {
  const random = createRandom(`history/${author}`);
  const intervalDays = Math.floor(DAY_COUNT / pictures.length);
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const daysAgo = FIRST_DAY_OFFSET + dayIndex + random.getNumber(0, 1);
    const text = `${getCyclicItem(openings, dayIndex)} ${getCyclicItem(endings, dayIndex)}`;
    const isPictureDay = (dayIndex + seriesIndex) % intervalDays === 0;
    const picture = isPictureDay ? pictures[Math.floor(dayIndex / intervalDays)] : undefined;
    return definePost(
      author,
      Math.round(daysAgo * MINUTES_PER_DAY),
      text,
      picture ? { images: [picture] } : {},
    );
  });
}

/** Returns a month of daily posts, all older than the written ones. */
export function generateHistory(): SeedPost[] {
  return [...OUTDOOR_SERIES, ...WORKPLACE_SERIES].flatMap(generateSeries);
}
