import type { GatedFeature } from '@detention/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '@/components/routes';
import { showError, showToast } from '@/components/ui/toast';
import { useAccount, useEntitlement } from '@/stores/hooks';

type Action = () => unknown;

/** Runs `action` now if the plan allows the feature. Otherwise opens the Paywall, and runs it after a purchase. */
export type Gate = (feature: GatedFeature, action: Action, context?: { amountCents?: number }) => unknown;

/** What the driver was doing when the Paywall opened. Route params must be plain data, so it waits here. */
let waitingAction: Action | null = null;

function replaceWaitingAction(action: Action | null): Action | null {
  const previous = waitingAction;
  waitingAction = action;
  return previous;
}

export function usePaywall(): Gate {
  const { profile } = useAccount();
  const navigation = useAppNavigation();
  return (feature, action, context) => {
    if (profile.canUse(feature)) return action();
    replaceWaitingAction(action);
    return navigation.navigate('Paywall', { feature, ...context });
  };
}

/** For the Paywall: closes it and resumes the action once Pro is on, by whatever way it came. */
export function useResumeWithPro(): void {
  const navigation = useAppNavigation();
  const { isPro } = useEntitlement();
  const isFocused = useIsFocused();

  // The action goes with the Paywall, also when the session ends, so that a later purchase does not set it off.
  useEffect(() => () => void replaceWaitingAction(null), []);

  useEffect(() => {
    if (!isPro || !isFocused) return;
    const action = replaceWaitingAction(null);
    navigation.goBack();
    showToast({ title: 'Pro is on', icon: 'checkmark-circle-outline' });
    Promise.resolve().then(action).catch(showError);
  }, [isPro, isFocused, navigation]);
}
