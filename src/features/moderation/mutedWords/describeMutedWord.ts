import type { MutedWord } from '@/api/generated/types.gen';
import { HOUR_MS } from '@/utils/durations';
import { formatQuantity } from '@/utils/formatCount';

const HOURS_PER_DAY = 24;

export function formatMutedWord({ value, isTagOnly }: MutedWord): string {
  return isTagOnly ? `#${value}` : value;
}

function formatDuration(durationMs: number): string {
  const hourCount = Math.ceil(durationMs / HOUR_MS);
  if (hourCount <= HOURS_PER_DAY) return formatQuantity(hourCount, 'hour');
  return formatQuantity(Math.round(hourCount / HOURS_PER_DAY), 'day');
}

/** "Tags only · Except people you follow · 6 days left", or "Expired". */
export function describeMutedWord(word: MutedWord, nowMs: number): string {
  const remainingMs = word.expiresAt ? Date.parse(word.expiresAt) - nowMs : Infinity;
  if (remainingMs <= 0) return 'Expired';

  const parts = [word.isTagOnly ? 'Tags only' : 'Text and tags'];
  if (word.excludesFollowing) parts.push('Except people you follow');
  if (word.expiresAt) parts.push(`${formatDuration(remainingMs)} left`);
  return parts.join(' · ');
}
