import { WITHDRAWAL, type Claim, type ClaimFacts, type ClaimMail, type Delivery } from '../models';
import { toInstant } from '../time/units';
import { dueNotice } from './notices';
import {
  acceptedBy,
  claimRecipients,
  failedResend,
  noticesOf,
  paymentsOf,
  receivedCents,
  sentAtOf,
  standingInvoice,
} from './standing';

/** Money that came shows that the broker was billed, even where our own mail never left. */
function billedAtOf(claim: ClaimFacts): string | null {
  if (claim.status === 'withdrawn') return null;
  const [firstSent] = claim.invoices.flatMap((invoice) => sentAtOf(claim, invoice) ?? []).sort();
  const [firstPayment] = paymentsOf(claim);
  if (firstSent || !firstPayment) return firstSent ?? null;
  return firstPayment.receivedAt < claim.createdAt ? firstPayment.receivedAt : claim.createdAt;
}

function deliveryOf(mail: ClaimMail | undefined): Delivery {
  return mail?.status === 'cancelled' ? 'failed' : (mail?.status ?? 'sent');
}

/** The claim with all that follows from its facts. Every change ends here. */
export function summarized(claim: ClaimFacts, nowMs: number): Claim {
  const invoice = standingInvoice(claim);
  const { amountCents, billableMin, selfSent, fingerprint, brokerId, payee, brokerName, facilityName, loadNo } =
    invoice;
  const notices = noticesOf(claim, invoice);
  const sentAt = sentAtOf(claim, invoice);
  const [first, latest] = [notices[0], sentAt ? notices.at(-1) : notices[0]];
  const due = dueNotice(claim, nowMs);
  const lastPayment = paymentsOf(claim).at(-1);
  return {
    ...claim,
    ...{ amountCents, billableMin, selfSent, fingerprint, brokerId, payee, brokerName, facilityName, loadNo },
    sentAt,
    billedAt: billedAtOf(claim),
    to: claimRecipients(claim)[0] ?? '',
    noticesSent: sentAt ? (notices.findLast(({ status }) => status === 'sent')?.notice ?? 1) : 0,
    nextNoticeAt: due && due.notice > 1 ? toInstant(due.dueMs) : null,
    paidCents: receivedCents(claim) || null,
    closedAt: claim.status === 'paid' && lastPayment ? lastPayment.receivedAt : claim.closedAt,
    restored: first?.restored ?? false,
    delivery: deliveryOf(latest),
    failure: latest?.failure ?? failedResend(claim)?.failure ?? null,
    undelivered: first?.undelivered ?? false,
    history: claim.mails
      .filter(({ notice, status }) => notice !== WITHDRAWAL && status === 'sent')
      .map((mail) => ({
        notice: mail.notice,
        to: acceptedBy(mail)[0] ?? '',
        sentAt: mail.at,
        amountCents: mail.amountCents,
      })),
  };
}
