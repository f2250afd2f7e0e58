import {
  WITHDRAWAL,
  type Claim,
  type ClaimFacts,
  type ClaimMail,
  type ClaimMailKey,
  type Payment,
  type RefusedAddress,
  type SentInvoice,
} from '../models';

/* Questions about a claim's facts. */

export function isSameMail(a: ClaimMailKey, b: ClaimMailKey): boolean {
  return a.serial === b.serial && a.notice === b.notice && a.attempt === b.attempt;
}

/** The recipients that did not refuse it. */
export function acceptedBy({ to, refused }: Pick<ClaimMail, 'to' | 'refused'>): string[] {
  return to.filter((address) => !refused.some((each) => each.address === address));
}

export function reachedBy(mail: ClaimMail): string[] {
  return mail.status === 'sent' && !mail.undelivered ? acceptedBy(mail) : [];
}

export const isUnderWayOrSent = ({ status }: ClaimMail): boolean => status === 'queued' || status === 'sent';

/** Its notice 1. A self-sent invoice has none. */
export function firstMailOf({ mails }: ClaimFacts, { serial }: SentInvoice): ClaimMail | undefined {
  return mails.find((mail) => mail.serial === serial && mail.notice === 1);
}

/** Oldest first, without follow-ups that were cancelled. */
export function noticesOf({ mails }: ClaimFacts, { serial }: SentInvoice): ClaimMail[] {
  return mails.filter(
    (mail) =>
      mail.serial === serial && mail.notice !== WITHDRAWAL && (mail.notice === 1 || mail.status !== 'cancelled'),
  );
}

/** When it left, if it did. */
export function sentAtOf(claim: ClaimFacts, invoice: SentInvoice): string | null {
  if (invoice.selfSent) return invoice.undone ? null : invoice.issuedAt;
  const first = firstMailOf(claim, invoice);
  return first?.status === 'sent' ? first.at : null;
}

/** The invoices that went out or are about to, and that no later mail took back. Oldest first. */
export function invoicesInForce(claim: ClaimFacts): SentInvoice[] {
  const withdrawals = claim.mails.filter((mail) => mail.notice === WITHDRAWAL && isUnderWayOrSent(mail));
  return claim.invoices.filter((invoice) => {
    if (invoice.undone || withdrawals.some(({ serial }) => serial >= invoice.serial)) return false;
    const first = firstMailOf(claim, invoice);
    return !first || isUnderWayOrSent(first);
  });
}

export function latestInvoice({ invoices }: ClaimFacts): SentInvoice {
  const latest = invoices.findLast(({ undone }) => !undone) ?? invoices.at(-1);
  if (!latest) throw new Error('A claim always has an invoice.');
  return latest;
}

/** The invoice that the claim chases. One that reached nobody leaves the one before it standing. */
export function standingInvoice(claim: ClaimFacts): SentInvoice {
  return invoicesInForce(claim).at(-1) ?? latestInvoice(claim);
}

/** The number of the standing invoice's latest notice, which is the one that a retry sends again. */
export function latestNotice(claim: ClaimFacts): number {
  return noticesOf(claim, standingInvoice(claim)).at(-1)?.notice ?? 1;
}

/** The invoice that the withdrawal with this serial is about. */
export function withdrawnInvoice(claim: ClaimFacts, serial: number): SentInvoice {
  const mailed = claim.invoices.filter((invoice) => firstMailOf(claim, invoice)?.status === 'sent');
  return mailed.findLast((invoice) => invoice.serial <= serial) ?? latestInvoice(claim);
}

/** The broker was told not to pay, so only a new invoice can open the claim again. */
export function isTakenBack(claim: ClaimFacts): boolean {
  const { serial } = latestInvoice(claim);
  return claim.mails.some((mail) => mail.notice === WITHDRAWAL && mail.status === 'sent' && mail.serial >= serial);
}

/** The mail of a later invoice that failed, and so left the standing one in place. */
export function failedResend(claim: ClaimFacts): ClaimMail | null {
  const latest = latestInvoice(claim);
  const first = firstMailOf(claim, latest);
  return latest !== standingInvoice(claim) && first?.status === 'failed' ? first : null;
}

/** Its invoice was refused or cancelled, and no earlier one stands. */
export const neverLeft = ({ delivery, sentAt }: Claim): boolean => delivery === 'failed' && sentAt === null;

/** Those who were refused the standing invoice, or one of its notices, while others took it. */
export function missedRecipients(claim: ClaimFacts): RefusedAddress[] {
  return noticesOf(claim, standingInvoice(claim)).flatMap((mail) => (mail.status === 'sent' ? mail.refused : []));
}

/** Where the standing invoice's latest mail went, or is to go. */
export function claimRecipients(claim: ClaimFacts): string[] {
  const invoice = standingInvoice(claim);
  const last = noticesOf(claim, invoice).at(-1);
  if (!last) return invoice.to;
  return last.status === 'sent' ? acceptedBy(last) : last.to;
}

/** Whether the last that any of them heard of this claim was that it is withdrawn. */
export function lastHeardWithdrawal({ mails }: ClaimFacts, to: readonly string[]): boolean {
  return to.some((address) => mails.findLast((mail) => reachedBy(mail).includes(address))?.notice === WITHDRAWAL);
}

/** The addresses that our own mail about this claim is known to have reached, for the broker that it now bills. */
export function reachedAddresses(claim: Claim): string[] {
  if (claim.status === 'withdrawn') return [];
  const firstMails = claim.invoices.flatMap((invoice) =>
    invoice.brokerId === claim.brokerId && !invoice.isRecord ? (firstMailOf(claim, invoice) ?? []) : [],
  );
  return [...new Set(firstMails.filter(({ restored }) => !restored).flatMap(reachedBy))];
}

/** Oldest first, without those that were removed. */
export function paymentsOf({ payments }: Pick<ClaimFacts, 'payments'>): Payment[] {
  return payments.filter(({ removed }) => !removed).sort((a, b) => Date.parse(a.receivedAt) - Date.parse(b.receivedAt));
}

export function receivedCents(claim: Pick<ClaimFacts, 'payments'>): number {
  return paymentsOf(claim).reduce((sum, { cents }) => sum + cents, 0);
}

/** All that is left of a mistaken "I sent it myself". The app shows its stop as having no claim. */
export function isVoid(claim: ClaimFacts): boolean {
  return claim.status === 'withdrawn' && claim.invoices.every(({ undone }) => undone) && paymentsOf(claim).length === 0;
}

/** What the standing invoice asks for, less the payments. */
export function balanceCents(claim: ClaimFacts): number {
  return Math.max(0, standingInvoice(claim).amountCents - receivedCents(claim));
}

/** How much less was paid than billed. Zero while nothing was paid, and once it is withdrawn. */
export function shortfallCents({ status, amountCents, paidCents }: Claim): number {
  return status === 'withdrawn' ? 0 : Math.max(0, amountCents - (paidCents ?? amountCents));
}

/** How much more was paid than billed, which is most often a slip. */
export function surplusCents({ amountCents, paidCents }: Claim): number {
  return Math.max(0, (paidCents ?? 0) - amountCents);
}
