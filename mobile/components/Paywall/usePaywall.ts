import type { GatedFeature } from '@detention/core';
import { useAppNavigation } from '@/components/routes';
import { useAccount } from '@/stores/hooks';

/** Runs `action` now if the plan allows the feature. Otherwise opens the Paywall, and runs it after a purchase. */
export type Gate = (feature: GatedFeature, action: () => unknown, context?: { amountCents?: number }) => unknown;

let waitingAction: (() => unknown) | null = null;

/** What the driver was doing when the Paywall opened. Gives it once. */
export function takeWaitingAction(): (() => unknown) | null {
  const action = waitingAction;
  waitingAction = null;
  return action;
}

function waitForPurchase(action: () => unknown): void {
  waitingAction = action;
}

export function usePaywall(): Gate {
  const { profile } = useAccount();
  const navigation = useAppNavigation();
  return (feature, action, context) => {
    if (profile.canUse(feature)) return action();
    waitForPurchase(action);
    return navigation.navigate('Paywall', { feature, ...context });
  };
}
