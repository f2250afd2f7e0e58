import {
  formatTimeNear,
  readTypedTime,
  standingStamps,
  stopTimeZone,
  toTypedTime,
  windowEnd,
  type Appointment,
  type StopDetail,
  type TypedTime,
} from '@detention/core';
import { z } from 'zod';
import { confirm } from '@/components/ui/Dialog';
import type { Placing } from '@/stores/stops/placing';

export const appointmentFieldsSchema = z.object({
  appointmentKind: z.enum(['time', 'window', 'none']),
  appointment: z.custom<TypedTime>(),
  windowEnd: z.custom<TypedTime>(),
  /** Null until the driver picks one. */
  timeZone: z.string().nullable(),
});
export type AppointmentFields = z.infer<typeof appointmentFieldsSchema>;

export function startingAppointment(editing: StopDetail | null): AppointmentFields {
  const { stop } = editing ?? {};
  const end = stop ? windowEnd(stop) : null;
  const zone = editing ? stopTimeZone(editing) : 'UTC';
  // After "I'm here now" the driver has to say so when there was no appointment, since it changes the pay.
  const hasNone = stop?.termsConfirmed && stop.appointmentAt === null;
  return {
    appointmentKind: end ? 'window' : hasNone ? 'none' : 'time',
    appointment: toTypedTime(stop?.appointmentAt ?? null, zone),
    windowEnd: toTypedTime(end, zone),
    timeZone: null,
  };
}

type Check<Name extends keyof AppointmentFields> = z.ZodCustom<AppointmentFields[Name], AppointmentFields[Name]>;

interface AppointmentError {
  field: keyof AppointmentFields;
  error: string;
}

/** An untouched end shows the start, which leaves only its time to pick. */
export function shownWindowEnd(start: TypedTime, end: TypedTime): TypedTime {
  return end.wall ? end : start;
}

/** The typed times as instants on the dock's clock. */
export function readAppointment(
  fields: AppointmentFields,
  { site, isZoneUnknown }: Placing,
): Appointment | AppointmentError {
  if (fields.appointmentKind === 'none') return { appointmentAt: null, appointmentUntil: null };
  const start = readTypedTime(fields.appointment, site.timeZone);
  if ('error' in start) return { field: 'appointment', ...start };
  const typedEnd = shownWindowEnd(fields.appointment, fields.windowEnd);
  const end = fields.appointmentKind === 'window' ? readTypedTime(typedEnd, site.timeZone) : { at: null };
  if ('error' in end) return { field: 'windowEnd', ...end };
  if (end.at && end.at <= start.at) return { field: 'windowEnd', error: 'The window must end after it starts.' };
  if (isZoneUnknown) return { field: 'timeZone', error: "Choose the dock's time zone." };
  return { appointmentAt: start.at, appointmentUntil: end.at };
}

/** The fields' schemas for these very values, so that an error shows at its field along with the form's others. */
export function appointmentChecks(
  fields: AppointmentFields,
  placing: Placing,
): { [Name in 'appointment' | 'windowEnd' | 'timeZone']: Check<Name> } {
  const time = readAppointment(fields, placing);
  const { field, error }: Partial<AppointmentError> = 'error' in time ? time : {};
  const check = <Name extends keyof AppointmentFields>(name: Name): Check<Name> =>
    z.custom(() => name !== field, error);
  return { appointment: check('appointment'), windowEnd: check('windowEnd'), timeZone: check('timeZone') };
}

/** Asks about an appointment that lies after Departed, which is most often PM for AM. False if the driver goes back. */
export async function confirmAppointment(
  { appointmentAt }: Appointment,
  { stamps }: StopDetail,
  timeZone: string,
): Promise<boolean> {
  const { departed } = standingStamps(stamps);
  if (!departed || !appointmentAt || appointmentAt <= departed.at) return true;
  return confirm({
    title: 'Appointment after Departed?',
    message: `The appointment is ${formatTimeNear(appointmentAt, departed.at, timeZone)}, and you left at ${formatTimeNear(departed.at, appointmentAt, timeZone)}, so nothing would be billable. Check AM and PM, and the day.`,
    label: 'Save it anyway',
    kind: 'secondary',
    dismiss: 'Change the time',
    dismissFirst: true,
  });
}
