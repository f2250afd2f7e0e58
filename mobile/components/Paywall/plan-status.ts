import { formatDate, type Subscription, type User } from '@detention/core';

export interface PlanStatus {
  title: string;
  detail: string;
  /** Something that the driver can put right in the store. */
  problem: { title: string; message: string } | null;
}

const PAYMENT_FAILED = 'Payment failed';

function proDetail(subscription: Subscription | null, date: string): string {
  if (subscription?.status === 'trial') return `Free trial. First payment on ${date}`;
  if (subscription?.status === 'cancelled') return `Cancelled. Pro ends on ${date}`;
  const renews = subscription?.status === 'active' && subscription.store !== 'local';
  return `${renews ? 'Renews' : 'Ends'} on ${date}`;
}

function freeDetail(subscription: Subscription | null, timeZone: string): string {
  if (subscription?.status === 'refunded') return 'Pro was refunded';
  if (subscription?.status === 'paused') return 'Pro is paused';
  if (subscription?.status === 'pending') return 'Pro starts when your payment clears';
  return subscription?.endsAt
    ? `Pro ended on ${formatDate(subscription.endsAt, timeZone)}`
    : 'Stamps, PDFs and reports';
}

/** `isPro` comes from the clock, so it can be newer than the status that the store last gave. */
export function planStatus({ subscription, proExpiresAt }: User, isPro: boolean, timeZone: string): PlanStatus {
  const isUnpaid = subscription?.status === 'grace' || subscription?.status === 'hold';
  if (isPro && proExpiresAt) {
    const date = formatDate(proExpiresAt, timeZone);
    return {
      title: subscription ? `Pro, ${subscription.plan}` : 'Pro',
      detail: proDetail(subscription, date),
      problem: isUnpaid ? { title: PAYMENT_FAILED, message: `Update it by ${date} to keep Pro.` } : null,
    };
  }
  const canBeFixed = isUnpaid && subscription.store !== 'local';
  return {
    title: 'Free',
    detail: freeDetail(subscription, timeZone),
    problem: canBeFixed ? { title: PAYMENT_FAILED, message: 'Update it to get Pro back.' } : null,
  };
}
