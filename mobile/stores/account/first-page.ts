import { SECOND_MS } from '@detention/core';
import type { Account } from './account';

const LONGEST_WAIT_MS = SECOND_MS;

/** A restore's first page has the open stops. Without a moment for it, Log Stop would offer to start another. */
export async function waitForOpenStops({ device, sync, stops, onRecordsChange }: Account): Promise<void> {
  if (!sync.store.getState().restoring) return;
  const firstPage = new Promise<void>((resolve) => onRecordsChange(() => resolve()));
  await Promise.race([firstPage, sync.syncNow(), device.wait(LONGEST_WAIT_MS)]);
  await stops.settled();
}
