import type { Claim, ClaimChange, Payment, Problem } from '../models';
import { nextVersion } from '../sync/versions';
import { formatMoney } from '../text/format';
import { toInstant } from '../time/units';
import { atLatestNow } from './dates';
import { balanceCents, receivedCents } from './standing';

function withPayment(claim: Claim, payment: Payment): Claim {
  const payments = claim.payments.map((each) => (each.id === payment.id ? payment : each));
  return { ...claim, payments: payments.includes(payment) ? payments : [...payments, payment] };
}

/**
 * Made from the amount and the day, so that one payment entered on two phones counts once.
 * A second one just like it, entered where the first is known, gets an id of its own.
 */
export function newPaymentId(
  known: readonly Payment[],
  { cents, receivedAt }: Pick<Payment, 'cents' | 'receivedAt'>,
): string {
  const stem = `${receivedAt.slice(0, 10)}/${cents}/`;
  return stem + known.filter(({ id }) => id.startsWith(stem)).length;
}

/** Each payment has its own version, so those of two phones all count, in whatever order they arrive. */
export function withPaymentWrites(
  claim: Claim,
  { payment, removePayment, version }: ClaimChange,
  nowMs: number,
): Claim {
  const stored = (id: string | undefined): Payment | undefined => claim.payments.find((each) => each.id === id);
  const [mended, doomed] = [stored(payment?.id), stored(removePayment)];
  let changed = claim;
  const isStale = mended && (mended.removed || (version !== undefined && version <= mended.version));
  if (payment && !isStale) {
    const receivedAt = atLatestNow(payment.receivedAt, nowMs);
    if (mended?.cents !== payment.cents || mended.receivedAt !== receivedAt) {
      const written = { ...payment, receivedAt, fromTotal: false, removed: false };
      changed = withPayment(claim, { ...written, version: version ?? nextVersion(mended?.version, nowMs) });
    }
  }
  return doomed && !doomed.removed ? withPayment(changed, { ...doomed, removed: true }) : changed;
}

/** `{ status: "paid", paidCents }` gives all that was received. The payments are brought to that sum. */
export function withTotal(
  claim: Claim,
  totalCents: number,
  at: string | null,
  version: number,
  nowMs: number,
): Claim | Problem {
  const missingCents = totalCents - receivedCents(claim);
  const last = claim.payments.findLast(({ fromTotal, removed }) => fromTotal && !removed);
  const isMending = claim.status === 'paid' || missingCents < 0;
  if (last && isMending && last.cents + missingCents >= 0) {
    const receivedAt = at ?? last.receivedAt;
    if (missingCents === 0 && receivedAt === last.receivedAt) return claim;
    const cents = last.cents + missingCents;
    return withPayment(claim, cents > 0 ? { ...last, cents, receivedAt, version } : { ...last, removed: true });
  }
  if (missingCents < 0) {
    const message = `The payments already come to ${formatMoney(receivedCents(claim))}. Mend or remove one first.`;
    return { code: 'payments_exceed', field: 'paidCents', message };
  }
  if (missingCents === 0) return claim;
  const receivedAt = at ?? toInstant(nowMs);
  return withPayment(claim, {
    id: `total-${version}`,
    cents: missingCents,
    receivedAt,
    fromTotal: true,
    removed: false,
    version,
  });
}

/** The total that marked the claim paid in full. Reopening or denying says that it was a mistake; any other payment stays. */
export function mistakenTotal(claim: Claim): Payment | null {
  const last = claim.payments.findLast(({ removed }) => !removed);
  return last?.fromTotal && claim.status === 'paid' && balanceCents(claim) === 0 ? last : null;
}
