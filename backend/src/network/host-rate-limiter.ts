import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';

import { HttpError } from '../shared/errors/http-error.js';
import { mergeBudgets, parseHostBudget, reserveRequest } from './host-budget.js';
import type { HostBudget } from './host-budget.js';

const MAX_HOST_COUNT = 5000;
const MAX_FOREGROUND_DELAY_MS = 2000;

/** These queries report the limits of a feed generator, a separate counter or one account. */
const SEPARATELY_LIMITED_QUERY =
  /\/(app\.bsky\.feed\.getFeed$|com\.atproto\.sync\.getRepo$|app\.bsky\.video\.)/;

interface HostRequest {
  url: URL;
  method: string | undefined;
  isBackground: boolean;
}

/** Shares each host's per-IP request budget among all accounts, waiting users first. */
export class HostRateLimiter {
  private readonly budgets = new LRUCache<string, HostBudget>({ max: MAX_HOST_COUNT });
  private readonly pendingRequests = new Set<HostRequest>();
  private readonly cancellation = new AbortController();

  constructor() {
    setMaxListeners(Infinity, this.cancellation.signal);
  }

  /** Calls `send` when the budget allows it. A foreground request fails rather than wait long. */
  async sendRequest(request: HostRequest, send: () => Promise<Response>): Promise<Response> {
    await this.waitForBudget(request);
    this.pendingRequests.add(request);
    const response = await send().finally(() => this.pendingRequests.delete(request));
    this.recordResponse(request, response);
    return response;
  }

  cancelWaitingRequests(): void {
    this.cancellation.abort();
  }

  private async waitForBudget({ url, isBackground }: HostRequest): Promise<void> {
    const budget = this.budgets.get(url.host);
    const delayMs = budget ? reserveRequest(budget, isBackground, Date.now()) : 0;
    if (delayMs === 0) return;

    if (!isBackground && delayMs > MAX_FOREGROUND_DELAY_MS) {
      throw new HttpError(429, 'RATE_LIMITED', `The host's rate limit resets in ${delayMs} ms`);
    }
    await sleep(delayMs, undefined, { signal: this.cancellation.signal });
  }

  private recordResponse({ url, method }: HostRequest, response: Response): void {
    // A procedure reports a per-account limit, which must not delay other accounts.
    if (method === 'POST' || SEPARATELY_LIMITED_QUERY.test(url.pathname)) return;

    const budget = parseHostBudget(response, Date.now());
    if (!budget) return;

    // The host may not have counted the requests that are still unanswered.
    budget.remaining -= [...this.pendingRequests].filter(
      (other) => other.url.host === url.host,
    ).length;
    this.budgets.set(url.host, mergeBudgets(this.budgets.get(url.host), budget));
  }
}
