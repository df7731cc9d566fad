import { formatClockTime, formatDay } from '@/utils/formatTime';

/** "8:15", "22:40 yesterday", "22:40 on Monday". */
export function formatSince(timestamp: string, nowMs: number): string {
  const time = formatClockTime(timestamp);
  const day = formatDay(timestamp, nowMs);
  if (day === 'Today') return time;
  return day === 'Yesterday' ? `${time} yesterday` : `${time} on ${day}`;
}
