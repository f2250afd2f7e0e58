import { calculateDetention, detentionSoFar } from '../detention/detention';
import type { StopDetail } from '../models';
import { isActive, standingStamps, stopState } from '../stamps/standing';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { alertId, type Alert, type ReminderKind } from './ids';
import { reminderText } from './reminder-text';

/** iOS keeps 64 and silently drops the rest. */
export const MAX_PENDING_REMINDERS = 60;
/** After two days the stop was most likely forgotten, and an hourly ping would only annoy. */
export const MAX_HOURLY_TOTALS = 48;
const HEADS_UP_MS = 30 * MINUTE_MS;
const STILL_OPEN_MS = 12 * HOUR_MS;

export interface ReminderPlan {
  /** To be scheduled, soonest first. */
  upcoming: Alert[];
  /** Those whose time has come and that may stay on screen. */
  due: Alert[];
}

export interface ReminderSettings {
  nowMs: number;
  /** When dock reminders lock: `allowedUntilMs`, or -Infinity while the driver has them off. */
  dockRemindersUntilMs: number;
}

interface Slot {
  detail: StopDetail;
  kind: ReminderKind;
  atMs: number;
  hour?: number;
}

/** What the phone should hold now for these stops. Stops that are over give nothing. */
export function planReminders(details: readonly StopDetail[], settings: ReminderSettings): ReminderPlan {
  const { nowMs, dockRemindersUntilMs } = settings;
  const slots = details
    .filter(({ stop, stamps }) => isActive(stopState(stop, stamps)))
    .flatMap(slotsOf)
    .filter(({ kind, atMs }) => kind === 'stillOpen' || Math.max(atMs, nowMs) < dockRemindersUntilMs)
    .sort(soonestFirst);
  const isDue = ({ kind, atMs }: Slot): boolean => kind === 'onSite' || atMs <= nowMs;
  const isOutdated = ({ kind, atMs }: Slot): boolean =>
    kind !== 'onSite' && kind !== 'stillOpen' && atMs + HOUR_MS <= nowMs;

  const future = slots.filter((slot) => !isDue(slot));
  // A day of hourly totals must not crowd out the one reminder that saves a forgotten stop.
  const upcoming = [
    ...future.filter(({ kind }) => kind === 'stillOpen'),
    ...future.filter(({ kind }) => kind !== 'stillOpen'),
  ].slice(0, MAX_PENDING_REMINDERS);
  return {
    upcoming: upcoming.sort(soonestFirst).map(toAlert),
    due: slots.filter((slot) => isDue(slot) && !isOutdated(slot)).map(toAlert),
  };
}

const soonestFirst = (a: Slot, b: Slot): number => a.atMs - b.atMs;

function toAlert({ detail, kind, atMs, hour }: Slot): Alert {
  return {
    id: alertId(kind, detail.stop.id, hour),
    atMs,
    ...reminderText(kind, detail, atMs, detentionSoFar(detail, atMs)),
  };
}

function slotsOf(detail: StopDetail): Slot[] {
  const { stop, stamps, advanceNotices } = detail;
  const slot = (kind: ReminderKind, atMs: number, hour?: number): Slot => ({ detail, kind, atMs, hour });
  const appointmentMs = stop.appointmentAt === null ? null : Date.parse(stop.appointmentAt);
  const forAppointment =
    appointmentMs === null
      ? []
      : [slot('appointmentSoon', appointmentMs - HEADS_UP_MS), slot('appointment', appointmentMs)];

  const { arrived } = standingStamps(stamps);
  if (!arrived) return forAppointment;
  const arrivedMs = Date.parse(arrived.at);
  const { freeEndsMs } = calculateDetention(stop, arrived.at, arrived.at);
  const isBrokerTold = advanceNotices.some(({ status }) => status !== 'failed');
  const hours = Array.from({ length: MAX_HOURLY_TOTALS }, (_, index) => index + 1);
  const later = [
    ...forAppointment,
    ...(isBrokerTold ? [] : [slot('noticeDue', freeEndsMs - HEADS_UP_MS)]),
    slot('freeTimeOver', freeEndsMs),
    ...hours.map((hour) => slot('hourlyTotal', freeEndsMs + hour * HOUR_MS, hour)),
    slot('stillOpen', arrivedMs + STILL_OPEN_MS),
  ];
  return [slot('onSite', arrivedMs), ...later.filter(({ atMs }) => atMs > arrivedMs)];
}
