import { calculateDetention } from '../detention/detention';
import { agreementPhrase, payPhrases } from '../detention/terms-words';
import { carrierName } from '../invoices/invoice';
import { noticesToBroker } from '../invoices/printed-notice';
import { labelledAuthority } from '../invoices/wording';
import type { AdvanceNotice, AdvanceNoticeWrite, Problem, Stop, StopDetail, User } from '../models';
import { stopTimeZone } from '../places/time-zone';
import { standingStamps, stopState } from '../stamps/standing';
import { splitAddresses } from '../text/addresses';
import { formatDateTime, formatMinutes, formatMoney } from '../text/format';
import { toInstant } from '../time/units';
import { formatAppointment } from '../time/appointment';

/** An email in our fixed wording. */
export interface Letter {
  subject: string;
  paragraphs: string[];
  /** Shown as a small table after the first paragraph. */
  facts: [label: string, value: string][];
}

type Fact = [label: string, value: string | null];

export function knownFacts(facts: Fact[]): Letter['facts'] {
  return facts.flatMap(([label, value]) => (value ? [[label, value]] : []));
}

export function newAdvanceNotice(write: AdvanceNoticeWrite, nowMs: number): AdvanceNotice {
  const { id, stopId, brokerId = null } = write;
  const [to, ...cc] = splitAddresses(write.to);
  const unanswered = { refused: [], held: null, sentAt: null, failure: null, undelivered: false };
  return { id, stopId, brokerId, to, cc, status: 'queued', createdAt: toInstant(nowMs), ...unanswered };
}

export function latestAdvanceNotice(detail: StopDetail): AdvanceNotice | null {
  return noticesToBroker(detail).reduce<AdvanceNotice | null>(
    (latest, notice) => (latest && latest.createdAt > notice.createdAt ? latest : notice),
    null,
  );
}

function whatApplies(stop: Stop): string {
  const agreement = agreementPhrase(stop);
  if (agreement) return `This stop will be billed at the ${agreement}.`;
  const terms = [...(stop.stepMin === 1 ? ['billed to the minute'] : []), ...payPhrases(stop)];
  return `From then on, detention applies at ${formatMoney(stop.rateCents)} an hour, ${terms.join(', ')}.`;
}

/** The notice, or why it can't be sent. It is worded for the moment it leaves, which may be long after the tap. */
export function advanceNoticeLetter(detail: StopDetail, user: User, nowMs: number): Letter | Problem {
  const { stop, facility } = detail;
  const { arrived, departed } = standingStamps(detail.stamps);
  if (stopState(stop, detail.stamps) === 'cancelled')
    return { code: 'stop_cancelled', message: 'This stop is cancelled.' };
  if (!arrived) return { code: 'not_arrived', message: 'Stamp Arrived before sending an advance notice.' };
  if (!stop.termsConfirmed) {
    return { code: 'terms_unconfirmed', message: 'Confirm the appointment, free time and rate first.' };
  }
  const timeZone = stopTimeZone(detail);
  const { freeEndsMs } = calculateDetention(stop, arrived.at, nowMs);
  const freeEnds = formatDateTime(freeEndsMs, timeZone);
  const place = facility?.name ?? `the ${stop.type === 'pickup' ? 'shipper' : 'receiver'}`;
  const facts: Fact[] = [
    ['Carrier', [carrierName(user), labelledAuthority(user.mcNumber)].filter(Boolean).join(', ')],
    ['Load', stop.loadNo],
    ['Rate confirmation', stop.rateConNo],
    ['Facility', facility && `${facility.name}, ${facility.city}, ${facility.state}`],
    ['Appointment', formatAppointment(stop, timeZone)],
    ['Arrived', formatDateTime(arrived.at, timeZone)],
    ['Departed', departed ? formatDateTime(departed.at, timeZone) : null],
    ['Free time', formatMinutes(stop.freeMin)],
  ];
  return {
    subject: `Advance notice of detention${stop.loadNo && `: load ${stop.loadNo}`} at ${place}`,
    paragraphs: [
      `Our truck ${departed ? 'waited' : 'is waiting'} at ${place}. Free time ${freeEndsMs > nowMs ? 'ends' : 'ended'} ${freeEnds}. ` +
        whatApplies(stop),
      'Please reply to confirm that you have this notice.',
    ],
    facts: knownFacts(facts),
  };
}
