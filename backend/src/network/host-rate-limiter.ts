import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { HttpError } from '../shared/errors/http-error.js';
import { parseHostBudget, reserveRequest } from './host-budget.js';
import type { HostBudget } from './host-budget.js';

const MAX_HOST_COUNT = 5000;
const MAX_FOREGROUND_DELAY_MS = 2000;

/** These queries report the limits of a feed generator, a separate counter or one account. */
const SEPARATELY_LIMITED_QUERY =
  /\/(app\.bsky\.feed\.getFeed$|com\.atproto\.sync\.getRepo$|app\.bsky\.video\.)/;

/** Shares each host's per-IP request budget among all accounts, waiting users first. */
export class HostRateLimiter {
  private readonly budgets = new LRUCache<string, HostBudget>({ max: MAX_HOST_COUNT });
  private readonly cancellation = new AbortController();

  constructor() {
    setMaxListeners(Infinity, this.cancellation.signal);
  }

  /** Resolves when a request may be sent. A foreground request fails rather than wait long. */
  async acquire(url: URL, isBackground: boolean): Promise<void> {
    const budget = this.budgets.get(url.host);
    const delayMs = budget ? reserveRequest(budget, isBackground, Date.now()) : 0;
    if (delayMs === 0) return;

    if (!isBackground && delayMs > MAX_FOREGROUND_DELAY_MS) {
      throw new HttpError(429, 'RATE_LIMITED', `The host's rate limit resets in ${delayMs} ms`);
    }
    await sleep(delayMs, undefined, { signal: this.cancellation.signal });
  }

  recordResponse(url: URL, method: string | undefined, response: Response): void {
    // A procedure reports a per-account limit, which must not delay other accounts.
    if (method === 'POST' || SEPARATELY_LIMITED_QUERY.test(url.pathname)) return;

    const budget = parseHostBudget(response, Date.now());
    if (budget) this.budgets.set(url.host, { ...this.budgets.get(url.host), ...budget });
  }

  cancelWaitingRequests(): void {
    this.cancellation.abort();
  }
}
