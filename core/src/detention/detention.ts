import type { Stop, StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { floorTo, MINUTE_MS, SECOND_MS } from '../time/units';

export type DetentionTerms = Pick<Stop, 'appointmentAt' | 'freeMin' | 'rateCents'>;

export interface Detention {
  startMs: number;
  startedBy: 'appointment' | 'arrival';
  freeEndsMs: number;
  endMs: number;
  waitMin: number;
  billableMin: number;
  payCents: number;
  /** Whole minutes by which Arrived missed the appointment. */
  lateMin: number;
}

// Invoices print seconds, so nothing finer may decide a minute.
const toWholeSecond = (moment: string | number): number => floorTo(new Date(moment).getTime(), SECOND_MS);
const wholeMinutes = (fromMs: number, toMs: number): number => Math.max(0, Math.floor((toMs - fromMs) / MINUTE_MS));

/** `end` is Departed, or the present moment for a running total. */
export function calculateDetention(terms: DetentionTerms, arrivedAt: string, end: string | number): Detention {
  const arrivedMs = toWholeSecond(arrivedAt);
  const appointmentMs = terms.appointmentAt === null ? null : toWholeSecond(terms.appointmentAt);
  const startMs = Math.max(arrivedMs, appointmentMs ?? arrivedMs);
  const endMs = toWholeSecond(end);
  const waitMin = wholeMinutes(startMs, endMs);
  const billableMin = Math.max(0, waitMin - terms.freeMin);
  return {
    startMs,
    startedBy: startMs === appointmentMs ? 'appointment' : 'arrival',
    freeEndsMs: startMs + terms.freeMin * MINUTE_MS,
    endMs,
    waitMin,
    billableMin,
    payCents: Math.round((billableMin * terms.rateCents) / 60),
    lateMin: wholeMinutes(appointmentMs ?? arrivedMs, arrivedMs),
  };
}

type Stamped = Pick<StopDetail, 'stop' | 'stamps'>;

/** The running total, which stops at Departed. Null before Arrived. */
export function detentionSoFar({ stop, stamps }: Stamped, nowMs: number): Detention | null {
  const { arrived, departed } = standingStamps(stamps);
  return arrived ? calculateDetention(stop, arrived.at, departed?.at ?? nowMs) : null;
}

/** Null until the stop has both Arrived and Departed. */
export function finalDetention({ stop, stamps }: Stamped): Detention | null {
  const { arrived, departed } = standingStamps(stamps);
  return arrived && departed ? calculateDetention(stop, arrived.at, departed.at) : null;
}
