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
  const appointment = time(stop.appointmentAt ?? atMs);
  const soon = `Appointment at ${appointment}`;
  const reached = `Time for your ${appointment} appointment`;
  const { arrived } = standingStamps(stamps);
  if (!arrived || !detention) {
    return kind === 'appointmentSoon'
      ? say(soon, 'Tap Arrived when you get there.')
      : say(reached, 'Arrived is not logged yet. If you are there, tap it now.');
  }

  const { freeEndsMs, payCents, billableMin } = detention;
  const rate = formatRate(stop.rateCents);
  switch (kind) {
    case 'appointmentSoon':
      return say(soon, `Free time runs from then until ${time(freeEndsMs)}.`);
    case 'appointment':
      return say(reached, `Free time has started, and runs until ${time(freeEndsMs)}.`);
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
