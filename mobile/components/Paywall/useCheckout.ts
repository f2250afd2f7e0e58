import type { BillingPlan } from '@detention/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { BillingOutcome, Offer } from '@/stores/billing/billing';
import { useAccount, useIsReachable } from '@/stores/hooks';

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
  const { billing, device } = useAccount();
  const isReachable = useIsReachable();
  const hasUnreported = useStore(billing.store, ({ unreported }) => unreported.length > 0);
  const { data: offer, refetch } = useQuery({ queryKey: ['offer'], queryFn: billing.loadOffer, gcTime: 0 });
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  const isOffline = offer?.kind === 'offline';
  useEffect(() => {
    if (isReachable && isOffline) void refetch();
  }, [isReachable, isOffline, refetch]);
  // A short gap in the signal can pass without the sync noticing it.
  useEffect(() => (isOffline ? device.onConnection(refetch) : undefined), [device, isOffline, refetch]);

  async function attempt(work: () => Promise<BillingOutcome>): Promise<void> {
    setOutcome(null);
    setIsBusy(true);
    setOutcome(await work());
    setIsBusy(false);
  }

  // Whether a receipt still waits can change by itself, so that is read from the store.
  const settled = outcome?.kind === 'unreported' ? null : outcome;
  return {
    offer,
    outcome: hasUnreported && !isBusy ? { kind: 'unreported' } : settled,
    isBusy,
    reload: refetch,
    purchase: (plan) => attempt(() => billing.purchase(plan)),
    restore: () => attempt(billing.restore),
  };
}
