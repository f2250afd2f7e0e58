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
}

const isEmail = (write: ClaimWrite): boolean => isClaimSend(write) && write.selfSentAt === undefined;

function tagOf({ status, delivery, undelivered }: Claim, isRefused: boolean, isPaused: boolean): TagProps {
  if (isRefused || (status === 'open' && delivery === 'failed')) return { label: 'Failed', tone: 'red' };
  if (status === 'paid') return { label: 'Paid', icon: 'checkmark' };
  if (status === 'denied') return { label: 'Denied', tone: 'red' };
  if (delivery === 'queued') return { label: 'Queued', tone: 'amber' };
  if (isPaused) return { label: 'Paused', tone: 'amber' };
  return undelivered ? { label: 'Open, not delivered', tone: 'amber' } : { label: 'Open', tone: 'neutral' };
}

function progressOf({ selfSent, noticesSent, nextNoticeAt }: Claim, isPaused: boolean, timeZone: string): string {
  if (selfSent) return 'You sent it yourself';
  if (noticesSent === 0) return 'Not sent';
  const next = nextNoticeAt && !isPaused && `Next on ${formatDay(nextNoticeAt, timeZone)}`;
  return joinWords(`${formatPlural(noticesSent, 'notice')} sent`, next);
}

export function useClaimStanding(claim: Claim): ClaimStanding {
  const { device } = useAccount();
  const isPaused = areNoticesPaused(claim, useEntitlement().can.followUpNotices);
  const unsent = useUnsent(claim.stopId);
  const own = unsent.filter(({ type }) => type === 'claim');
  const refused = own.find(({ failure }) => failure);
  return {
    tag: tagOf(claim, !!refused, isPaused),
    progress: progressOf(claim, isPaused, device.timeZone()),
    refusal: refused?.failure
      ? { message: refused.failure.message, wasEmail: isEmail(refused.request as ClaimWrite) }
      : null,
    isHeldUp: own.length > 0 && !refused && unsent.some(({ failure }) => failure),
    isUnsent: own.length > 0,
    isPaused,
  };
}
