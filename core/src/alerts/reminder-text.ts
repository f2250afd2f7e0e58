import type { Detention } from '../detention/detention';
import { adjustmentLabel } from '../detention/lines';
import { agreementPhrase, payPhrases } from '../detention/terms-words';
import { invoiceDeadlineMs, noticeDeadlineMs } from '../invoices/deadlines';
import type { StopDetail } from '../models';
import { stopTimeZone } from '../places/time-zone';
import { standingStamps } from '../stamps/standing';
import { formatMinutes, formatMoney, formatRate, formatTime, formatTimeNear, type Moment } from '../text/format';
import { windowEnd } from '../time/appointment';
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
  const closes = windowEnd(stop);
  const soon = closes ? `Your window opens at ${appointment}` : `Appointment at ${appointment}`;
  const reached = closes ? `Your window is open until ${time(closes)}` : `Time for your ${appointment} appointment`;
  const { arrived } = standingStamps(stamps);
  if (!arrived || !detention) {
    return kind === 'appointmentSoon'
      ? say(soon, 'Tap Arrived when you get there.')
      : say(reached, 'Arrived is not logged yet. If you are there, tap it now.');
  }

  const { freeEndsMs, payCents, billableMin, adjustments } = detention;
  const rate = [formatRate(stop.rateCents), ...payPhrases(stop)].join(', ');
  const agreement = agreementPhrase(stop);
  const noticeByMs = noticeDeadlineMs(detail) ?? atMs;
  const invoiceBy = time(invoiceDeadlineMs(detail) ?? atMs);
  switch (kind) {
    case 'appointmentSoon':
      return say(soon, `Free time runs from then until ${time(freeEndsMs)}.`);
    case 'appointment':
      return say(reached, `Free time has started, and runs until ${time(freeEndsMs)}.`);
    case 'onSite':
      return say(
        `On site since ${time(arrived.at)}`,
        agreement ? `${agreement}.` : `Free until ${time(freeEndsMs)}, then ${rate}.`,
      );
    case 'noticeDue':
      return say(
        `Free time ends at ${time(freeEndsMs)}`,
        `Send the advance notice ${noticeByMs > atMs ? `by ${time(noticeByMs)}` : 'now'}: brokers deny claims without one.`,
      );
    case 'freeTimeOver':
      return say(`Free time ended at ${time(freeEndsMs)}`, `Detention is running at ${rate}.`);
    case 'hourlyTotal':
      return say(
        `${formatMoney(payCents)} owed so far`,
        [
          `${formatMinutes(billableMin)} billable as of ${formatTime(atMs, timeZone)}.`,
          ...adjustments.map((adjustment) => `${adjustmentLabel(adjustment, stop)}.`),
        ].join(' '),
      );
    case 'toInvoice':
      return say(`${formatMoney(payCents)} to invoice`, `Send it by ${invoiceBy}.`);
    case 'invoiceDeadline':
      return say(`Invoice ${formatMoney(payCents)} by ${invoiceBy}`, 'Brokers deny requests that come late.');
    case 'stillOpen':
      return say(
        'Still on site?',
        `This stop has been open since ${time(arrived.at)}. If you left, enter your Departed time.`,
      );
  }
}
