import { finalDetention } from '../detention/detention';
import { invoiceBlockers, invoiceFingerprint, invoiceNumber } from '../invoices/checks';
import type { Claim, ClaimSend, ClaimStatusChange, ClaimWrite, Problem, StopDetail } from '../models';
import { nextVersion } from '../sync/versions';
import { formatMoney } from '../text/format';
import { toInstant } from '../time/units';
import { rescheduled } from './notices';

/** "invoice" makes a new invoice and starts its notices. "retry" sends a refused follow-up again. */
export type SendEffect = 'none' | 'invoice' | 'retry';

export type SendOutcome = { claim: Claim; effect: SendEffect } | { problem: Problem };

const CLAIM_CLOSED: Problem = { code: 'claim_closed', message: 'This claim is closed. Reopen it to send again.' };

const isReplay = (claim: Claim, { version }: ClaimWrite): boolean => version !== undefined && version <= claim.version;

/** A phone's clock may run ahead, and nothing can have happened later than now. */
const atLatestNow = (at: string, nowMs: number): string => toInstant(Math.min(Date.parse(at), nowMs));

export function isClaimSend(write: ClaimWrite): write is ClaimSend {
  return 'stopId' in write;
}

/** Goes by what the claim already is, so that even a replay with no version sends nothing twice. */
function effectOn(claim: Claim, send: ClaimSend, detail: StopDetail): SendEffect {
  const isReaddressed = send.version !== undefined && send.to !== claim.to;
  if (send.corrected && (claim.fingerprint !== invoiceFingerprint(detail) || isReaddressed)) return 'invoice';
  const hasFailed = claim.delivery === 'failed';
  if (send.selfSentAt !== undefined) return hasFailed && claim.sentAt === null ? 'invoice' : 'none';
  if (claim.selfSent || claim.restored) return 'invoice';
  if (!hasFailed) return 'none';
  return claim.sentAt === null ? 'invoice' : 'retry';
}

function invoiced(id: string, detail: StopDetail, send: ClaimSend, nowMs: number): SendOutcome {
  const { stop, facility, broker, claim: earlier } = detail;
  const [blocker] = invoiceBlockers(detail);
  if (blocker) return { problem: blocker };
  const { payCents = 0, billableMin = 0 } = finalDetention(detail) ?? {};
  if (send.amountCents !== undefined && send.amountCents !== payCents) {
    const message = `The stop now comes to ${formatMoney(payCents)}, not ${formatMoney(send.amountCents)}. Check the invoice and send it again.`;
    return { problem: { code: 'amount_changed', field: 'amountCents', message } };
  }
  const selfSentAt = send.selfSentAt === undefined ? null : atLatestNow(send.selfSentAt, nowMs);
  const claim: Claim = {
    id,
    stopId: stop.id,
    amountCents: payCents,
    billableMin,
    sentAt: selfSentAt,
    billedAt: earlier?.billedAt ?? selfSentAt,
    to: send.to,
    noticesSent: selfSentAt ? 1 : 0,
    nextNoticeAt: null,
    status: 'open',
    paidCents: null,
    closedAt: null,
    createdAt: earlier?.createdAt ?? toInstant(nowMs),
    selfSent: selfSentAt !== null,
    restored: false,
    delivery: selfSentAt ? 'sent' : 'queued',
    failure: null,
    undelivered: false,
    history: earlier?.history ?? [],
    invoiceNo: invoiceNumber(stop.id),
    fingerprint: invoiceFingerprint(detail),
    loadNo: stop.loadNo,
    brokerName: broker?.name ?? '',
    facilityName: facility?.name ?? '',
    version: send.version ?? nextVersion(earlier?.version, nowMs),
  };
  return { claim, effect: 'invoice' };
}

/** The one rule for sending a stop's invoice, on the phone and on the server. The plan is checked apart. */
export function applyClaimSend(id: string, detail: StopDetail, send: ClaimSend, nowMs: number): SendOutcome {
  const { claim } = detail;
  if (!claim) return invoiced(id, detail, send, nowMs);
  if (claim.id !== id) return { problem: { code: 'claim_exists', message: 'This stop already has a claim.' } };

  const effect = isReplay(claim, send) ? 'none' : effectOn(claim, send, detail);
  if (effect === 'none') return { claim, effect };
  if (claim.status !== 'open') {
    // With no version, a send to a closed claim can't be told from a replay of the send that opened it.
    return send.version === undefined ? { claim, effect: 'none' } : { problem: CLAIM_CLOSED };
  }
  if (effect === 'invoice') return invoiced(id, detail, send, nowMs);
  const version = send.version ?? nextVersion(claim.version, nowMs);
  return { claim: rescheduled({ ...claim, to: send.to, delivery: 'queued', failure: null, version }, nowMs), effect };
}

/** Closes the claim, or reopens it. Returns `claim` itself when nothing changes. */
export function applyClaimStatus(claim: Claim, change: ClaimStatusChange, nowMs: number): Claim {
  if (isReplay(claim, change)) return claim;
  const { status } = change;
  const paidCents = status === 'paid' ? (change.paidCents ?? null) : null;
  const isSameStatus = status === claim.status;
  const closedSince = (isSameStatus && claim.closedAt) || toInstant(nowMs);
  const closedAt = status === 'open' ? null : atLatestNow(change.closedAt ?? closedSince, nowMs);
  // A newer version is kept even so, to outrank an older write that is still on its way.
  if (isSameStatus && paidCents === claim.paidCents && closedAt === claim.closedAt && !change.version) return claim;
  const changed = {
    ...claim,
    status,
    paidCents,
    closedAt,
    version: change.version ?? nextVersion(claim.version, nowMs),
  };
  return isSameStatus ? changed : rescheduled(changed, nowMs);
}

/** How much less was paid than billed. */
export function shortfallCents({ amountCents, paidCents }: Claim): number {
  return Math.max(0, amountCents - (paidCents ?? amountCents));
}
