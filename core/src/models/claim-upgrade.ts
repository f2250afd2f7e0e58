import type { ClaimMail, Payment, SentInvoice } from './claim-facts';

/** A claim of release 0.1, which kept a summary and the mails that had left. */
interface Summary extends Pick<SentInvoice, 'amountCents' | 'billableMin' | 'selfSent' | 'fingerprint' | Party> {
  to: string;
  createdAt: string;
  sentAt: string | null;
  billedAt: string | null;
  closedAt: string | null;
  paidCents: number | null;
  noticesSent: number;
  delivery: 'queued' | 'sent' | 'failed';
  failure: string | null;
  undelivered: boolean;
  restored: boolean;
  history: { notice: number; to: string; sentAt: string; amountCents: number }[];
  version: number;
  invoices: SentInvoice[];
}
type Party = 'brokerId' | 'payee' | 'brokerName' | 'facilityName' | 'loadNo';

function invoiceOf(claim: Summary, serial: number, issuedAt: string, known: Partial<SentInvoice>): SentInvoice {
  const { amountCents, billableMin, brokerId, brokerName, facilityName, loadNo } = claim;
  return {
    ...{ serial, edition: serial, issuedAt, to: [claim.to], replaces: [], selfSent: false, undone: false },
    ...{ amountCents, billableMin, brokerId, brokerName, facilityName, loadNo },
    ...{ isRecord: false, reopened: null, payee: null, fingerprint: '', source: null },
    ...known,
  };
}

function paymentsOf({ paidCents, closedAt, version }: Summary): Payment[] {
  if (!paidCents || !closedAt) return [];
  return [{ id: 'total', cents: paidCents, receivedAt: closedAt, fromTotal: true, removed: false, version }];
}

/**
 * Gives a claim of release 0.1 the invoices, mails and payment that its summary tells of, and leaves the summary
 * as it is. Emailed invoices are numbered from 1, as the migration numbers the server's `sent_invoices`.
 */
export function withFacts<Stored extends Summary>(claim: Stored): Stored {
  if (claim.invoices.length > 0) return claim;
  const { history, billedAt, sentAt, selfSent, delivery, undelivered, restored, fingerprint, payee } = claim;
  const invoices: SentInvoice[] = [];
  const mails: ClaimMail[] = [];
  const plain = { attempt: 0, failure: null, refused: [], held: null, restored };
  if (billedAt && billedAt !== history[0]?.sentAt) invoices.push(invoiceOf(claim, 0, billedAt, { selfSent: true }));

  let serial = 0;
  for (const { notice, to, sentAt: at, amountCents } of history) {
    if (notice === 1) invoices.push(invoiceOf(claim, ++serial, at, { to: [to], amountCents }));
    mails.push({ ...plain, serial, notice, to: [to], status: 'sent', at, amountCents, undelivered });
  }
  const isListed = selfSent ? sentAt === billedAt : sentAt !== null;
  const listed = isListed ? invoices.pop() : undefined;
  const standing = listed ?? invoiceOf(claim, ++serial, sentAt ?? claim.createdAt, { selfSent });
  invoices.push({ ...standing, fingerprint, payee });

  if (delivery !== 'sent') {
    const { to, amountCents, failure, noticesSent } = claim;
    const at = mails.at(-1)?.at ?? claim.createdAt;
    const notice = noticesSent + 1;
    mails.push({ ...plain, serial, notice, to: [to], status: delivery, at, amountCents, failure, undelivered: false });
  }
  return { ...claim, invoices, mails, payments: paymentsOf(claim) };
}
