import {
  admitStamp,
  canRemove,
  chosenAt,
  editedStamp,
  floorTo,
  isUndecided,
  leftOutStamp,
  MINUTE_MS,
  revise,
  standingStamps,
  type SkippableKind,
  type Stamp,
  type StampKind,
  type StopDetail,
} from '@detention/core';
import { Refusal } from '@/api/errors';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { newStamp } from '../stops/new-records';
import { arrivalWrites } from '../stops/sites';
import type { PinCheck } from './pin-check';
import { removalWrites } from './removal';

/** Each rejects with a `Refusal` when the stamps would be out of order or in the future. */
export interface StampCorrections {
  /** Edits the stamp of this kind, or types in one that was forgotten. */
  setTime(stopId: string, kind: StampKind, at: string): Promise<void>;
  skip(stopId: string, kind: SkippableKind): Promise<void>;
  /** Removes the stamp of this kind, if it is the latest. The history keeps it. */
  remove(stopId: string, kind: StampKind): Promise<void>;
  /** Makes a stamp that was set aside or removed the one that counts. */
  choose(stopId: string, stampId: string): Promise<void>;
  /** Agrees that a stamp which was set aside does not count, which ends the warning on every phone. */
  leaveOut(stopId: string, stampId: string): Promise<void>;
}

export function createStampCorrections(foundation: Foundation, pinCheck: PinCheck): StampCorrections {
  const { device, outbox, stops } = foundation;

  async function save(detail: StopDetail, write: Stamp): Promise<void> {
    const admission = admitStamp(detail.stamps, write, { nowMs: device.clock() });
    if ('problem' in admission) throw new Refusal(admission.problem);
    if (admission.changed.length === 0) return;
    const stamps = admission.changed.map((record): Write => ({ type: 'stamp', record }));
    await outbox.add([...arrivalWrites(foundation, detail), ...stamps]);
  }

  return {
    setTime: (stopId, kind, at) =>
      stops.act(stopId, (detail) => {
        const stamp = standingStamps(detail.stamps)[kind];
        // Saving the minute that is already there is no edit.
        if (stamp && floorTo(Date.parse(stamp.at), MINUTE_MS) === Date.parse(at)) return Promise.resolve();
        if (stamp) return save(detail, editedStamp(stamp, at, detail.stamps, device.clock()));
        // Checked with no device id, since here a clash with another stamp is the driver's to mend.
        const typed = newStamp(foundation, { stopId, kind, at, enteredLater: true });
        const admission = admitStamp(detail.stamps, { ...typed, deviceId: null }, { nowMs: device.clock() });
        if ('problem' in admission) throw new Refusal(admission.problem);
        return save(detail, typed);
      }),
    skip: (stopId, kind) =>
      stops.act(stopId, ({ stop }) => {
        const skipped = [...new Set([...stop.skipped, kind])];
        return outbox.add([{ type: 'stop', record: revise(stop, { skipped }, device.clock()) }]);
      }),
    remove: (stopId, kind) =>
      stops.act(stopId, async (detail) => {
        const stamp = standingStamps(detail.stamps)[kind];
        if (!stamp) return;
        if (!canRemove(stamp, detail.stamps)) {
          throw new Refusal({ code: 'stamp_order', message: 'Remove the later stamps first.' });
        }
        await outbox.add(removalWrites(foundation, detail, [stamp]));
        if (kind === 'arrived') pinCheck.withdraw(stopId);
      }),
    choose: (stopId, stampId) =>
      stops.act(stopId, async (detail) => {
        const stamp = detail.stamps.find(({ id }) => id === stampId);
        if (!stamp) return;
        // Newer than every rival's choice, so that it also stands here before the server has answered.
        const afterMs = Math.max(device.clock(), ...detail.stamps.map((each) => chosenAt(each) + 1));
        const setAside = { ...stamp, setAside: true };
        const stamps = detail.stamps.map((each) => (each === stamp ? setAside : each));
        await save({ ...detail, stamps }, revise(setAside, { setAside: false, removedAt: null }, afterMs));
      }),

    leaveOut: (stopId, stampId) =>
      stops.act(stopId, async ({ stamps }) => {
        const stamp = stamps.find(({ id }) => id === stampId);
        if (!stamp || !isUndecided(stamp)) return;
        await outbox.add([{ type: 'stamp', record: leftOutStamp(stamp, device.clock()) }]);
      }),
  };
}
