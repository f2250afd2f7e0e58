import type { BillingPlan } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { toObstacle, type BillingOutcome, type Offer } from '@/stores/billing/billing';
import { useAccount, useHasUnsentPurchase } from '@/stores/hooks';

interface Checkout {
  /** Undefined while loading. */
  offer: Offer | undefined;
  outcome: BillingOutcome | null;
  isBusy: boolean;
  reload(): Promise<unknown>;
  purchase(plan: BillingPlan): Promise<void>;
  restore(): Promise<void>;
}

export function useCheckout(): Checkout {
  const { billing } = useAccount();
  const hasUnreported = useHasUnsentPurchase();
  const { data: offer, error, refetch } = useQuery({ queryKey: ['offer'], queryFn: billing.loadOffer, gcTime: 0 });
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function attempt(work: () => Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    setIsBusy(true);
    setOutcome(await work());
    setIsBusy(false);
  }

  // Whether a receipt still waits can change by itself, so that is read from the store.
  const settled = outcome?.kind === 'unreported' ? null : outcome;
  return {
    offer: error ? toObstacle(error) : offer,
    outcome: hasUnreported && !isBusy ? { kind: 'unreported' } : settled,
    isBusy,
    reload: refetch,
    purchase: (plan) => attempt(() => billing.purchase(plan)),
    restore: () => attempt(billing.restore),
  };
}
