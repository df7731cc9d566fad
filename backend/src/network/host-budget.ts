/** Bounds the effect of a wrong header or clock. A PDS's window is 5 minutes. */
const MAX_WINDOW_MS = 301_000;
/** A PDS rounds `RateLimit-Reset` down to seconds. */
const RESET_PRECISION_MS = 1000;
/** Below this fraction of the limit, background requests are spread over the rest of the window. */
const BACKGROUND_THROTTLE_FRACTION = 0.6;
/** Only foreground requests may use this last fraction of the limit. */
const FOREGROUND_RESERVE_FRACTION = 0.3;

/** What remains of a host's rate limit window. Times are epoch milliseconds. */
export interface HostBudget {
  limit: number;
  remaining: number;
  resetAt: number;
  nextBackgroundRequestAt?: number;
}

function parseIntegerHeader(headers: Headers, name: string): number | undefined {
  const value = Number.parseInt(headers.get(name) ?? '', 10);
  return Number.isNaN(value) ? undefined : value;
}

/** `Retry-After` holds seconds or an HTTP date. */
function parseRetryTime(headers: Headers, now: number): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const retryAt = /^\d+$/.test(value) ? now + Number(value) * 1000 : Date.parse(value);
  return Number.isNaN(retryAt) ? undefined : retryAt;
}

export function parseHostBudget(
  { status, headers }: Response,
  now: number,
): HostBudget | undefined {
  const isRefused = status === 429;
  const remaining = parseIntegerHeader(headers, 'ratelimit-remaining');
  if (remaining === undefined && !isRefused) return undefined;

  const resetSeconds = parseIntegerHeader(headers, 'ratelimit-reset');
  const retryAt = isRefused ? parseRetryTime(headers, now) : undefined;
  const resetAt = retryAt ?? (resetSeconds && resetSeconds * 1000 + RESET_PRECISION_MS);
  if (!resetAt) return undefined;

  return {
    limit: parseIntegerHeader(headers, 'ratelimit-limit') ?? 0,
    remaining: remaining ?? 0,
    resetAt: Math.min(resetAt, now + MAX_WINDOW_MS),
  };
}

/** Responses arrive out of order, so a later one cannot raise the count of the same window. */
export function mergeBudgets(previous: HostBudget | undefined, reported: HostBudget): HostBudget {
  if (!previous || Math.abs(reported.resetAt - previous.resetAt) > RESET_PRECISION_MS) {
    return reported;
  }
  return { ...previous, ...reported, remaining: Math.min(previous.remaining, reported.remaining) };
}

/** Deducts one request from `budget`. Returns the milliseconds to wait before sending it. */
export function reserveRequest(budget: HostBudget, isBackground: boolean, now: number): number {
  const timeToResetMs = budget.resetAt - now;
  if (timeToResetMs <= 0) return 0;

  const reservedCount = isBackground ? budget.limit * FOREGROUND_RESERVE_FRACTION : 0;
  const availableCount = budget.remaining - reservedCount;
  if (availableCount < 1) return timeToResetMs;

  budget.remaining -= 1;
  if (!isBackground || budget.remaining >= budget.limit * BACKGROUND_THROTTLE_FRACTION) return 0;

  const sendAt = Math.max(now, budget.nextBackgroundRequestAt ?? now);
  budget.nextBackgroundRequestAt = sendAt + (budget.resetAt - sendAt) / availableCount;
  return sendAt - now;
}
