import type { StopDetail } from '../models';
import { windowEnd } from '../time/appointment';
import { HOUR_MS } from '../time/units';
import { isActive, isOnSite, standingStamps, stopState } from './standing';

type Stamped = Pick<StopDetail, 'stop' | 'stamps'>;

/** Until then a driver may only be late. */
const MISSED_AFTER_MS = 12 * HOUR_MS;
/** A stop with no appointment can be a long drive away when it is planned. */
const UNTIMED_MISSED_AFTER_MS = 72 * HOUR_MS;

/** The driver put this stop on Log Stop by hand. */
export interface StopChoice {
  stopId: string;
  atMs: number;
}

/** Null unless the driver is still on site. */
function onSiteSinceMs({ stop, stamps }: Stamped): number | null {
  if (!isOnSite(stopState(stop, stamps))) return null;
  return Date.parse(standingStamps(stamps).arrived?.at ?? stop.createdAt);
}

function missedAtMs({ stop }: Stamped): number {
  if (!stop.appointmentAt) return Date.parse(stop.createdAt) + UNTIMED_MISSED_AFTER_MS;
  return Date.parse(windowEnd(stop) ?? stop.appointmentAt) + MISSED_AFTER_MS;
}

/** A stop with no appointment is due at once, but after the stops of its load that were planned before it. */
function dueMs({ stop }: Stamped, all: readonly Stamped[]): number {
  if (stop.appointmentAt) return Date.parse(stop.appointmentAt);
  const earlier = all.filter(
    (each) => stop.loadNo && each.stop.loadNo === stop.loadNo && each.stop.createdAt <= stop.createdAt,
  );
  return Math.max(
    Date.parse(stop.createdAt),
    ...earlier.map((each) => Date.parse(each.stop.appointmentAt ?? stop.createdAt)),
  );
}

/** Open stops, latest arrival first. Then planned ones, soonest first. Then missed ones, latest first. */
export function inWorkingOrder<Detail extends Stamped>(details: readonly Detail[], nowMs: number): Detail[] {
  const active = details.filter(({ stop, stamps }) => isActive(stopState(stop, stamps)));
  function rank(detail: Detail): { group: number; place: number } {
    const sinceMs = onSiteSinceMs(detail);
    if (sinceMs !== null) return { group: 0, place: -sinceMs };
    return nowMs < missedAtMs(detail)
      ? { group: 1, place: dueMs(detail, active) }
      : { group: 2, place: -missedAtMs(detail) };
  }
  return active
    .map((detail) => ({ detail, ...rank(detail), age: detail.stop.createdAt + detail.stop.id }))
    .sort((a, b) => a.group - b.group || a.place - b.place || (a.age < b.age ? -1 : 1))
    .map(({ detail }) => detail);
}

/** A choice by hand lapses when its stop ends or is missed, and when the driver arrives somewhere else. */
export function isChoiceInForce({ stopId, atMs }: StopChoice, details: readonly Stamped[], nowMs: number): boolean {
  const chosen = details.find(({ stop }) => stop.id === stopId);
  if (!chosen || !isActive(stopState(chosen.stop, chosen.stamps))) return false;
  const isMissedSince = onSiteSinceMs(chosen) === null && atMs < missedAtMs(chosen) && missedAtMs(chosen) <= nowMs;
  return !isMissedSince && !details.some((other) => other !== chosen && (onSiteSinceMs(other) ?? 0) > atMs);
}

/** The stop on Log Stop, which auto-detect watches: the one that the driver is at, else the one due next. */
export function currentStopId(details: readonly Stamped[], choice: StopChoice | null, nowMs: number): string | null {
  if (choice && isChoiceInForce(choice, details, nowMs)) return choice.stopId;
  return inWorkingOrder(details, nowMs)[0]?.stop.id ?? null;
}
