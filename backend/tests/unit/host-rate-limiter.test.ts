import { describe, expect, it } from 'vitest';

import { parseHostBudget, reserveRequest } from '../../src/network/host-budget.js';
import { HostRateLimiter } from '../../src/network/host-rate-limiter.js';

const NOW = 1_800_000_000_000;
const timelineUrl = new URL('https://pds.example.com/xrpc/app.bsky.feed.getTimeline');

function buildResponse(status, headers) {
  return new Response(null, { status, headers });
}

function buildBudget(remaining) {
  return { limit: 100, remaining, resetAt: NOW + 60_000 };
}

function createRefusedLimiter(url, method) {
  const limiter = new HostRateLimiter();
  limiter.recordResponse(url, method, buildResponse(429, { 'retry-after': '60' }));
  return limiter;
}

describe('parseHostBudget', () => {
  it('reads the RateLimit headers', () => {
    const response = buildResponse(200, {
      'ratelimit-limit': '100',
      'ratelimit-remaining': '7',
      'ratelimit-reset': String(NOW / 1000 + 60),
    });

    expect(parseHostBudget(response, NOW)).toEqual(buildBudget(7));
  });

  it.each([
    ['30', 30_000],
    [new Date(NOW + 30_000).toUTCString(), 30_000],
    ['86400', 300_000],
  ])('reads Retry-After %s as %i ms', (retryAfter, expectedDelayMs) => {
    const budget = parseHostBudget(buildResponse(429, { 'retry-after': retryAfter }), NOW);

    expect(budget).toMatchObject({ remaining: 0, resetAt: NOW + expectedDelayMs });
  });
});

describe('reserveRequest', () => {
  it.each([
    [90, [0, 0, 0]],
    [50, [0, 3000, 6000]],
    [30, [60_000, 60_000, 60_000]],
  ])('with %i requests of 100 left, delays background requests by %j ms', (remaining, expected) => {
    const budget = buildBudget(remaining);

    expect(expected.map(() => reserveRequest(budget, true, NOW))).toEqual(expected);
  });

  it('lets foreground requests use the whole budget', () => {
    const budget = buildBudget(2);

    const delays = Array.from({ length: 3 }, () => reserveRequest(budget, false, NOW));

    expect(delays).toEqual([0, 0, 60_000]);
  });

  it('delays nothing after the window resets', () => {
    expect(reserveRequest(buildBudget(0), true, NOW + 60_000)).toBe(0);
  });
});

describe('HostRateLimiter', () => {
  it('fails a foreground request to an exhausted host', async () => {
    const limiter = createRefusedLimiter(timelineUrl, 'GET');

    await expect(limiter.acquire(timelineUrl, false)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  it.each([
    ['another host', 'GET', 'https://other.example.com/xrpc/app.bsky.feed.getTimeline'],
    ['a feed generator', 'GET', '/xrpc/app.bsky.feed.getFeed'],
    ["one account's writes", 'POST', '/xrpc/com.atproto.repo.createRecord'],
  ])('ignores the limit of %s', async (_source, method, url) => {
    const limiter = createRefusedLimiter(new URL(url, timelineUrl), method);

    await expect(limiter.acquire(timelineUrl, false)).resolves.toBeUndefined();
  });

  it('cancels a waiting background request', async () => {
    const limiter = createRefusedLimiter(timelineUrl, 'GET');
    const request = limiter.acquire(timelineUrl, true);

    limiter.cancelWaitingRequests();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  });
});
