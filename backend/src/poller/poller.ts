import { loadAccountContext } from '../modules/session/account-context.js';
import type { StopFunction } from '../shared/api-module.js';
import type { AppContext } from '../shared/context.js';
import { toHttpError } from '../shared/errors/to-http-error.js';
import { memoizeByApp } from '../shared/memoize-by-app.js';
import { PollSchedule } from './poll-schedule.js';
import type { PollJob, PollTask } from './poll-schedule.js';

/** Allows 1,200 polls per host in 5 minutes: 40% of the requests that a PDS accepts from one IP. */
export const TICK_INTERVAL_MS = 250;

const getSchedule = memoizeByApp(() => new PollSchedule());

export function addPollTask(app: AppContext, task: PollTask): void {
  getSchedule(app).addTask(task);
}

/** Makes the task `taskName` of `did` due now, or all of its tasks if that is omitted. */
export function requestPoll(app: AppContext, did: string, taskName?: string): void {
  getSchedule(app).requestPoll(did, taskName);
}

async function runJob(app: AppContext, job: PollJob): Promise<void> {
  const { sessionId } = job.subscription.account;
  try {
    await job.task.poll(await loadAccountContext(app, sessionId, { isBackground: true }));
    getSchedule(app).finishJob(job, { hasFailed: false });
  } catch (error) {
    const { code } = toHttpError(error);
    const level = code === 'INTERNAL_ERROR' ? 'error' : 'warn';
    app.logger[level]({ err: error, code, task: job.task.name }, 'A poll failed');
    getSchedule(app).finishJob(job, { hasFailed: true });
  }
}

export function startPoller(app: AppContext): StopFunction {
  const runningPolls = new Set<Promise<void>>();
  const timer = setInterval(() => {
    for (const job of getSchedule(app).startDueJobs(Date.now())) {
      const poll = runJob(app, job).finally(() => runningPolls.delete(poll));
      runningPolls.add(poll);
    }
  }, TICK_INTERVAL_MS);

  return async () => {
    clearInterval(timer);
    await Promise.all(runningPolls);
  };
}
