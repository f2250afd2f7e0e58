import type { Stamp, StampKind } from '../models';
import { formatDate } from '../text/format';
import { HOUR_MS, toInstant } from '../time/units';
import { neighboursOf } from './order';
import { stampsInOrder, standingStamps } from './standing';

/** A longer stay is more often a wrong day than a real wait. */
export const LONG_STAY_MS = 12 * HOUR_MS;

/** Where typing a stamp's time starts. A forgotten one belongs on the day of its neighbours, however late it is typed. */
export function timeToTypeFrom(kind: StampKind, stamps: readonly Stamp[], timeZone: string, nowMs: number): string {
  const { before, after } = neighboursOf(kind, stamps);
  const isLate = before && formatDate(before.at, timeZone) !== formatDate(nowMs, timeZone);
  return (standingStamps(stamps)[kind] ?? after ?? (isLate ? before : null))?.at ?? toInstant(nowMs);
}

/** From the first stamp to the last. */
export function stayMs(stamps: readonly Stamp[]): number {
  return spanOf(stampsInOrder(stamps).map(({ at }) => at));
}

/** The stay that this typed time would make, if that is long and this time is one of its ends. */
export function longStayWith(kind: StampKind, at: string, stamps: readonly Stamp[]): number | null {
  const others = stampsInOrder(stamps).flatMap((stamp) => (stamp.kind === kind ? [] : stamp.at));
  const spanMs = spanOf([at, ...others]);
  return spanMs > Math.max(LONG_STAY_MS, spanOf(others)) ? spanMs : null;
}

function spanOf(instants: string[]): number {
  const times = instants.map(Date.parse);
  return times.length > 0 ? Math.max(...times) - Math.min(...times) : 0;
}
