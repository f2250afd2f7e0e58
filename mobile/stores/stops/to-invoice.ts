import { DAY_MS, toInstant, toInvoice, type ToInvoice } from '@detention/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { unbilledStopIds } from '@/sync/unbilled';
import type { Workspace } from '../account/workspace';
import type { StopsStore } from './stops';
import { touchedIds } from './touched';

/** Bounds that keep the list's cost apart from the size of the history. Older stops are still under Stops. */
const LOOK_BACK_MS = 90 * DAY_MS;
export const MOST_STOPS = 50;

export interface ToInvoiceStore {
  /** The finished stops that wait for an invoice, latest deadline first. */
  store: StoreApi<ToInvoice[]>;
  /** Resolves once the list has caught up with the records. */
  settled(): Promise<void>;
}

export function createToInvoice(workspace: Workspace, stops: StopsStore): ToInvoiceStore {
  const { device, database, records, userId, signal } = workspace;
  const store = createStore<ToInvoice[]>(() => []);
  const reading = new Mutex();
  /** The families that changed since the last read: null if any may have, and empty while no read is queued. */
  let changed: string[] | null = [];

  /** A stop that is still under way, and was before, is no news here. */
  const isUnderWay = (id: string): boolean =>
    stops.store.getState().activeIds.includes(id) && !store.getState().some(({ detail }) => detail.stop.id === id);

  const since = (): string => toInstant(device.clock() - LOOK_BACK_MS);
  const waitingAmong = async (ids: string[]): Promise<ToInvoice[]> =>
    (await records.details(ids)).flatMap((detail) => (detail.stop.createdAt > since() && toInvoice(detail)) || []);

  async function read(): Promise<void> {
    const families = changed;
    changed = [];
    // A tap waits for the stops in hand, so they go first.
    await stops.settled();
    if (signal.aborted || families?.every(isUnderWay)) return;
    const before = store.getState();
    const touched = touchedIds(
      families,
      before.map(({ detail }) => detail),
    );
    const patched = touched && [
      ...before.filter(({ detail }) => !touched.includes(detail.stop.id)),
      ...(await waitingAmong(touched)),
    ];
    // A place that comes free in a full list goes to the next stop.
    const hasFreedPlace = patched && before.length === MOST_STOPS && patched.length < MOST_STOPS;
    const waiting =
      patched && !hasFreedPlace
        ? patched
        : await waitingAmong(await unbilledStopIds(database, userId, since(), MOST_STOPS));
    store.setState(replaceEqualDeep(before, waiting.sort((a, b) => b.dueMs - a.dueMs).slice(0, MOST_STOPS)), true);
  }

  function refresh(families?: string[]): void {
    const isQueued = changed?.length !== 0;
    changed = changed && families ? [...changed, ...families] : null;
    if (isQueued) return;
    reading.runExclusive(read).catch(device.reportError);
  }

  workspace.onRecordsChange(refresh);
  refresh();
  return { store, settled: () => reading.waitForUnlock() };
}
