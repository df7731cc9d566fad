import type { AccountContext } from '../shared/context.js';

/** Bounds the polls that wait for a slow or rate-limited host, and so the burst when it recovers. */
const MAX_RUNNING_POLLS_PER_HOST = 32;
const MAX_BACKOFF_FACTOR = 16;

/** One device's need for a task. */
export interface PollSubscription {
  account: AccountContext;
  intervalMs: number;
}

export interface PollTask {
  name: string;
  /** Read on every tick. An account is polled once, at the shortest of its intervals. */
  listSubscriptions: () => PollSubscription[];
  /** Never runs twice at once for an account. Should cost one request when nothing is new. */
  poll: (account: AccountContext) => Promise<void>;
  /** Runs when `did` has no subscription left and its last poll has finished. */
  onStop?: (did: string) => void;
}

/** One task of one account. */
export interface PollJob {
  task: PollTask;
  subscription: PollSubscription;
  /** Epoch milliseconds. */
  polledAt: number;
  failureCount: number;
  isRequested: boolean;
  isRunning: boolean;
}

function selectShortestIntervals(subscriptions: PollSubscription[]): Map<string, PollSubscription> {
  const subscriptionsByDid = new Map<string, PollSubscription>();
  for (const subscription of subscriptions) {
    const { did } = subscription.account;
    const shortestIntervalMs = subscriptionsByDid.get(did)?.intervalMs ?? Infinity;
    if (subscription.intervalMs < shortestIntervalMs) subscriptionsByDid.set(did, subscription);
  }
  return subscriptionsByDid;
}

function createJob(task: PollTask, subscription: PollSubscription, now: number): PollJob {
  return {
    task,
    subscription,
    polledAt: now,
    failureCount: 0,
    isRequested: true,
    isRunning: false,
  };
}

/** The time since the job's last poll, in intervals. A job is due from 1, which a request adds. */
function getPriority(job: PollJob, now: number): number {
  const backoffFactor = Math.min(2 ** job.failureCount, MAX_BACKOFF_FACTOR);
  const elapsedIntervals = (now - job.polledAt) / (job.subscription.intervalMs * backoffFactor);
  return job.isRequested ? elapsedIntervals + 1 : elapsedIntervals;
}

function selectNextJob(hostJobs: PollJob[], now: number): PollJob | undefined {
  const idleJobs = hostJobs.filter((job) => !job.isRunning);
  if (hostJobs.length - idleJobs.length >= MAX_RUNNING_POLLS_PER_HOST) return undefined;

  const dueJobs = idleJobs.filter((job) => getPriority(job, now) >= 1);
  if (dueJobs.length === 0) return undefined;
  return dueJobs.reduce((selectedJob, job) =>
    getPriority(job, now) > getPriority(selectedJob, now) ? job : selectedJob,
  );
}

/**
 * Decides which polls start. Each tick starts at most one per host, the most overdue relative to
 * its interval, so on a host with many accounts all intervals grow by the same factor.
 */
export class PollSchedule {
  private readonly jobsByTask = new Map<PollTask, Map<string, PollJob>>();

  addTask(task: PollTask): void {
    this.jobsByTask.set(task, new Map());
  }

  requestPoll(did: string, taskName?: string): void {
    for (const [task, jobsByDid] of this.jobsByTask) {
      const job = jobsByDid.get(did);
      if (job && (!taskName || taskName === task.name)) job.isRequested = true;
    }
  }

  /** Returns the jobs to run on this tick. Pass each to `finishJob` afterwards. */
  startDueJobs(now: number): PollJob[] {
    this.updateJobs(now);
    const jobs = this.groupJobsByHost().flatMap((hostJobs) => selectNextJob(hostJobs, now) ?? []);
    for (const job of jobs) {
      job.polledAt = now;
      job.isRequested = false;
      job.isRunning = true;
    }
    return jobs;
  }

  finishJob(job: PollJob, { hasFailed }: { hasFailed: boolean }): void {
    job.failureCount = hasFailed ? job.failureCount + 1 : 0;
    job.isRunning = false;
  }

  private updateJobs(now: number): void {
    for (const [task, jobsByDid] of this.jobsByTask) {
      const subscriptionsByDid = selectShortestIntervals(task.listSubscriptions());
      for (const [did, subscription] of subscriptionsByDid) {
        const job = jobsByDid.get(did);
        if (job) job.subscription = subscription;
        else jobsByDid.set(did, createJob(task, subscription, now));
      }
      for (const [did, job] of jobsByDid) {
        if (subscriptionsByDid.has(did) || job.isRunning) continue;
        jobsByDid.delete(did);
        task.onStop?.(did);
      }
    }
  }

  private groupJobsByHost(): PollJob[][] {
    const jobsByHost = new Map<string, PollJob[]>();
    for (const jobsByDid of this.jobsByTask.values()) {
      for (const job of jobsByDid.values()) {
        const { pdsUrl } = job.subscription.account;
        const hostJobs = jobsByHost.get(pdsUrl) ?? [];
        hostJobs.push(job);
        jobsByHost.set(pdsUrl, hostJobs);
      }
    }
    return [...jobsByHost.values()];
  }
}
