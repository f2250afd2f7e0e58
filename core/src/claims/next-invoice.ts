import { finalDetention } from '../detention/detention';
import { invoiceFingerprint } from '../invoices/checks';
import type { Invoice } from '../invoices/invoice';
import { invoiceRecipients, type Claim, type SentInvoice, type StopDetail, type User } from '../models';
import { joinAddresses, splitAddresses } from '../text/addresses';
import { toInstant } from '../time/units';
import { hasInvoiceChanged, payeeOf } from './outdated';
import { printInvoice, readSource, writeSource, type InvoiceSource } from './source';
import {
  claimRecipients,
  failedResend,
  firstMailOf,
  invoicesInForce,
  latestInvoice,
  reachedBy,
  sentAtOf,
  standingInvoice,
} from './standing';

export interface Sending {
  serial: number;
  to: string[];
  selfSentAt?: string;
}

/** For each recipient, the latest other invoice that they really had. */
function replacedInvoices(
  claim: Claim,
  { edition, brokerId, isRecord, selfSent, to }: SentInvoice,
): SentInvoice['replaces'] {
  const others = invoicesInForce(claim).filter(
    (earlier) => earlier.edition !== edition && earlier.isRecord === isRecord,
  );
  function had(address: string, earlier: SentInvoice): boolean {
    const first = firstMailOf(claim, earlier);
    const reached = first ? reachedBy(first) : earlier.to;
    // Where the driver does the sending, we know the broker and not the address.
    const isByBroker = (selfSent || earlier.selfSent) && earlier.brokerId !== null;
    return isByBroker ? reached.length > 0 && earlier.brokerId === brokerId : reached.includes(address);
  }
  return others
    .map((earlier) => ({
      issuedAt: earlier.issuedAt,
      to: to.filter((address) => others.findLast((each) => had(address, each)) === earlier),
    }))
    .filter((replaced) => replaced.to.length > 0);
}

/** The entry for sending the stop's invoice now. One that has not changed is a copy, and keeps its date. */
export function nextInvoice(source: InvoiceSource, { serial, to, selfSentAt }: Sending, nowMs: number): SentInvoice {
  const { detail, user } = source;
  const { stop, broker, facility, claim } = detail;
  const { payCents = 0, billableMin = 0 } = finalDetention(detail) ?? {};
  const standing = claim && standingInvoice(claim);
  const original =
    claim && standing && readSource(claim, standing) && !hasInvoiceChanged(detail, user) ? standing : null;
  const isCopy = claim && original && sentAtOf(claim, original) !== null;
  const invoice: SentInvoice = {
    serial,
    edition: original?.edition ?? serial,
    issuedAt: selfSentAt ?? (isCopy ? original.issuedAt : toInstant(nowMs)),
    to,
    replaces: [],
    selfSent: selfSentAt !== undefined,
    isRecord: user.leasedOn,
    undone: false,
    reopened: claim?.status === 'denied' || claim?.status === 'withdrawn' ? claim.status : null,
    amountCents: payCents,
    billableMin,
    brokerId: stop.brokerId,
    payee: payeeOf(user),
    brokerName: broker?.name ?? '',
    facilityName: facility?.name ?? '',
    loadNo: stop.loadNo,
    fingerprint: invoiceFingerprint(detail),
    source: original ? null : writeSource(source),
  };
  return claim ? { ...invoice, replaces: replacedInvoices(claim, invoice) } : invoice;
}

export function usualRecipients({ detail: { broker }, user }: InvoiceSource): string {
  if (user.leasedOn) return user.carrierEmail ?? '';
  return broker ? invoiceRecipients(broker) : '';
}

/** The addresses that the driver last used, unless the broker or its contacts have changed since. */
export function offeredRecipients(detail: StopDetail, user: User): string {
  const { claim, stop } = detail;
  const usual = usualRecipients({ detail, user });
  if (!claim || claim.selfSent || (claim.brokerId ?? stop.brokerId) !== stop.brokerId) return usual;
  const source = readSource(claim, latestInvoice(claim));
  const haveChanged = source ? usualRecipients(source) !== usual : claim.delivery === 'failed' || user.leasedOn;
  return haveChanged ? usual : joinAddresses(failedResend(claim)?.to ?? claimRecipients(claim));
}

/** The stop's invoice as it now stands: dated as it was sent while nothing has changed, and else as a correction. */
export function presentInvoice(detail: StopDetail, user: User, serverUrl: string, nowMs: number): Invoice {
  const { claim } = detail;
  const source = { detail, user };
  if (claim?.sentAt && !hasInvoiceChanged(detail, user)) return printInvoice(source, standingInvoice(claim), serverUrl);
  const sending = { serial: Infinity, to: splitAddresses(offeredRecipients(detail, user)) };
  return printInvoice(source, nextInvoice(source, sending, nowMs), serverUrl);
}
