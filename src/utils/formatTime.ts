import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

const DAYS_PER_WEEK = 7;

function formatDate(timestamp: string, nowMs: number): string {
  const date = new Date(timestamp);
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** "now", "5m", "2h", "3d", then a date. */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}m`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}h`;
  if (ageMs < DAYS_PER_WEEK * DAY_MS) return `${Math.floor(ageMs / DAY_MS)}d`;
  return formatDate(timestamp, nowMs);
}

export function formatClockTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

function countCalendarDaysSince(timestamp: string, nowMs: number): number {
  const elapsedMs = new Date(nowMs).setHours(0, 0, 0, 0) - new Date(timestamp).setHours(0, 0, 0, 0);
  return Math.max(0, Math.round(elapsedMs / DAY_MS));
}

/** "Today", "Yesterday", a weekday, then a date. */
export function formatDay(timestamp: string, nowMs: number): string {
  const dayCount = countCalendarDaysSince(timestamp, nowMs);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount >= DAYS_PER_WEEK) return formatDate(timestamp, nowMs);
  return new Date(timestamp).toLocaleDateString(undefined, { weekday: 'long' });
}

/** The clock time for today, otherwise the day. */
export function formatTimeOrDay(timestamp: string, nowMs: number): string {
  const isToday = countCalendarDaysSince(timestamp, nowMs) === 0;
  return isToday ? formatClockTime(timestamp) : formatDay(timestamp, nowMs);
}
