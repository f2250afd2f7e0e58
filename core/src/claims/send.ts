import { finalDetention } from '../detention/detention';
import { invoiceBlockers, invoiceNumber } from '../invoices/checks';
import type { Claim, ClaimFacts, ClaimMail, ClaimSend, Problem, StopDetail, User } from '../models';
import { standingStamps } from '../stamps/standing';
import { nextVersion } from '../sync/versions';
import { splitAddresses } from '../text/addresses';
import { formatMoney } from '../text/format';
import { toInstant } from '../time/units';
import { atLatestNow, beforeStopProblem } from './dates';
import {
  CANCELLED_BY_CLOSE,
  isNotice,
  nextAttempt,
  queuedMail,
  REPLACED_BEFORE_LEAVING,
  withMail,
  withQueueCancelled,
  withWithdrawal,
} from './mails';
import { nextInvoice } from './next-invoice';
import { hasInvoiceChanged, hasOtherAddressee, isComparable } from './outdated';
import {
  balanceCents,
  claimRecipients,
  failedResend,
  firstMailOf,
  isUnderWayOrSent,
  isVoid,
  latestNotice,
  neverLeft,
  standingInvoice,
  withdrawnInvoice,
} from './standing';
import { summarized } from './summary';

/** "invoice" sends the invoice and starts its notices. "retry" sends a refused follow-up again. */
export type SendEffect = 'none' | 'invoice' | 'retry';

export type SendOutcome = { claim: Claim; effect: SendEffect } | { problem: Problem };

export interface SendSetting {
  detail: StopDetail;
  user: User;
  nowMs: number;
  /** The server has no mail account, so sending again would again reach nobody. */
  filesMail?: boolean;
}

const CLAIM_CLOSED: Problem = { code: 'claim_closed', message: 'This claim is closed. Reopen it to send again.' };

/** Keeps a claim small enough to sync, and to give back after a restore. */
const MOST_SENDS = 50;
const TOO_MANY_SENDS: Problem = {
  code: 'too_many_sends',
  message: `A stop's invoice can be sent ${MOST_SENDS} times. Export it and use your own email.`,
};

/** A send with no version may be a replay of any earlier one, so it must name somebody who is new. */
function isReaddressed(claim: Claim, send: ClaimSend): boolean {
  const to = splitAddresses(send.to);
  const { edition } = standingInvoice(claim);
  const present = claimRecipients(claim);
  if (send.version !== undefined) return to.length !== present.length || to.some((each) => !present.includes(each));
  const addressed = claim.invoices.flatMap((invoice) => {
    const first = firstMailOf(claim, invoice);
    return invoice.edition === edition && first && isUnderWayOrSent(first) ? first.to : [];
  });
  return to.some((each) => !addressed.includes(each) && !present.includes(each));
}

/** Goes by what the claim already is, so that even a replay with no version sends nothing twice. */
function effectOn(claim: Claim, send: ClaimSend, hasChanged: boolean, filesMail = false): SendEffect {
  const isCorrecting = send.corrected || failedResend(claim) !== null;
  if (isCorrecting && hasChanged) return 'invoice';
  if (send.selfSentAt !== undefined) return neverLeft(claim) || claim.undelivered ? 'invoice' : 'none';
  if (isCorrecting && isReaddressed(claim, send)) return 'invoice';
  if (claim.selfSent || claim.restored || neverLeft(claim)) return 'invoice';
  if (claim.undelivered && (!filesMail || send.version !== undefined)) return 'invoice';
  if (claim.delivery === 'failed') return 'retry';
  return send.corrected && send.status === 'open' && !isComparable(claim) ? 'invoice' : 'none';
}

function sendProblem(detail: StopDetail, send: ClaimSend, stopAt: string): Problem | null {
  if ((detail.claim?.invoices.length ?? 0) >= MOST_SENDS) return TOO_MANY_SENDS;
  const [blocker] = invoiceBlockers(detail);
  if (blocker) return blocker;
  const payCents = finalDetention(detail)?.payCents ?? 0;
  if (send.amountCents !== undefined && send.amountCents !== payCents) {
    const message = `The stop now comes to ${formatMoney(payCents)}, not ${formatMoney(send.amountCents)}. Check the invoice and send it again.`;
    return { code: 'amount_changed', field: 'amountCents', message };
  }
  return beforeStopProblem({ stopAt }, send.selfSentAt, 'selfSentAt');
}

/** What a new invoice does to the claim before it: mail that has not left is dropped, and an earlier addressee is told. */
function makeRoom(claim: Claim, send: ClaimSend, { detail, user, nowMs }: SendSetting): Claim {
  // A withdrawal that is waiting still holds for anyone but those who now get the invoice.
  const isReplaced = (mail: ClaimMail): boolean =>
    isNotice(mail) || !hasOtherAddressee(withdrawnInvoice(claim, mail.serial), detail, user);
  const cleared = withQueueCancelled(claim, REPLACED_BEFORE_LEAVING, isReplaced);
  const mustTell = send.withdrawEarlier && hasOtherAddressee(standingInvoice(claim), detail, user);
  return mustTell ? withWithdrawal(cleared, nowMs, splitAddresses(send.to)) : cleared;
}

