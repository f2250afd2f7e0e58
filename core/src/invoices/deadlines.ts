import { detentionSoFar, finalDetention } from '../detention/detention';
import type { StopDetail } from '../models';
import { standingStamps, stopState } from '../stamps/standing';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { noticesToBroker } from './printed-notice';

/** What many brokers ask, for a stop whose broker's own deadlines are not set. */
export const USUAL_NOTICE_LEAD_MIN = 30;
export const USUAL_SUBMIT_HOURS = 24;

/** When the advance notice should have gone. Null before Arrived. */
export function noticeDeadlineMs(detail: StopDetail): number | null {
  const detention = detentionSoFar(detail, 0);
  return detention && detention.freeEndsMs - (detail.stop.noticeLeadMin ?? USUAL_NOTICE_LEAD_MIN) * MINUTE_MS;
}

/** True once a notice is on its way, or the driver has told the broker some other way. */
export function isBrokerTold(detail: StopDetail): boolean {
  return detail.stop.toldBrokerAt !== null || noticesToBroker(detail).some(({ status }) => status !== 'failed');
}

/** When the invoice should have gone. Null before Departed. */
export function invoiceDeadlineMs({ stop, stamps }: StopDetail): number | null {
  const { departed } = standingStamps(stamps);
  return departed ? Date.parse(departed.at) + (stop.submitWithinHours ?? USUAL_SUBMIT_HOURS) * HOUR_MS : null;
}

export interface ToInvoice {
  detail: StopDetail;
  amountCents: number;
  dueMs: number;
}

/** Null unless the stop is owed money that the driver has neither billed nor given up. */
export function toInvoice(detail: StopDetail): ToInvoice | null {
  const { stop, stamps, claim } = detail;
  if (claim || stop.notBilling || stopState(stop, stamps) !== 'departed') return null;
  const amountCents = finalDetention(detail)?.payCents;
  const dueMs = invoiceDeadlineMs(detail);
  return amountCents && dueMs ? { detail, amountCents, dueMs } : null;
}
