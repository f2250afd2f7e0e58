import type { Stop, StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { windowEnd } from '../time/appointment';
import { floorTo, MINUTE_MS, SECOND_MS } from '../time/units';
import { payFor, type Pay, type PayTerms } from './pay';

export type DetentionTerms = PayTerms &
  Pick<Stop, 'appointmentAt' | 'freeMin'> &
  Partial<Pick<Stop, 'appointmentUntil'>>;

export interface Detention extends Pay {
  startMs: number;
  startedBy: 'appointment' | 'arrival';
  freeEndsMs: number;
  endMs: number;
  endedBy: 'departed' | 'completed';
  waitMin: number;
  billableMin: number;
  /** Whole minutes by which Arrived missed the appointment, or the end of its window. */
  lateMin: number;
}

// Invoices print seconds, so nothing finer may decide a minute.
const toWholeSecond = (moment: string | number): number => floorTo(new Date(moment).getTime(), SECOND_MS);
const wholeMinutes = (fromMs: number, toMs: number): number => Math.max(0, Math.floor((toMs - fromMs) / MINUTE_MS));

/** `end` is the stamp that stops the clock, or the present moment for a running total. */
export function calculateDetention(
  terms: DetentionTerms,
  arrivedAt: string,
  end: string | number,
  endedBy: Detention['endedBy'] = 'departed',
): Detention {
  const arrivedMs = toWholeSecond(arrivedAt);
  const appointmentMs = terms.appointmentAt === null ? null : toWholeSecond(terms.appointmentAt);
  const startMs = Math.max(arrivedMs, appointmentMs ?? arrivedMs);
  const windowEndAt = windowEnd({ appointmentUntil: null, ...terms });
  const endMs = toWholeSecond(end);
  const waitMin = wholeMinutes(startMs, endMs);
  const billableMin = Math.max(0, waitMin - terms.freeMin);
  return {
    startMs,
    startedBy: startMs === appointmentMs ? 'appointment' : 'arrival',
    freeEndsMs: startMs + terms.freeMin * MINUTE_MS,
    endMs,
    endedBy,
    waitMin,
    billableMin,
    ...payFor(billableMin, terms),
    lateMin: wholeMinutes(windowEndAt ? toWholeSecond(windowEndAt) : (appointmentMs ?? arrivedMs), arrivedMs),
  };
}

type Stamped = Pick<StopDetail, 'stop' | 'stamps'>;

/** The stamp that has stopped the clock, if one has. */
export function clockEnd({ stop, stamps }: Stamped): { kind: Detention['endedBy']; at: string } | null {
  const { completed, departed } = standingStamps(stamps);
  if (stop.clockEndsAt === 'completed' && completed) return { kind: 'completed', at: completed.at };
  return departed ? { kind: 'departed', at: departed.at } : null;
}

/** The running total, which stops with the clock. Null before Arrived. */
export function detentionSoFar(detail: Stamped, nowMs: number): Detention | null {
  const { arrived } = standingStamps(detail.stamps);
  const end = clockEnd(detail);
  return arrived ? calculateDetention(detail.stop, arrived.at, end?.at ?? nowMs, end?.kind) : null;
}

/** Null until the stop has both Arrived and Departed. */
export function finalDetention(detail: Stamped): Detention | null {
  const { departed } = standingStamps(detail.stamps);
  return departed ? detentionSoFar(detail, Date.parse(departed.at)) : null;
}