function invoiced(id: string, send: ClaimSend, setting: SendSetting): SendOutcome {
  const { detail, user, nowMs } = setting;
  const { stop, stamps, claim } = detail;
  const stopAt = standingStamps(stamps).arrived?.at ?? stop.createdAt;
  const problem = send.cancelled ? null : sendProblem(detail, send, stopAt);
  if (problem) return { problem };

  const earlier = claim && makeRoom(claim, send, setting);
  const version = send.version ?? nextVersion(earlier?.version, nowMs);
  const serial = Math.max(version, (earlier?.invoices.at(-1)?.serial ?? 0) + 1);
  const to = splitAddresses(send.to);
  const selfSentAt = send.selfSentAt && atLatestNow(send.selfSentAt, nowMs);
  const invoice = nextInvoice({ detail: { ...detail, claim: earlier }, user }, { serial, to, selfSentAt }, nowMs);
  const isStillApproved = earlier?.amountCents === invoice.amountCents && earlier.brokerId === invoice.brokerId;
  const facts: ClaimFacts = {
    id,
    stopId: stop.id,
    stopType: stop.type,
    stopAt,
    invoiceNo: invoiceNumber(stop.id),
    createdAt: earlier?.createdAt ?? toInstant(nowMs),
    status: 'open',
    closedAt: null,
    payBy: isStillApproved ? earlier.payBy : null,
    // An approval of the earlier amount or broker may still be on its way.
    approvalVersion:
      earlier && (isStillApproved ? earlier.approvalVersion : Math.max(version, earlier.approvalVersion ?? 0)),
    invoices: [...(earlier?.invoices ?? []), invoice],
    mails: earlier?.mails ?? [],
    payments: earlier?.payments ?? [],
    version: Math.max(version, earlier?.version ?? 0),
  };
  const amountCents = balanceCents(facts);
  const queued = invoice.selfSent
    ? facts
    : withMail(facts, queuedMail({ serial, notice: 1, attempt: 0, to, amountCents }, nowMs));
  const wanted = send.cancelled ? withQueueCancelled(queued, CANCELLED_BY_CLOSE, isNotice) : queued;
  return { claim: summarized(wanted, nowMs), effect: 'invoice' };
}

function retried(claim: Claim, send: ClaimSend, nowMs: number): Claim {
  const { serial } = standingInvoice(claim);
  const notice = latestNotice(claim);
  const attempt = nextAttempt(claim, serial, notice);
  const mail = queuedMail(
    { serial, notice, attempt, to: splitAddresses(send.to), amountCents: balanceCents(claim) },
    nowMs,
  );
  return summarized({ ...withMail(claim, mail), version: send.version ?? nextVersion(claim.version, nowMs) }, nowMs);
}

/** A correction that waited for a signal gives way to a later invoice or close, but not to the likes of a reopening. */
function isOvertaken(claim: Claim, { version, corrected }: ClaimSend, hasChanged: boolean): boolean {
  if (version === undefined || version > claim.version) return false;
  return !corrected || !hasChanged || claim.status !== 'open' || claim.invoices.some(({ serial }) => serial >= version);
}

/** The one rule for sending a stop's invoice, on the phone and on the server. The plan is checked apart. */
export function applyClaimSend(id: string, send: ClaimSend, setting: SendSetting): SendOutcome {
  const { detail, user, nowMs, filesMail } = setting;
  const { claim } = detail;
  if (!claim) return invoiced(id, send, setting);
  if (claim.id !== id) return { problem: { code: 'claim_exists', message: 'This stop already has a claim.' } };
  const hasChanged = hasInvoiceChanged(detail, user);
  if (send.cancelled || isOvertaken(claim, send, hasChanged)) return { claim, effect: 'none' };

  if (isVoid(claim)) return invoiced(id, send, setting);
  const mayReopen = claim.status === 'denied' || claim.status === 'withdrawn';
  if (mayReopen && send.corrected && (hasChanged || send.status === 'open')) return invoiced(id, send, setting);
  const effect = effectOn(claim, send, hasChanged, filesMail);
  if (effect === 'none') return { claim, effect };
  if (claim.status !== 'open') {
    // With no version, a send to a closed claim can't be told from a replay of the send that opened it.
    return send.version === undefined ? { claim, effect: 'none' } : { problem: CLAIM_CLOSED };
  }
  return effect === 'invoice' ? invoiced(id, send, setting) : { claim: retried(claim, send, nowMs), effect };
}
