import { calculateDetention, clockEnd, detentionSoFar } from '../detention/detention';
import { isBrokerTold, noticeDeadlineMs, toInvoice } from '../invoices/deadlines';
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
const NOTICE_HEADS_UP_MS = 15 * MINUTE_MS;
const INVOICE_NUDGE_MS = 2 * HOUR_MS;

/** These save a forgotten stop or invoice, so they need neither Pro nor the toggle, and stay until that is mended. */
const isAlwaysOn = (kind: ReminderKind): boolean => ['stillOpen', 'toInvoice', 'invoiceDeadline'].includes(kind);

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

/** What the phone should hold now for these stops. Stops that are over give nothing, unless they wait for an invoice. */
export function planReminders(details: readonly StopDetail[], settings: ReminderSettings): ReminderPlan {
  const { nowMs, dockRemindersUntilMs } = settings;
  const slots = details
    .flatMap((detail) => (isActive(stopState(detail.stop, detail.stamps)) ? slotsOf(detail) : invoiceSlotsOf(detail)))
    .filter(({ kind, atMs }) => isAlwaysOn(kind) || Math.max(atMs, nowMs) < dockRemindersUntilMs)
    .sort(soonestFirst);
  const isDue = ({ kind, atMs }: Slot): boolean => kind === 'onSite' || atMs <= nowMs;
  const isOutdated = ({ kind, atMs }: Slot): boolean =>
    kind !== 'onSite' && !isAlwaysOn(kind) && atMs + HOUR_MS <= nowMs;

  const future = slots.filter((slot) => !isDue(slot));
  // A day of hourly totals must not crowd out the others that matter more.
  const upcoming = [
    ...future.filter(({ kind }) => isAlwaysOn(kind)),
    ...future.filter(({ kind }) => !isAlwaysOn(kind)),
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

function invoiceSlotsOf(detail: StopDetail): Slot[] {
  const { departed } = standingStamps(detail.stamps);
  const dueMs = toInvoice(detail)?.dueMs;
  if (!departed || !dueMs) return [];
  const departedMs = Date.parse(departed.at);
  const firstMs = departedMs + INVOICE_NUDGE_MS;
  // A deadline of only a few hours gets one reminder, halfway.
  const lastMs = Math.max(dueMs - INVOICE_NUDGE_MS, (departedMs + dueMs) / 2);
  const last: Slot = { detail, kind: 'invoiceDeadline', atMs: lastMs };
  return firstMs < lastMs ? [{ detail, kind: 'toInvoice', atMs: firstMs }, last] : [last];
}

function slotsOf(detail: StopDetail): Slot[] {
  const { stop, stamps } = detail;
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
  const headsUpMs = (noticeDeadlineMs(detail) ?? freeEndsMs) - NOTICE_HEADS_UP_MS;
  // A broker's own deadline may have passed before the truck came, and is then due at once.
  const noticeMs = stop.noticeLeadMin === null ? headsUpMs : Math.max(headsUpMs, arrivedMs + MINUTE_MS);
  const end = clockEnd(detail);
  // Nothing accrues once the clock has stopped, or under an agreed amount.
  const accrues = (atMs: number): boolean => !stop.agreedCents && (!end || atMs <= Date.parse(end.at));
  const hours = Array.from({ length: MAX_HOURLY_TOTALS }, (_, index) => index + 1);
  const later = [
    ...forAppointment,
    ...(isBrokerTold(detail) || !accrues(freeEndsMs) ? [] : [slot('noticeDue', noticeMs)]),
    ...[
      slot('freeTimeOver', freeEndsMs),
      ...hours.map((hour) => slot('hourlyTotal', freeEndsMs + hour * HOUR_MS, hour)),
    ].filter(({ atMs }) => accrues(atMs)),
    slot('stillOpen', arrivedMs + STILL_OPEN_MS),
  ];
  return [slot('onSite', arrivedMs), ...later.filter(({ atMs }) => atMs > arrivedMs)];
}
