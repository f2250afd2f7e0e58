import { areNoticesPaused, formatDay, formatPlural, isClaimSend, type Claim, type ClaimWrite } from '@detention/core';
import { joinWords } from '@/components/shared/stop-words';
import type { TagProps } from '@/components/ui/Tag';
import { useAccount, useEntitlement, useUnsent } from '@/stores/hooks';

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
  /** Never in the past: a notice that is overdue goes today. */
  nextNoticeMs: number | null;
}

const EVIDENCE = ['stop', 'stamp', 'attachment'];

const isEmail = (write: ClaimWrite): boolean => isClaimSend(write) && write.selfSentAt === undefined;

function tagOf({ status, delivery, undelivered }: Claim, isRefused: boolean, isPaused: boolean): TagProps {
  if (isRefused || (status === 'open' && delivery === 'failed')) return { label: 'Failed', tone: 'red' };
  if (status === 'paid') return { label: 'Paid', icon: 'checkmark' };
  if (status === 'denied') return { label: 'Denied', tone: 'red' };
  if (delivery === 'queued') return { label: 'Queued', tone: 'amber' };
  if (isPaused) return { label: 'Paused', tone: 'amber' };
  return undelivered ? { label: 'Open, not delivered', tone: 'amber' } : { label: 'Open', tone: 'neutral' };
}

function progressOf({ selfSent, noticesSent }: Claim, nextNoticeMs: number | null, timeZone: string): string {
  if (selfSent) return 'You sent it yourself';
  if (noticesSent === 0) return 'Not sent';
  const next = nextNoticeMs !== null && `Next on ${formatDay(nextNoticeMs, timeZone)}`;
  return joinWords(`${formatPlural(noticesSent, 'notice')} sent`, next);
}

export function useClaimStanding(claim: Claim): ClaimStanding {
  const { device, serverClock } = useAccount();
  const isPaused = areNoticesPaused(claim, useEntitlement().can.followUpNotices);
  const nextNoticeMs =
    claim.nextNoticeAt && !isPaused ? Math.max(Date.parse(claim.nextNoticeAt), serverClock.now()) : null;
  const unsent = useUnsent(claim.stopId);
  const own = unsent.filter(({ type }) => type === 'claim');
  const refused = own.find(({ failure }) => failure);
  return {
    tag: tagOf(claim, !!refused, isPaused),
    progress: progressOf(claim, nextNoticeMs, device.timeZone()),
    refusal: refused?.failure
      ? { message: refused.failure.message, wasEmail: isEmail(refused.request as ClaimWrite) }
      : null,
    isHeldUp: own.length > 0 && !refused && unsent.some(({ type, failure }) => failure && EVIDENCE.includes(type)),
    isUnsent: own.length > 0,
    isPaused,
    nextNoticeMs,
  };
}
