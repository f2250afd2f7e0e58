import { WITHDRAWAL, type Claim, type ClaimFacts, type ClaimMail, type ClaimMailKey } from '../models';
import { DAY_MS, HOUR_MS } from '../time/units';
import { acceptedBy, balanceCents, invoicesInForce, noticesOf } from './standing';

/** Days after notice 1 really left, for notices 2, 3 and 4. */
export const FOLLOW_UP_DAYS = [3, 7, 14] as const;
export const LAST_NOTICE = FOLLOW_UP_DAYS.length + 1;
export const LEAST_NOTICE_GAP_MS = 48 * HOUR_MS;

const NOTICE_NAMES = ['Withdrawal', 'Invoice', 'Second Notice', 'Third Notice', 'Fourth Notice'];

export function noticeName(notice: number): string {
  return NOTICE_NAMES[notice] ?? 'Notice';
}

export interface DueMail extends ClaimMailKey, Pick<ClaimMail, 'to' | 'amountCents'> {
  dueMs: number;
}

/** The one notice that the claim still owes, if any. */
export function dueNotice(claim: ClaimFacts, nowMs: number): DueMail | null {
  const invoice = invoicesInForce(claim).at(-1);
  if (claim.status !== 'open' || !invoice?.fingerprint) return null;
  const notices = noticesOf(claim, invoice);
  const [first, last] = [notices[0], notices.at(-1)];
  if (!first || !last || first.restored || last.status === 'failed') return null;
  const { serial } = invoice;
  const amountCents = balanceCents(claim);
  if (first.status === 'queued') return { serial, notice: 1, attempt: 0, to: first.to, amountCents, dueMs: nowMs };

  const sent = notices.filter(({ status }) => status === 'sent');
  const previous = sent.at(-1) ?? first;
  const notice = last.status === 'queued' ? last.notice : previous.notice + 1;
  const days = FOLLOW_UP_DAYS[notice - 2];
  if (days === undefined || amountCents === 0) return null;
  const dueMs = Math.max(
    Date.parse(first.at) + days * DAY_MS,
    Date.parse(previous.at) + LEAST_NOTICE_GAP_MS,
    claim.payBy ? Date.parse(claim.payBy) : 0,
    nowMs,
  );
  if (last.status === 'queued') return { serial, notice, attempt: last.attempt, to: last.to, amountCents, dueMs };
  // A restored mail's addresses are only a phone's word.
  const to = acceptedBy(sent.findLast(({ restored }) => !restored) ?? first);
  return { serial, notice, attempt: 0, to, amountCents, dueMs };
}

/** Every mail that the claim still owes. */
export function dueMails(claim: ClaimFacts, nowMs: number): DueMail[] {
  const withdrawals = claim.mails.filter(({ notice, status }) => notice === WITHDRAWAL && status === 'queued');
  const notice = dueNotice(claim, nowMs);
  return [...withdrawals.map((mail) => ({ ...mail, dueMs: nowMs })), ...(notice ? [notice] : [])];
}

/** Follow-ups wait, and lose nothing, while the driver has no Pro. */
export function areNoticesPaused(claim: Claim, canFollowUp: boolean): boolean {
  return claim.nextNoticeAt !== null && !canFollowUp;
}
