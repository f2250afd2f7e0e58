import type { Claim } from '../models';
import { DAY_MS, HOUR_MS, toInstant } from '../time/units';

/** Days after notice 1 really left, for notices 2, 3 and 4. */
export const FOLLOW_UP_DAYS = [3, 7, 14] as const;
export const LAST_NOTICE = FOLLOW_UP_DAYS.length + 1;
export const LEAST_NOTICE_GAP_MS = 48 * HOUR_MS;

const NOTICE_NAMES = ['Invoice', 'Second Notice', 'Third Notice', 'Fourth Notice'];

export function noticeName(notice: number): string {
  return NOTICE_NAMES[notice - 1] ?? 'Notice';
}

export interface DueNotice {
  notice: number;
  dueMs: number;
}

/** The one email that the claim still owes, if any. */
export function dueNotice(claim: Claim, nowMs: number): DueNotice | null {
  if (claim.status !== 'open' || claim.selfSent || claim.restored || claim.delivery === 'failed') return null;
  if (claim.sentAt === null) return { notice: 1, dueMs: nowMs };
  const days = FOLLOW_UP_DAYS[claim.noticesSent - 1];
  if (days === undefined) return null;
  const lastSentMs = Date.parse(claim.history[claim.history.length - 1]?.sentAt ?? claim.sentAt);
  const dueMs = Math.max(Date.parse(claim.sentAt) + days * DAY_MS, lastSentMs + LEAST_NOTICE_GAP_MS, nowMs);
  return { notice: claim.noticesSent + 1, dueMs };
}

/** The claim with its next date worked out afresh. */
export function rescheduled(claim: Claim, nowMs: number): Claim {
  const due = dueNotice(claim, nowMs);
  return { ...claim, nextNoticeAt: due && due.notice > 1 ? toInstant(due.dueMs) : null };
}

/** Follow-ups wait, and lose nothing, while the driver has no Pro. */
export function areNoticesPaused(claim: Claim, canFollowUp: boolean): boolean {
  return claim.nextNoticeAt !== null && !canFollowUp;
}

export function afterNoticeSent(claim: Claim, nowMs: number, undelivered: boolean): Claim {
  const now = toInstant(nowMs);
  const notice = claim.noticesSent + 1;
  const sent: Claim = {
    ...claim,
    sentAt: claim.sentAt ?? now,
    billedAt: claim.billedAt ?? now,
    noticesSent: notice,
    delivery: 'sent',
    failure: null,
    undelivered,
    history: [...claim.history, { notice, to: claim.to, sentAt: now, amountCents: claim.amountCents }],
  };
  return rescheduled(sent, nowMs);
}

/** Nothing more goes out until the driver retries. */
export function afterNoticeFailed(claim: Claim, failure: string): Claim {
  return { ...claim, delivery: 'failed', failure, nextNoticeAt: null };
}
