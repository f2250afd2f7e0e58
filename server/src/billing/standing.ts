import { toInstant, type Subscription, type User } from '@detention/core';

/** What one purchase is worth, whatever the time is now. */
export interface Standing extends Omit<Subscription, 'endsAt'> {
  /** When its latest period ends or ended. Null before the first payment. */
  endsMs: number | null;
  /** Whether it gives Pro until `endsMs`. */
  entitles: boolean;
}

export type AccountPlan = Pick<User, 'plan' | 'proExpiresAt' | 'subscription'>;

const accessEndsMs = ({ entitles, endsMs }: Standing): number => (entitles ? (endsMs ?? 0) : 0);

/** Pro lasts as long as any purchase gives it. Profile describes that purchase, or else the latest. */
export function accountPlan(standings: Standing[], nowMs: number): AccountPlan {
  const proEndsMs = Math.max(0, ...standings.map(accessEndsMs));
  const isPro = proEndsMs > nowMs;
  const rank = (standing: Standing): number =>
    isPro ? accessEndsMs(standing) : (standing.endsMs ?? (standing.status === 'pending' ? Infinity : 0));
  const [shown] = standings.toSorted((a, b) => rank(b) - rank(a) || describe(a).localeCompare(describe(b)));
  return {
    plan: isPro ? 'pro' : 'free',
    proExpiresAt: proEndsMs ? toInstant(proEndsMs) : null,
    subscription: shown ? toSubscription(shown) : null,
  };
}

function describe({ status, store, plan, isTest }: Standing): string {
  return [status, store, plan, isTest].join();
}

function toSubscription({ store, plan, status, isTest, endsMs }: Standing): Subscription {
  return { store, plan, status, isTest, endsAt: endsMs === null ? null : toInstant(endsMs) };
}
