import {
  areNoticesPaused,
  balanceCents,
  claimHold,
  formatDay,
  formatPlural,
  type Claim,
  type Hold,
  type StopDetail,
} from '@detention/core';
import { joinWords } from '@/components/shared/stop-words';
import type { TagProps } from '@/components/ui/Tag';
import { queuesEmail } from '@/stores/claims/claim-queue';
import { useAccount, useEntitlement, useUnsent, useUser } from '@/stores/hooks';

/** How a claim stands, in the same words on every screen. */
export interface ClaimStanding {
  tag: TagProps;
  /** "1 notice sent · Next on Jan 8" */
  progress: string;
  /** Why the server would not take this phone's last change. */
  refusal: { message: string; wasEmail: boolean } | null;
  /** Another change to the stop failed, and the send is waiting behind it. */
  isHeldUp: boolean;
  /** The server has yet to hear of this phone's last change. */
  isUnsent: boolean;
  isPaused: boolean;
  hold: Hold | null;
  /** Never in the past: a notice that is overdue goes today. */
  nextNoticeMs: number | null;
}

const EVIDENCE = ['stop', 'stamp', 'attachment'];

export const OPEN_TAG: TagProps = { label: 'Open', tone: 'neutral' };

function tagOf(
  claim: Claim,
  { refusal, hold, isPaused }: Pick<ClaimStanding, 'refusal' | 'hold' | 'isPaused'>,
  nowMs: number,
): TagProps {
  const { status, delivery, undelivered, payBy, paidCents } = claim;
  if (refusal) return { label: 'Failed', tone: 'red' };
  if (status === 'paid') return { label: 'Paid', icon: 'checkmark' };
  if (status === 'denied') return { label: 'Denied', tone: 'red' };
  if (status === 'withdrawn') return { label: 'Withdrawn', tone: 'neutral' };
  if (hold) return { label: 'Needs correcting', tone: 'amber' };
  if (balanceCents(claim) === 0) return { label: 'Paid, still open' };
  if (delivery === 'failed') return { label: 'Failed', tone: 'red' };
  if (delivery === 'queued') return { label: 'Queued', tone: 'amber' };
  if (payBy) return Date.parse(payBy) > nowMs ? { label: 'Approved' } : { label: 'Approved, overdue', tone: 'amber' };
  if (isPaused) return { label: 'Paused', tone: 'amber' };
  if (paidCents) return { label: 'Part paid', tone: 'neutral' };
  return undelivered ? { label: 'Open, not delivered', tone: 'amber' } : OPEN_TAG;
}

function progressOf({ selfSent, noticesSent, billedAt }: Claim, nextNoticeMs: number | null, timeZone: string): string {
  if (selfSent) return 'You sent it yourself';
  if (noticesSent === 0) return billedAt ? 'Not emailed' : 'Not sent';
  const next = nextNoticeMs !== null && `Next on ${formatDay(nextNoticeMs, timeZone)}`;
  return joinWords(`${formatPlural(noticesSent, 'notice')} sent`, next);
}

export function useClaimStanding(claim: Claim, detail: StopDetail | null | undefined): ClaimStanding {
  const { device, serverClock } = useAccount();
  const user = useUser();
  const nowMs = serverClock.now();
  const isPaused = areNoticesPaused(claim, useEntitlement().can.followUpNotices);
  const hold = detail ? claimHold(detail, user) : null;
  const nextNoticeMs =
    claim.nextNoticeAt && !isPaused && !hold ? Math.max(Date.parse(claim.nextNoticeAt), nowMs) : null;
  const unsent = useUnsent(claim.stopId);
  const own = unsent.filter(({ type }) => type === 'claim');
  const refused = own.find(({ failure }) => failure);
  const refusal = refused?.failure ? { message: refused.failure.message, wasEmail: queuesEmail(refused) } : null;
  return {
    tag: tagOf(claim, { refusal, hold, isPaused }, nowMs),
    progress: progressOf(claim, nextNoticeMs, device.timeZone()),
    refusal,
    isHeldUp: own.length > 0 && !refused && unsent.some(({ type, failure }) => failure && EVIDENCE.includes(type)),
    isUnsent: own.length > 0,
    isPaused,
    hold,
    nextNoticeMs,
  };
}
