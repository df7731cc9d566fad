import { describe, expect, it, vi } from 'vitest';

import { PollSchedule } from '../../src/poller/poll-schedule.js';
import { TICK_INTERVAL_MS } from '../../src/poller/poller.js';

const HOST_WINDOW_MS = 5 * 60_000;
const HOST_REQUEST_LIMIT = 3000;

function buildSubscription(did, intervalMs, pdsUrl = 'https://pds.example.com') {
  return { account: { did, pdsUrl }, intervalMs };
}

function buildSubscriptions(accountCount, intervalMs) {
  return Array.from({ length: accountCount }, (_, index) =>
    buildSubscription(`did:plc:${index}`, intervalMs),
  );
}

/** Drives a schedule with one task on a simulated clock. `polledDids` records each poll. */
function createSimulation(subscriptions, { hasFailed = false, isHanging = false } = {}) {
  const task = { name: 'task', listSubscriptions: () => subscriptions, onStop: vi.fn() };
  const schedule = new PollSchedule();
  schedule.addTask(task);
  const polledDids = [];
  let now = 0;

  function advanceTime(durationMs) {
    for (const endTime = now + durationMs; now < endTime; now += TICK_INTERVAL_MS) {
      for (const job of schedule.startDueJobs(now)) {
        polledDids.push(job.subscription.account.did);
        if (!isHanging) schedule.finishJob(job, { hasFailed });
      }
    }
  }

  const countPolls = (did) => polledDids.filter((polledDid) => polledDid === did).length;
  return { schedule, task, polledDids, advanceTime, countPolls };
}

describe('PollSchedule', () => {
  it('polls an account with several devices once, at the shortest interval', () => {
    const { advanceTime, polledDids } = createSimulation([
      buildSubscription('did:plc:a', 30_000),
      buildSubscription('did:plc:a', 10_000),
    ]);

    advanceTime(60_000);

    expect(polledDids).toHaveLength(6);
  });

  it('polls on the next tick after a request', () => {
    const { schedule, advanceTime, polledDids } = createSimulation(buildSubscriptions(1, 30_000));
    advanceTime(1000);

    schedule.requestPoll('did:plc:0');
    advanceTime(TICK_INTERVAL_MS);

    expect(polledDids).toHaveLength(2);
  });

  it('stops the task of an account without subscriptions', () => {
    const subscriptions = buildSubscriptions(1, 10_000);
    const { task, advanceTime, polledDids } = createSimulation(subscriptions);
    advanceTime(1000);

    subscriptions.pop();
    advanceTime(60_000);

    expect(polledDids).toHaveLength(1);
    expect(task.onStop).toHaveBeenCalledExactlyOnceWith('did:plc:0');
  });

  it('doubles the interval after each failure', () => {
    const { advanceTime, polledDids } = createSimulation(buildSubscriptions(1, 10_000), {
      hasFailed: true,
    });

    advanceTime(20_000 + 40_000 + 80_000);

    expect(polledDids).toHaveLength(3);
  });

  it('does not start a poll while the previous one runs', () => {
    const { advanceTime, polledDids } = createSimulation(buildSubscriptions(1, 1000), {
      isHanging: true,
    });

    advanceTime(60_000);

    expect(polledDids).toHaveLength(1);
  });

  it('bounds the polls that wait for an unresponsive host', () => {
    const { advanceTime, polledDids } = createSimulation(buildSubscriptions(100, 10_000), {
      isHanging: true,
    });

    advanceTime(60_000);

    expect(polledDids).toHaveLength(32);
  });
});

describe('PollSchedule with 1,000 accounts on one host', () => {
  const { advanceTime, polledDids, countPolls } = createSimulation([
    ...buildSubscriptions(999, 10_000),
    buildSubscription('did:plc:frequent', 1000),
    buildSubscription('did:plc:selfhosted', 10_000, 'https://other.example.com'),
  ]);
  advanceTime(HOST_WINDOW_MS);

  it("uses at most 40% of the host's rate limit", () => {
    const hostPollCount = polledDids.length - countPolls('did:plc:selfhosted');

    expect(hostPollCount).toBeLessThanOrEqual(0.4 * HOST_REQUEST_LIMIT);
  });

  it('polls every account', () => {
    expect(new Set(polledDids).size).toBe(1001);
  });

  it('polls an account with a shorter interval more often', () => {
    expect(countPolls('did:plc:frequent')).toBeGreaterThan(5 * countPolls('did:plc:0'));
  });

  it('keeps the interval of an account on another host', () => {
    expect(countPolls('did:plc:selfhosted')).toBe(30);
  });
});
