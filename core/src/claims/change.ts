import type { Claim, ClaimChange, ClaimStatus, Problem } from '../models';
import { nextVersion } from '../sync/versions';
import { DAY_MS, toInstant } from '../time/units';
import { atLatestNow, beforeStopProblem } from './dates';
import { CANCELLED_BY_CLOSE, isNotice, withQueueCancelled, withWithdrawal } from './mails';
import { mistakenTotal, withPaymentWrites, withTotal } from './payments';
import { isTakenBack, isVoid, latestInvoice, paymentsOf } from './standing';
import { summarized } from './summary';

export type ChangeOutcome = { claim: Claim } | { problem: Problem };

const LONGEST_APPROVAL_MS = 366 * DAY_MS;

const NO_AMOUNT: Problem = { code: 'invalid', field: 'paidCents', message: 'Enter the amount you received.' };
const ALREADY_WITHDRAWN: Problem = {
  code: 'claim_withdrawn',
  message: 'The broker was told that this invoice is withdrawn. Send it again to reopen the claim.',
};
const NOT_SELF_SENT: Problem = {
  code: 'not_self_sent',
  message: 'The latest invoice is not one that you sent yourself.',
};
const HAS_PAYMENTS: Problem = { code: 'has_payments', message: "Remove the claim's payments first." };
const NEVER_SENT: Problem = {
  code: 'claim_withdrawn',
  message: 'This claim was undone. Send its invoice to make it again.',
};

const isProblem = (result: Claim | Problem): result is Problem => 'message' in result;

function dateProblem(
  claim: Claim,
  { status, closedAt, payment, payBy, selfSentAt }: ClaimChange,
  nowMs: number,
): Problem | null {
  if (payment && Date.parse(payment.receivedAt) > nowMs + DAY_MS) {
    return { code: 'future_date', field: 'receivedAt', message: "The date can't be in the future." };
  }
  if (payBy && Date.parse(payBy) > nowMs + LONGEST_APPROVAL_MS) {
    return { code: 'too_far_ahead', field: 'payBy', message: 'The date can be at most a year ahead.' };
  }
  return (
    beforeStopProblem(claim, payment?.receivedAt, 'receivedAt') ??
    beforeStopProblem(claim, status === 'paid' ? closedAt : null, 'closedAt') ??
    beforeStopProblem(claim, payBy, 'payBy') ??
    beforeStopProblem(claim, selfSentAt, 'selfSentAt')
  );
}

function withSelfSentAt(claim: Claim, at: string | null, nowMs: number): Claim | Problem {
  const latest = latestInvoice(claim);
  if (!latest.selfSent) return at === null ? claim : NOT_SELF_SENT;
  const changed = at === null ? { ...latest, undone: true } : { ...latest, issuedAt: atLatestNow(at, nowMs) };
  const invoices = claim.invoices.map((invoice) => (invoice === latest ? changed : invoice));
  const isLast = invoices.every(({ undone }) => undone);
  if (isLast && paymentsOf(claim).length > 0) return HAS_PAYMENTS;
  const status = isLast ? 'withdrawn' : at === null && claim.status === 'open' && latest.reopened;
  if (!status) return { ...claim, invoices };
  return { ...closing({ ...claim, invoices }, status, nowMs), status, closedAt: claim.closedAt ?? toInstant(nowMs) };
}

function closing(claim: Claim, status: ClaimStatus, nowMs: number): Claim {
  const closed = withQueueCancelled(claim, CANCELLED_BY_CLOSE, isNotice);
  return status === 'withdrawn' ? withWithdrawal(closed, nowMs) : closed;
}

/** The claim as it leaves its present status for `status`. */
function leaving(claim: Claim, status: ClaimStatus, nowMs: number): Claim | Problem {
  const { serial } = latestInvoice(claim);
  const wasWithdrawn = claim.status === 'withdrawn' && status !== 'withdrawn';
  const resumed = wasWithdrawn
    ? withQueueCancelled(
        claim,
        'The claim was reopened before this left.',
        (mail) => !isNotice(mail) && mail.serial === serial,
      )
    : claim;
  if (status !== 'open') return closing(resumed, status, nowMs);
  if (isVoid(claim)) return NEVER_SENT;
  return isTakenBack(resumed) ? ALREADY_WITHDRAWN : resumed;
}

function withStatus(
  claim: Claim,
  status: ClaimStatus,
  change: ClaimChange,
  version: number,
  nowMs: number,
): Claim | Problem {
  const at = change.closedAt ? atLatestNow(change.closedAt, nowMs) : null;
  const totalCents = status === 'paid' ? change.paidCents : null;
  const settled = totalCents ? withTotal(claim, totalCents, at, version, nowMs) : claim;
  if (isProblem(settled)) return settled;
  if (status === 'paid' && paymentsOf(settled).length === 0) return NO_AMOUNT;
  // A write that names the mistaken payment itself has said that the others are right.
  const dropsTotal = (status === 'open' || status === 'denied') && change.removePayment === undefined;
  const removePayment = dropsTotal ? mistakenTotal(settled)?.id : undefined;
  const left = leaving(withPaymentWrites(settled, { removePayment }, nowMs), status, nowMs);
  if (isProblem(left)) return left;
  const closedSince = (status === claim.status && claim.closedAt) || toInstant(nowMs);
  return { ...left, status, closedAt: status === 'open' ? null : (at ?? closedSince) };
}

/** The parts of a change that the claim's own version guards. */
function withDecisions(claim: Claim, change: ClaimChange, version: number, nowMs: number): Claim | Problem {
  const { status, selfSentAt, serial } = change;
  const isUndone = claim.invoices.some((invoice) => invoice.serial === serial && invoice.undone);
  const dated = selfSentAt === undefined || isUndone ? claim : withSelfSentAt(claim, selfSentAt, nowMs);
  return status && !isProblem(dated) ? withStatus(dated, status, change, version, nowMs) : dated;
}

function withApproval(claim: Claim, { payBy, version }: ClaimChange, nowMs: number): Claim {
  const held = claim.approvalVersion ?? undefined;
  const isRepeat = version === undefined ? payBy === claim.payBy : held !== undefined && version <= held;
  if (payBy === undefined || isRepeat) return claim;
  return { ...claim, payBy, approvalVersion: version ?? nextVersion(held, nowMs) };
}

const factsText = ({ status, closedAt, payBy, invoices, mails, payments }: Claim): string =>
  JSON.stringify([status, closedAt, payBy, invoices, mails, payments]);

/** Every write but a send, on the phone and on the server. Gives `claim` itself when nothing changes. */
export function applyClaimChange(claim: Claim, change: ClaimChange, nowMs: number): ChangeOutcome {
  const problem = dateProblem(claim, change, nowMs);
  if (problem) return { problem };
  const noted = withApproval(withPaymentWrites(claim, change, nowMs), change, nowMs);
  const isReplay = change.version !== undefined && change.version <= claim.version;
  const decides = change.status !== undefined || change.selfSentAt !== undefined;
  if (isReplay || !decides) return { claim: noted === claim ? claim : summarized(noted, nowMs) };

  const version = change.version ?? nextVersion(claim.version, nowMs);
  const decided = withDecisions(noted, change, version, nowMs);
  if (isProblem(decided)) return { problem: decided };
  const changed = summarized({ ...decided, version }, nowMs);
  // A newer version is kept even so, to outrank an older write that is still on its way.
  return { claim: change.version === undefined && factsText(changed) === factsText(claim) ? claim : changed };
}
