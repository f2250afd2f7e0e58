import { SECOND_MS } from '@detention/core';

/** Multiplied only when asked, since to read `SECOND_MS` here would load `core` before the database starts to open. */
const QUEUE_DRAINED_SECONDS = 10;
const startedMs = Date.now();

/** With scenes, iOS may start no JavaScript for a crossing. The report then waits until the app is next opened. */
export async function mayHoldOldReports(): Promise<boolean> {
  return Date.now() - startedMs < QUEUE_DRAINED_SECONDS * SECOND_MS;
}
