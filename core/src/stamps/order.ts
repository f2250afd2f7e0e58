import type { Problem, Stamp, StampKind } from '../models';
import { floorTo, MINUTE_MS, SECOND_MS, toInstant } from '../time/units';
import { STAMP_LABELS, stampsInOrder } from './standing';

const KINDS_BEFORE: Record<StampKind, readonly StampKind[]> = {
  arrived: [],
  checkin: ['arrived'],
  dockIn: ['arrived'],
  completed: ['arrived', 'dockIn'],
  departed: ['arrived', 'checkin', 'dockIn', 'completed'],
};

/** The stamps between which this kind must lie. */
export function neighboursOf(kind: StampKind, stamps: readonly Stamp[]): { before?: Stamp; after?: Stamp } {
  const inTimeOrder = stampsInOrder(stamps);
  return {
    before: inTimeOrder.filter((stamp) => KINDS_BEFORE[kind].includes(stamp.kind)).pop(),
    after: inTimeOrder.find((stamp) => KINDS_BEFORE[stamp.kind].includes(kind)),
  };
}

export function orderProblem(kind: StampKind, at: string, stamps: readonly Stamp[]): Problem | null {
  const { before, after } = neighboursOf(kind, stamps);
  const outOfOrder = (side: string, neighbour: Stamp): Problem => ({
    code: 'stamp_order',
    field: 'at',
    message: `${STAMP_LABELS[kind]} can't be ${side} ${STAMP_LABELS[neighbour.kind]}. Stamps must stay in order.`,
  });
  if (before && at < before.at) return outOfOrder('before', before);
  if (after && at > after.at) return outOfOrder('after', after);
  return null;
}

/** A typed time has no seconds, so one in a neighbour's minute takes that neighbour's second. */
export function fitTypedTime(kind: StampKind, at: string, stamps: readonly Stamp[]): string {
  const { before, after } = neighboursOf(kind, stamps);
  const sharesMinute = (neighbour: Stamp): boolean =>
    floorTo(Date.parse(neighbour.at), MINUTE_MS) === floorTo(Date.parse(at), MINUTE_MS);
  if (before && at < before.at && sharesMinute(before)) return before.at;
  if (after && at > after.at && sharesMinute(after)) return after.at;
  return at;
}

/** A tap is never refused. When the clock has run backwards, it takes the time of the stamp before. */
export function timeOfTap(
  kind: StampKind,
  nowMs: number,
  stamps: readonly Stamp[],
): Pick<Stamp, 'at' | 'backwardsClockAt'> {
  const tappedAt = toInstant(floorTo(nowMs, SECOND_MS));
  const { before } = neighboursOf(kind, stamps);
  return before && tappedAt < before.at
    ? { at: before.at, backwardsClockAt: tappedAt }
    : { at: tappedAt, backwardsClockAt: null };
}
