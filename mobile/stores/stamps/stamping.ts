import {
  canTap,
  isOnSite,
  metersFromPin,
  SECOND_MS,
  sitePin,
  stopState,
  timeOfTap,
  type Stamp,
  type StampKind,
  type StopDetail,
} from '@detention/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxEntry, Write } from '@/sync/outbox';
import { familyOf } from '@/sync/rows';
import type { Foundation } from '../account/foundation';
import { newStamp, newStop } from '../stops/new-records';
import { arrivalWrites } from '../stops/sites';
import { until } from '../until';
import type { PinCheck } from './pin-check';

export const UNDO_WINDOW_MS = 6 * SECOND_MS;
/** The next button appears under the finger, so it ignores the second half of a double tap. */
export const DOUBLE_TAP_MS = 700;

export interface StampingState {
  /** Stamps that are on disk and waiting for GPS. */
  locatingIds: string[];
  undoable: Stamp | null;
  /** True just after a tap, while the buttons rest. */
  resting: boolean;
}

export interface TapOptions {
  /** Stamps the time at which the truck crossed the zone, in place of the present. */
  crossedMs?: number;
  /** Lets Departed pass over the stamps that were missed. */
  isLeaving?: boolean;
}

export interface Stamping {
  store: StoreApi<StampingState>;
  /** Resolves once the stamp is on disk, before GPS is asked. Null when that button is not the one to tap. */
  tap(stopId: string, kind: StampKind, options?: TapOptions): Promise<Stamp | null>;
  /** Starts a stop with nothing but Arrived. */
  arriveNow(): Promise<Stamp | null>;
  undo(): Promise<void>;
  /** Ends the undo window early, for a driver who has moved on to the invoice. */
  keep(): void;
}

export function createStamping(foundation: Foundation, pinCheck: PinCheck): Stamping {
  const { device, outbox, stops, serverClock, signal, onClose } = foundation;
  const store = createStore<StampingState>(() => ({ locatingIds: [], undoable: null, resting: false }));
  const unsent = (): OutboxEntry[] => outbox.store.getState().entries;
  /** The undo window may end while an undo is still being written, and must not release that stamp. */
  const takenBack = new WeakSet<Stamp>();
  const beganStop = new WeakSet<Stamp>();
  /** Not in the store, since to draw the buttons at rest would hold up the write. */
  let isWriting = false;
  const keep = (): void => store.setState({ undoable: null });

  // Undo takes along a stop that the stamp began, so it ends once the driver has put a photo or details into that stop.
  onClose(
    outbox.store.subscribe(({ entries }) => {
      const { undoable } = store.getState();
      if (!undoable || !beganStop.has(undoable)) return;
      if (entries.some((entry) => !entry.heldFor && familyOf(entry) === undoable.stopId)) keep();
    }),
  );

  async function once(write: (tappedMs: number) => Promise<Stamp | null>): Promise<Stamp | null> {
    if (isWriting || store.getState().resting) return null;
    isWriting = true;
    try {
      return await write(device.clock());
    } finally {
      isWriting = false;
      store.setState({ resting: true });
      void device.wait(DOUBLE_TAP_MS).then(() => store.setState({ resting: false }));
    }
  }

  async function stampAt(
    { stop, stamps }: Pick<StopDetail, 'stop' | 'stamps'>,
    kind: StampKind,
    tappedMs: number,
    before: Write[],
    crossedMs?: number,
  ): Promise<Stamp> {
    const clockOffsetMs = serverClock.store.getState().offsetMs;
    const time = timeOfTap(kind, crossedMs ?? tappedMs, stamps);
    const crossingConfirmedAt = crossedMs === undefined ? null : timeOfTap(kind, tappedMs, stamps).at;
    const stamp = newStamp(foundation, { stopId: stop.id, kind, ...time, crossingConfirmedAt, clockOffsetMs });
    store.setState(({ locatingIds }) => ({ locatingIds: [...locatingIds, stamp.id] }));
    const writes: Write[] = [...before, { type: 'stamp', record: stamp }];
    await outbox.add(writes.map((write) => ({ ...write, heldFor: stamp.id })));
    device.haptic('stamp');
    store.setState({ undoable: stamp });
    stops.choose(stop.id);
    void finish(stamp);
    return stamp;
  }

  /** Whatever goes wrong after the tap, the stamp is released as it stands. */
  async function finish(stamp: Stamp): Promise<void> {
    const endUndo = (): void => void (store.getState().undoable === stamp && store.setState({ undoable: null }));
    void device.wait(UNDO_WINDOW_MS).then(endUndo);
    await Promise.all([
      until(store, ({ undoable }) => undoable !== stamp),
      addPosition(stamp).catch(device.reportError),
    ]);
    if (!takenBack.has(stamp)) outbox.release(stamp.id);
  }

  async function addPosition(stamp: Stamp): Promise<void> {
    const isWanted = (): boolean =>
      !signal.aborted && !takenBack.has(stamp) && unsent().some(({ heldFor }) => heldFor === stamp.id);
    const check = stamp.kind === 'arrived' && { stopId: stamp.stopId, stampId: stamp.id };
    try {
      const fix = await device.locate();
      if (check && isWanted()) await pinCheck.expect(check);
      if (!isWanted()) return;
      await stops.act(stamp.stopId, (detail) =>
        outbox.amend(stamp.id, { ...fix, distanceFromPinM: metersFromPin(fix, sitePin(detail)) }),
      );
    } finally {
      store.setState(({ locatingIds }) => ({ locatingIds: locatingIds.filter((id) => id !== stamp.id) }));
    }
    if (check && isWanted()) await pinCheck.run(check, () => takeBack(stamp));
  }

  /** Removes a held stamp with all that rests on it: later stamps, the pin it set, a stop that it began. */
  async function takeBack(stamp: Stamp): Promise<void> {
    const first = unsent().find(({ heldFor }) => heldFor === stamp.id);
    if (!first || takenBack.has(stamp)) return;
    const restsOnIt = (entry: OutboxEntry): boolean => {
      if (entry.seq < first.seq || familyOf(entry) !== stamp.stopId) return false;
      return (
        beganStop.has(stamp) || (entry.type === 'stamp' && (stamp.kind === 'arrived' || entry.record.id === stamp.id))
      );
    };
    takenBack.add(stamp);
    if (store.getState().undoable === stamp) store.setState({ undoable: null });
    await stops.act(stamp.stopId, () => outbox.discard((entry) => entry.heldFor === stamp.id || restsOnIt(entry)));
    if (stamp.kind === 'arrived') pinCheck.withdraw(stamp.stopId);
  }

  return {
    store,
    tap: (stopId, kind, { crossedMs, isLeaving } = {}) =>
      once((tappedMs) =>
        stops.act(stopId, async (detail) => {
          const mayLeave = isLeaving && kind === 'departed' && isOnSite(stopState(detail.stop, detail.stamps));
          if (!mayLeave && !canTap(detail, kind)) return null;
          return stampAt(detail, kind, tappedMs, arrivalWrites(foundation, detail), crossedMs);
        }),
      ),
    arriveNow: () =>
      once(async (tappedMs) => {
        const stop = newStop(foundation, { termsConfirmed: false });
        const stamp = await stampAt({ stop, stamps: [] }, 'arrived', tappedMs, [{ type: 'stop', record: stop }]);
        beganStop.add(stamp);
        return stamp;
      }),
    keep,
    async undo() {
      const { undoable } = store.getState();
      if (undoable) await takeBack(undoable);
    },
  };
}
