import type { Stamp } from '../models';
import { revise } from '../sync/versions';
import { toInstant } from '../time/units';
import { stampsInOrder } from './standing';

/** Stamps go latest first, so that those that are left stay in order. Check-in is apart from the others. */
export function canRemove(stamp: Stamp, stamps: readonly Stamp[]): boolean {
  const inOrder = stampsInOrder(stamps).filter(({ kind }) => kind !== 'checkin' || stamp.kind === 'arrived');
  return stamp.kind === 'checkin' || inOrder[inOrder.length - 1]?.id === stamp.id;
}

/** The write that removes a stamp. It stays a record, so that every phone and a restored server come to agree. */
export function removedStamp(stamp: Stamp, nowMs: number): Stamp {
  return revise(stamp, { setAside: true, removedAt: toInstant(nowMs) }, nowMs);
}
