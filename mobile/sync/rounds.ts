import { SECOND_MS } from '@detention/core';

const FIRST_PAUSE_MS = 2 * SECOND_MS;
const LONGEST_PAUSE_MS = 60 * SECOND_MS;

export interface Rounds {
  /** Runs a round now, or right after the one under way, and resolves when it is over. */
  run(): Promise<void>;
}

/** Repeats `round`, which must not reject, with pauses that double until `run` is called again. */
export function repeatWithBackoff(round: () => Promise<void>, signal: AbortSignal): Rounds {
  let running: Promise<void> | null = null;
  let wanted = false;
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runWhileWanted(): Promise<void> {
    clearTimeout(timer);
    // Lets `running` be set first, and gathers the calls of one tick into one round.
    await Promise.resolve();
    while (wanted && !signal.aborted) {
      wanted = false;
      await round();
    }
    running = null;
    if (signal.aborted) return;
    timer = setTimeout(start, pauseMs);
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
  }

  function start(): Promise<void> {
    wanted = true;
    running ??= runWhileWanted();
    return running;
  }

  return {
    run() {
      pauseMs = FIRST_PAUSE_MS;
      return start();
    },
  };
}
