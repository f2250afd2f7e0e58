import {
  WITHDRAWAL,
  type Claim,
  type ClaimFacts,
  type ClaimMail,
  type ClaimMailKey,
  type RefusedAddress,
} from '../models';
import { CLOCK_TOLERANCE_MS, toInstant } from '../time/units';
import type { DueMail } from './notices';
import { acceptedBy, firstMailOf, invoicesInForce, isSameMail, latestInvoice, standingInvoice } from './standing';
import { summarized } from './summary';

/** `refused` holds the recipients that were turned away while others were taken. */
export type MailFate = { undelivered: boolean; refused?: RefusedAddress[] } | { failure: string };

export const CANCELLED_BY_CLOSE = 'The claim was closed before this left.';
export const REPLACED_BEFORE_LEAVING = 'It was replaced before it left.';

type Wanted = Omit<DueMail, 'dueMs'>;

export function queuedMail({ serial, notice, attempt, to, amountCents }: Wanted, nowMs: number): ClaimMail {
  const unanswered = { failure: null, refused: [], undelivered: false, held: null, restored: false };
  return { serial, notice, attempt, to, amountCents, status: 'queued', at: toInstant(nowMs), ...unanswered };
}

/** Adds the mail, or puts it in the place of its earlier state. */
export function withMail<Facts extends ClaimFacts>(claim: Facts, mail: ClaimMail): Facts {
  const mails = claim.mails.map((each) => (isSameMail(each, mail) ? mail : each));
  return { ...claim, mails: mails.includes(mail) ? mails : [...mails, mail] };
}

export function nextAttempt({ mails }: ClaimFacts, serial: number, notice: number): number {
  return (
    Math.max(
      -1,
      ...mails.filter((mail) => mail.serial === serial && mail.notice === notice).map(({ attempt }) => attempt),
    ) + 1
  );
}

export function withQueueCancelled<Facts extends ClaimFacts>(
  claim: Facts,
  failure: string,
  matches: (mail: ClaimMail) => boolean,
): Facts {
  const cancel = (mail: ClaimMail): ClaimMail =>
    mail.status === 'queued' && matches(mail) ? { ...mail, status: 'cancelled', failure } : mail;
  return { ...claim, mails: claim.mails.map(cancel) };
}

export const isNotice = ({ notice }: ClaimMail): boolean => notice !== WITHDRAWAL;

/** Everyone at the standing invoice's addressee to whom we mailed an invoice that is still in force. */
export function invoiceHolders(claim: ClaimFacts): string[] {
  const { brokerId, isRecord } = standingInvoice(claim);
  const serials = invoicesInForce(claim)
    .filter((invoice) => invoice.brokerId === brokerId && invoice.isRecord === isRecord)
    .filter((invoice) => firstMailOf(claim, invoice)?.status === 'sent')
    .map(({ serial }) => serial);
  const mails = claim.mails.filter((mail) => serials.includes(mail.serial) && isNotice(mail) && mail.status === 'sent');
  // A follow-up that was sent again may have gone to a new address.
  return [...new Set(mails.filter(({ undelivered }) => !undelivered).flatMap(acceptedBy))];
}

/** Queues the mail that takes the invoice back, if anyone but those in `except` has it. */
export function withWithdrawal<Facts extends ClaimFacts>(claim: Facts, nowMs: number, except: string[] = []): Facts {
  const to = invoiceHolders(claim).filter((address) => !except.includes(address));
  if (to.length === 0) return claim;
  const { serial } = latestInvoice(claim);
  const attempt = nextAttempt(claim, serial, WITHDRAWAL);
  return withMail(claim, queuedMail({ serial, notice: WITHDRAWAL, attempt, to, amountCents: 0 }, nowMs));
}

/** After a failure nothing more goes out until the driver retries. */
export function afterMail(claim: Claim, wanted: Wanted, fate: MailFate, nowMs: number): Claim {
  const mail: ClaimMail =
    'failure' in fate
      ? { ...queuedMail(wanted, nowMs), status: 'failed', failure: fate.failure }
      : { ...queuedMail(wanted, nowMs), status: 'sent', undelivered: fate.undelivered, refused: fate.refused ?? [] };
  const recorded = withMail(claim, mail);
  // The claim may have been withdrawn while its invoice was already leaving.
  const mustTakeBack = claim.status === 'withdrawn' && mail.notice === 1;
  return summarized(mustTakeBack ? withWithdrawal(recorded, nowMs) : recorded, nowMs);
}

export function afterHold(claim: Claim, key: ClaimMailKey, held: string | null): Claim {
  const mail = claim.mails.find((each) => isSameMail(each, key));
  return mail && mail.held !== held ? withMail(claim, { ...mail, held }) : claim;
}

/** The list with one more refusal, or null when that is no news. */
export function withRefusal(mail: Pick<ClaimMail, 'to' | 'refused'>, bounce: RefusedAddress): RefusedAddress[] | null {
  return acceptedBy(mail).includes(bounce.address) ? [...mail.refused, bounce] : null;
}

/** A mail fails once every recipient has bounced. Returns `claim` itself for a bounce that is no news. */
export function afterBounce(claim: Claim, key: ClaimMailKey, bounce: RefusedAddress, nowMs: number): Claim {
  const mail = claim.mails.find((each) => isSameMail(each, key));
  const refused = mail?.status === 'sent' && withRefusal(mail, bounce);
  if (!mail || !refused) return claim;
  const fate = refused.length === mail.to.length ? ({ status: 'failed', failure: bounce.reason } as const) : {};
  return summarized(withMail(claim, { ...mail, refused, ...fate }), nowMs);
}

/** Mail that a clock running ahead dated in the future left by now at the latest. */
export function afterClockSetBack(claim: Claim, nowMs: number): Claim {
  const byNow = (at: string): string => (Date.parse(at) > nowMs + CLOCK_TOLERANCE_MS ? toInstant(nowMs) : at);
  return summarized({ ...claim, mails: claim.mails.map((mail) => ({ ...mail, at: byNow(mail.at) })) }, nowMs);
}
