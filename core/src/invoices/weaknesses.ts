import { clockEnd, finalDetention, type Detention } from '../detention/detention';
import type { StopDetail, User } from '../models';
import { isFarFromPin, metersFromPin, sitePin } from '../places/geo';
import { standingStamps } from '../stamps/standing';
import { locationCaveat } from '../stamps/wording';
import { formatDistance, formatMinutes, formatSpan } from '../text/format';
import { MINUTE_MS } from '../time/units';
import { invoiceDeadlineMs, USUAL_SUBMIT_HOURS } from './deadlines';
import { printedAdvanceNotice } from './printed-notice';

/** A clerk's wall clock and pen are never exact. */
const BOL_TOLERANCE_MS = 5 * MINUTE_MS;

export interface Weakness {
  code:
    | 'no_bol'
    | 'no_notice'
    | 'late_notice'
    | 'deadline_passed'
    | 'bol_times_differ'
    | 'no_pay_address'
    | 'late_arrival'
    | 'edited_stamps'
    | 'no_position'
    | 'far_from_pin';
  title: string;
  message: string;
}

export function lateArrivalWeakness({ lateMin }: Detention): Weakness | null {
  if (lateMin === 0) return null;
  return {
    code: 'late_arrival',
    title: `Arrived ${formatSpan(lateMin * MINUTE_MS)} late`,
    message: 'The clock starts at Arrived. Brokers often deny detention after a late arrival.',
  };
}

function noticeWeakness(detail: StopDetail, { freeEndsMs }: Detention): Weakness | null {
  const { stop } = detail;
  // The broker who agreed to an amount has heard of it.
  if (stop.agreedCents) return null;
  // A clerk goes by what the invoice prints.
  const printed = printedAdvanceNotice(detail);
  const times = [stop.toldBrokerAt, printed && !printed.undelivered ? printed.sentAt : null].filter(
    (at) => at !== null,
  );
  if (times.length === 0) {
    return {
      code: 'no_notice',
      title: 'No advance notice was sent',
      message: 'Some brokers only pay when told before free time ends.',
    };
  }
  const leadMin = stop.noticeLeadMin ?? 0;
  const lateMs = Math.min(...times.map(Date.parse)) - (freeEndsMs - leadMin * MINUTE_MS);
  if (lateMs < MINUTE_MS) return null;
  return {
    code: 'late_notice',
    title: `Advance notice was ${formatSpan(lateMs)} late`,
    message: leadMin
      ? `This broker wants it ${formatMinutes(leadMin)} before free time ends.`
      : 'It came after free time had ended, and some brokers deny for that.',
  };
}

function deadlineWeakness(detail: StopDetail, nowMs: number): Weakness | null {
  const { stop, claim } = detail;
  const lateMs = (claim?.billedAt ? Date.parse(claim.billedAt) : nowMs) - (invoiceDeadlineMs(detail) ?? Infinity);
  if (lateMs < MINUTE_MS) return null;
  const who = stop.submitWithinHours ? 'This broker wants' : 'Many brokers want';
  return {
    code: 'deadline_passed',
    title: `${formatSpan(lateMs)} past the deadline`,
    message: `${who} the invoice within ${stop.submitWithinHours ?? USUAL_SUBMIT_HOURS} h of Departed.`,
  };
}

function bolTimesWeakness(detail: StopDetail): Weakness | null {
  const { arrived, departed } = standingStamps(detail.stamps);
  const gapMs = (written: string | null, stamped: string | undefined): number =>
    written && stamped ? Math.abs(Date.parse(written) - Date.parse(stamped)) : 0;
  const { bolInAt, bolOutAt } = detail.stop;
  const gaps = [
    { side: 'in', ms: gapMs(bolInAt, arrived?.at) },
    { side: 'out', ms: Math.min(gapMs(bolOutAt, departed?.at), gapMs(bolOutAt, clockEnd(detail)?.at)) },
  ].filter(({ ms }) => ms >= BOL_TOLERANCE_MS + MINUTE_MS);
  if (gaps.length === 0) return null;
  return {
    code: 'bol_times_differ',
    title: "The BOL's times differ from your stamps",
    message: `Its ${gaps.map(({ side, ms }) => `${side} time is ${formatSpan(ms)} off`).join(', and its ')}. Clerks go by the BOL, so say why in the invoice note.`,
  };
}

/** What a broker may hold against the claim. None of it blocks sending. */
export function claimWeaknesses(detail: StopDetail, user: User, nowMs: number): Weakness[] {
  const standing = standingStamps(detail.stamps);
  const detention = finalDetention(detail);
  const arrivalMeters = standing.arrived ? metersFromPin(standing.arrived, sitePin(detail)) : null;
  const weaknesses: (Weakness | false | null)[] = [
    !detail.attachments.some(({ kind }) => kind === 'bol') && {
      code: 'no_bol',
      title: 'No signed BOL yet',
      message: 'Brokers ask for in and out times on it.',
    },
    detention && noticeWeakness(detail, detention),
    deadlineWeakness(detail, nowMs),
    bolTimesWeakness(detail),
    detention && lateArrivalWeakness(detention),
    Object.values(standing).some((stamp) => stamp.originalAt !== null || stamp.enteredLater) && {
      code: 'edited_stamps',
      title: 'Edited or typed-in stamps',
      message: 'The invoice marks them. A signed BOL backs them up.',
    },
    [standing.arrived, standing.departed].some((stamp) => stamp && !stamp.enteredLater && locationCaveat(stamp)) && {
      code: 'no_position',
      title: 'No exact GPS position',
      message: 'Arrived or Departed has no exact position, and the invoice says why.',
    },
    isFarFromPin(arrivalMeters) && {
      code: 'far_from_pin',
      title: `Arrived ${formatDistance(arrivalMeters ?? 0)} from the pin`,
      message: 'The invoice shows the distance.',
    },
    !user.leasedOn &&
      !user.remitTo &&
      !user.address && {
        code: 'no_pay_address',
        title: 'No address to pay to',
        message: 'Add your address or a Remit-to in Profile.',
      },
  ];
  return weaknesses.filter((weakness) => weakness !== false && weakness !== null);
}
