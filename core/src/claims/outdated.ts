import { finalDetention } from '../detention/detention';
import { invoiceBlockers, invoiceFingerprint } from '../invoices/checks';
import { carrierName } from '../invoices/invoice';
import type { Claim, SentInvoice, StopDetail, User } from '../models';
import { stopState } from '../stamps/standing';
import { foldText } from '../text/words';
import { printsTheSame, readSource } from './source';
import { standingInvoice } from './standing';

/** Who gets the money and where, as the invoice says. A leased-on driver's record names nobody. */
export function payeeOf(user: User): string {
  return user.leasedOn ? '' : `${carrierName(user)}\n${user.remitTo || user.address || ''}`;
}

/** An invoice that gave no address misdirects nothing once the carrier has one. */
function isPayee(payee: string, user: User): boolean {
  return [user, { ...user, address: null }].some((each) => foldText(payeeOf(each)) === foldText(payee));
}

/** Whether the next invoice is for others than `earlier` was: another broker, or the driver's own carrier. */
export function hasOtherAddressee(earlier: SentInvoice, { stop }: StopDetail, user: User): boolean {
  return (earlier.brokerId ?? stop.brokerId) !== stop.brokerId || earlier.isRecord !== user.leasedOn;
}

export type Hold = 'amount' | 'payee' | 'broker';

function untrueDemand(claim: Claim, detail: StopDetail, user: User): Hold | null {
  const { stop, stamps } = detail;
  const isCancelled = stopState(stop, stamps) === 'cancelled';
  if (claim.brokerId !== null && claim.brokerId !== stop.brokerId) return 'broker';
  if (isCancelled || finalDetention(detail)?.payCents !== claim.amountCents) return 'amount';
  return claim.payee !== null && !isPayee(claim.payee, user) ? 'payee' : null;
}

/** What has changed such that mail about the standing invoice would ask for the wrong thing. It waits meanwhile. */
export function claimHold(detail: StopDetail, user: User): Hold | null {
  return detail.claim?.status === 'open' ? untrueDemand(detail.claim, detail, user) : null;
}

/** Whether the invoice would now print anything other than the standing one did. */
export function hasInvoiceChanged(detail: StopDetail, user: User): boolean {
  const { claim, broker, facility } = detail;
  if (!claim) return false;
  if (invoiceBlockers(detail).length > 0 || untrueDemand(claim, detail, user)) return true;
  const source = readSource(claim, standingInvoice(claim));
  if (source) return !printsTheSame(source, { detail, user });
  const isRenamed = claim.brokerName !== broker?.name || claim.facilityName !== facility?.name;
  return isRenamed || claim.fingerprint !== invoiceFingerprint(detail);
}

/** An invoice of release 0.1 kept too little to show every change, so the driver's word decides a resend. */
export function isComparable(claim: Claim): boolean {
  return readSource(claim, standingInvoice(claim)) !== null;
}

export function isClaimOutdated(detail: StopDetail, user: User): boolean {
  return detail.claim?.status === 'open' && hasInvoiceChanged(detail, user);
}
