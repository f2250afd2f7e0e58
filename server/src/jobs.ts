import type { Context } from './context';

export interface Job {
  name: string;
  everyMs: number;
  /** Does all that is due. A long run should end early once `stopping` is aborted. Other instances run it too. */
  run(stopping: AbortSignal): Promise<void>;
  /** Releases what the job holds open, at shutdown. */
  close?(): void | Promise<void>;
}

export interface JobRunner {
  /** Runs each job now, then on its timer and on its alarm. */
  start(): void;
  runOnce(): Promise<void>;
  stop(): Promise<void>;
}

/** A job never overlaps itself, and an alarm during a run causes one more run. */
export function createJobRunner({ log, jobAlarms }: Context, jobs: Job[]): JobRunner {
  const stopping = new AbortController();
  const timers: NodeJS.Timeout[] = [];
  const lastRuns = new Map<Job, Promise<unknown>>();
  const waitingRuns = new Map<Job, Promise<void>>();

  function requestRun(job: Job): Promise<void> {
    const waiting = waitingRuns.get(job);
    if (waiting) return waiting;
    const run = (lastRuns.get(job) ?? Promise.resolve()).then(async () => {
      waitingRuns.delete(job);
      if (!stopping.signal.aborted) await job.run(stopping.signal);
    });
    waitingRuns.set(job, run);
    lastRuns.set(
      job,
      run.catch((error: unknown) => log.error({ err: error, job: job.name }, 'job failed')),
    );
    return run;
  }

  return {
    start() {
      for (const job of jobs) {
        const wake = (): void => void requestRun(job);
        timers.push(setInterval(wake, job.everyMs));
        jobAlarms.on(job.name, wake);
        wake();
      }
    },
    async runOnce() {
      for (const job of jobs) await requestRun(job);
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      await Promise.all(lastRuns.values());
      await Promise.all(jobs.map((job) => job.close?.()));
    },
  };
}
