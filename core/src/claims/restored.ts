import { WITHDRAWAL, type AdvanceNotice, type Claim, type ClaimMail, type Payment } from '../models';
import { LAST_NOTICE } from './notices';
import { isSameMail } from './standing';
import { summarized } from './summary';

export const MAY_HAVE_GONE =
  'The server was restored from a backup, and this may already have gone. Check with the broker before you send it again.';

type Facts = Pick<Claim, 'invoices' | 'mails' | 'payments'>;

/** Zero until a mail has left. Each address that then turns it away adds one. */
const progressOf = ({ status, refused }: Pick<ClaimMail, 'status' | 'refused'>): number =>
  status === 'sent' || refused.length > 0 ? 1 + refused.length : 0;

function isMailAhead(copy: ClaimMail, stored?: ClaimMail): boolean {
  if (!stored || (stored.status === 'queued' && copy.status !== 'queued')) return true;
  // The server reads again the bounces of a mail that it knows to have left, and a phone's word would end its notices.
  const isServersOwn = !stored.restored && progressOf(stored) > 0;
  return !isServersOwn && progressOf(copy) > progressOf(stored);
}

/** A withdrawal comes after the notices of the invoice that it takes back. */
const turnOf = ({ notice }: ClaimMail): number => (notice === WITHDRAWAL ? LAST_NOTICE + 1 : notice);

const isPaymentAhead = (copy: Payment, stored?: Payment): boolean =>
  !stored || (!stored.removed && (copy.removed || copy.version > stored.version));

/** The entries of the copy that the stored claim lacks, or has in an earlier state. */
function lostFacts(copy: Facts, { invoices, mails, payments }: Facts): Facts {
  return {
    invoices: copy.invoices.filter(({ serial }) => !invoices.some((each) => each.serial === serial)),
    mails: copy.mails.filter((mail) =>
      isMailAhead(
        mail,
        mails.find((each) => isSameMail(each, mail)),
      ),
    ),
    payments: copy.payments.filter((payment) =>
      isPaymentAhead(
        payment,
        payments.find(({ id }) => id === payment.id),
      ),
    ),
  };
}

const isApprovalAhead = (copy: Claim, stored: Claim): boolean =>
  (copy.approvalVersion ?? 0) > (stored.approvalVersion ?? 0);

/** Whether a phone's copy holds something that the server's has lost. */
export function isClaimAhead(copy: Claim, stored: Claim): boolean {
  return (
    copy.version > stored.version ||
    isApprovalAhead(copy, stored) ||
    Object.values(lostFacts(copy, stored)).some(({ length }) => length > 0)
  );
}

export function isAdvanceNoticeAhead(copy: AdvanceNotice, stored: AdvanceNotice): boolean {
  return progressOf(copy) > progressOf(stored);
}

function restoredMail(mail: ClaimMail): ClaimMail {
  return { ...mail, restored: true, ...(mail.status === 'queued' && { status: 'failed', failure: MAY_HAVE_GONE }) };
}

/** The facts of both. Returns `stored` itself when the copy adds nothing. */
export function restoredClaim(stored: Claim | null, copy: Claim, nowMs: number): Claim {
  if (stored && !isClaimAhead(copy, stored)) return stored;
  const kept: Facts = stored ?? { invoices: [], mails: [], payments: [] };
  const lost = lostFacts(copy, kept);
  const newer = stored && stored.version >= copy.version ? stored : copy;
  const { payBy, approvalVersion } = [stored ?? copy, copy].find((each) => isApprovalAhead(each, newer)) ?? newer;
  // Only a self-sent invoice changes once it is made.
  const keptInvoices = kept.invoices.map(
    (invoice) =>
      (invoice.selfSent && newer.invoices.find((each) => each.selfSent && each.serial === invoice.serial)) || invoice,
  );
  const keptMails = kept.mails.filter((mail) => !lost.mails.some((each) => isSameMail(each, mail)));
  const keptPayments = kept.payments.filter(({ id }) => !lost.payments.some((each) => each.id === id));
  return summarized(
    {
      ...newer,
      payBy,
      approvalVersion,
      invoices: [...keptInvoices, ...lost.invoices].sort((a, b) => a.serial - b.serial),
      mails: [...keptMails, ...lost.mails.map(restoredMail)].sort(
        (a, b) => a.serial - b.serial || turnOf(a) - turnOf(b) || a.attempt - b.attempt,
      ),
      payments: [...keptPayments, ...lost.payments],
    },
    nowMs,
  );
}

export function restoredAdvanceNotice(copy: AdvanceNotice): AdvanceNotice {
  return copy.status === 'queued' ? { ...copy, status: 'failed', failure: MAY_HAVE_GONE } : copy;
}
