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

function buildCountedResponse(remaining) {
  return buildResponse(200, {
    'ratelimit-remaining': String(remaining),
    'ratelimit-reset': String(Math.floor(Date.now() / 1000) + 60),
  });
}

function sendRequest(limiter, response = buildResponse(200), fields = {}) {
  const request = { url: timelineUrl, method: 'GET', isBackground: false, ...fields };
  return limiter.sendRequest(request, async () => response);
}

async function createRefusedLimiter(url, method) {
  const limiter = new HostRateLimiter();
  await sendRequest(limiter, buildResponse(429, { 'retry-after': '60' }), { url, method });
  return limiter;
}

describe('parseHostBudget', () => {
  it('reads the RateLimit headers', () => {
    const response = buildResponse(200, {
      'ratelimit-limit': '100',
      'ratelimit-remaining': '7',
      'ratelimit-reset': String(NOW / 1000 + 59),
    });

    expect(parseHostBudget(response, NOW)).toEqual(buildBudget(7));
  });

  it.each([
    ['30', 30_000],
    [new Date(NOW + 30_000).toUTCString(), 30_000],
    ['86400', 301_000],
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
    const limiter = await createRefusedLimiter(timelineUrl, 'GET');

    await expect(sendRequest(limiter)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  it.each([
    ['another host', 'GET', 'https://other.example.com/xrpc/app.bsky.feed.getTimeline'],
    ['a feed generator', 'GET', '/xrpc/app.bsky.feed.getFeed'],
    ["one account's writes", 'POST', '/xrpc/com.atproto.repo.createRecord'],
  ])('ignores the limit of %s', async (_source, method, url) => {
    const limiter = await createRefusedLimiter(new URL(url, timelineUrl), method);

    await expect(sendRequest(limiter)).resolves.toHaveProperty('status', 200);
  });

  it('deducts unanswered requests from the count that the host reports', async () => {
    const limiter = new HostRateLimiter();
    void sendRequest(limiter, new Promise(() => undefined));

    await sendRequest(limiter, buildCountedResponse(1));

    await expect(sendRequest(limiter)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('ignores the higher count of an out-of-order response', async () => {
    const limiter = new HostRateLimiter();
    await sendRequest(limiter, buildCountedResponse(1));

    await sendRequest(limiter, buildCountedResponse(50));

    await expect(sendRequest(limiter)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('cancels a waiting background request', async () => {
    const limiter = await createRefusedLimiter(timelineUrl, 'GET');
    const request = sendRequest(limiter, buildResponse(200), { isBackground: true });

    limiter.cancelWaitingRequests();

    await expect(request).rejects.toMatchObject({ name: 'AbortError' });
  });
});
