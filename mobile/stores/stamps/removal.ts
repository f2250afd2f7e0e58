import { removedStamp, revise, stopState, type Stamp, type StopDetail } from '@detention/core';
import type { Write } from '@/sync/outbox';
import type { Foundation } from '../account/foundation';
import { unpinningWrites } from '../stops/sites';

/** Removes these stamps, which are given earliest first, with a pin that one of them set, and opens their buttons again. */
export function removalWrites({ device }: Foundation, detail: StopDetail, removing: Stamp[]): Write[] {
  const { stop, stamps } = detail;
  if (removing.length === 0) return [];
  const nowMs = device.clock();
  const removed = removing.map((stamp) => removedStamp(stamp, nowMs)).reverse();
  const left = stamps.map((stamp) => removed.find(({ id }) => id === stamp.id) ?? stamp);
  const state = stopState(stop, left);
  const reopened = removing.every(({ kind }) => kind === 'checkin') ? stop : revise(stop, { skipped: [] }, nowMs);
  return [
    ...(removing.some(({ kind }) => kind === 'arrived') ? unpinningWrites(detail) : []),
    ...removed.map((record): Write => ({ type: 'stamp', record })),
    // The stop's stored state is what brings it back to Log Stop while there is no signal.
    { type: 'stop', record: { ...reopened, state } },
  ];
}
