import type { AdvanceNotice, Claim } from '../models';
import { rescheduled } from './notices';

export const MAY_HAVE_GONE =
  'The server was restored from a backup, and this may already have gone. Check with the broker before you send it again.';

/** Whether a phone's copy holds something that the server's has lost. */
export function isClaimAhead(copy: Claim, stored: Claim): boolean {
  return copy.version > stored.version || copy.history.length > stored.history.length;
}

export function isAdvanceNoticeAhead(copy: AdvanceNotice, stored: AdvanceNotice): boolean {
  return copy.sentAt !== null && stored.sentAt === null;
}

/** Returns `stored` itself when the copy adds nothing. */
export function restoredClaim(stored: Claim | null, copy: Claim, nowMs: number): Claim {
  if (stored && !isClaimAhead(copy, stored)) return stored;
  const newer = stored && stored.version > copy.version ? stored : copy;
  if (stored?.sentAt && stored.sentAt === copy.sentAt) {
    const { history, noticesSent } = copy.history.length > stored.history.length ? copy : stored;
    return rescheduled({ ...newer, history, noticesSent, restored: stored.restored }, nowMs);
  }
  if (newer === stored) return stored;
  const fate = copy.delivery === 'queued' ? { delivery: 'failed' as const, failure: MAY_HAVE_GONE } : {};
  return { ...copy, ...fate, restored: !copy.selfSent, nextNoticeAt: null };
}

export function restoredAdvanceNotice(copy: AdvanceNotice): AdvanceNotice {
  return copy.status === 'queued' ? { ...copy, status: 'failed', failure: MAY_HAVE_GONE } : copy;
}
