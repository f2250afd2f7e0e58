import { availableParallelism } from 'node:os';
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@detention/core';
import { Mutex, Semaphore } from 'async-mutex';

/* How bulk work stays out of the stamps' way. A low priority is not enough: a busy core finishes its time slice first. */

const LONGEST_REST_MS = 12;
/** For the server's thread, V8's threads and the database. */
const KEPT_CORES = 3;
const LONGEST_HOLD_MS = 2 * SECOND_MS;

const spareCores = new Semaphore(Math.max(1, availableParallelism() - KEPT_CORES));

/** Resolves when the next small step of bulk work may go. */
export type Pace = () => Promise<void>;

/** Steps go one at a time: a millisecond apart on an idle server, and further the busier its thread is. */
export function createPace(): Pace {
  const oneAtATime = new Mutex();
  let lastSeen = performance.eventLoopUtilization();
  return () =>
    oneAtATime.runExclusive(() => {
      const { utilization } = performance.eventLoopUtilization(lastSeen);
      lastSeen = performance.eventLoopUtilization();
      return sleep(1 + Math.floor((LONGEST_REST_MS - 1) * utilization));
    });
}

/** Work that overruns goes on but gives up its turn, so that a stuck PDF holds up no upload. */
export async function onSpareCore<Result>(work: () => Promise<Result>): Promise<Result> {
  const [, release] = await spareCores.acquire();
  const overrun = setTimeout(release, LONGEST_HOLD_MS);
  try {
    return await work();
  } finally {
    clearTimeout(overrun);
    release();
  }
}
