import type { Detention } from '../detention';
import { formatMinutes, formatMoney, formatRate, formatTimeNear, type Moment } from '../format';
import type { StopDetail } from '../models';
import { standingStamps } from '../stamps/standing';
import { stopTimeZone } from '../time-zone';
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
  const place = facility?.name ?? 'Your stop';
  const rate = formatRate(stop.rateCents);
  const { arrived } = standingStamps(stamps);
  const appointmentTitle = `Appointment at ${time(stop.appointmentAt ?? atMs)}`;
  if (!arrived || !detention) return { title: appointmentTitle, body: `${place}. Tap Arrived when you get there.` };

  const freeEnds = time(detention.freeEndsMs);
  switch (kind) {
    case 'appointmentSoon':
    case 'appointment':
      return { title: appointmentTitle, body: `${place}. Free time runs from then until ${freeEnds}.` };
    case 'onSite':
      return { title: `On site since ${time(arrived.at)}`, body: `${place}. Free until ${freeEnds}, then ${rate}.` };
    case 'noticeDue':
      return {
        title: `Free time ends at ${freeEnds}`,
        body: `${place}. Send the advance notice now: brokers deny claims without one.`,
      };
    case 'freeTimeOver':
      return { title: `Free time ended at ${freeEnds}`, body: `${place}. Detention is running at ${rate}.` };
    case 'hourlyTotal':
      return {
        title: `${formatMoney(detention.payCents)} owed so far`,
        body: `${place}. ${formatMinutes(detention.billableMin)} billable as of ${time(atMs)}.`,
      };
    case 'stillOpen':
      return {
        title: 'Still on site?',
        body: `${place} has been open since ${time(arrived.at)}. If you left, enter your Departed time.`,
      };
  }
}
