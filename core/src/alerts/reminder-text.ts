import type { Detention } from '../detention/detention';
import type { StopDetail } from '../models';
import { stopTimeZone } from '../places/time-zone';
import { standingStamps } from '../stamps/standing';
import { formatMinutes, formatMoney, formatRate, formatTime, formatTimeNear, type Moment } from '../text/format';
import type { Alert, ReminderKind } from './ids';

/** `detention` is how it will stand at `atMs`, or null before Arrived. */
export function reminderText(
  kind: ReminderKind,
  detail: StopDetail,
  atMs: number,
  detention: Detention | null,
): Pick<Alert, 'title' | 'body'> {
  const { stop, stamps, facility } = detail;
  const timeZone = stopTimeZone(detail);
  const time = (moment: Moment): string => formatTimeNear(moment, atMs, timeZone);
  const say = (title: string, rest: string): Pick<Alert, 'title' | 'body'> => ({
    title,
    body: facility ? `${facility.name}. ${rest}` : rest,
  });
  const sayAppointment = (rest: string): Pick<Alert, 'title' | 'body'> =>
    say(`Appointment at ${time(stop.appointmentAt ?? atMs)}`, rest);
  const { arrived } = standingStamps(stamps);
  if (!arrived || !detention) return sayAppointment('Tap Arrived when you get there.');

  const { freeEndsMs, payCents, billableMin } = detention;
  const rate = formatRate(stop.rateCents);
  switch (kind) {
    case 'appointmentSoon':
    case 'appointment':
      return sayAppointment(`Free time runs from then until ${time(freeEndsMs)}.`);
    case 'onSite':
      return say(`On site since ${time(arrived.at)}`, `Free until ${time(freeEndsMs)}, then ${rate}.`);
    case 'noticeDue':
      return say(
        `Free time ends at ${time(freeEndsMs)}`,
        'Send the advance notice now: brokers deny claims without one.',
      );
    case 'freeTimeOver':
      return say(`Free time ended at ${time(freeEndsMs)}`, `Detention is running at ${rate}.`);
    case 'hourlyTotal':
      return say(
        `${formatMoney(payCents)} owed so far`,
        `${formatMinutes(billableMin)} billable as of ${formatTime(atMs, timeZone)}.`,
      );
    case 'stillOpen':
      return say(
        'Still on site?',
        `This stop has been open since ${time(arrived.at)}. If you left, enter your Departed time.`,
      );
  }
}
