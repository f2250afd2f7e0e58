import type { Stop } from '../models';
import { formatDateTime, formatTimeNear, formatZone, type Moment } from '../text/format';

export type Appointment = Pick<Stop, 'appointmentAt' | 'appointmentUntil'>;

/** Null unless the appointment is a window. Version 0.1 can move or clear its start and leave its end behind. */
export function windowEnd({ appointmentAt, appointmentUntil }: Appointment): string | null {
  return appointmentAt && appointmentUntil && appointmentUntil > appointmentAt ? appointmentUntil : null;
}

/** "Jan 5, 2027, 8:00 AM to 2:00 PM CST". Given `now`, it leaves out the year, and the day if that is today. */
export function formatAppointment(appointment: Appointment, timeZone: string, now?: Moment): string | null {
  const { appointmentAt: start } = appointment;
  if (!start) return null;
  const end = windowEnd(appointment);
  const style = { zone: !end || formatZone(start, timeZone) !== formatZone(end, timeZone) };
  const from = now === undefined ? formatDateTime(start, timeZone, style) : formatTimeNear(start, now, timeZone, style);
  return end ? `${from} to ${formatTimeNear(end, start, timeZone)}` : from;
}
