import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, type Action } from '@/components/ui/Banner';
import type { BillingOutcome } from '@/stores/billing/billing';

const BANNERS: Record<Exclude<BillingOutcome['kind'], 'pro'>, ComponentProps<typeof Banner>> = {
  cancelled: {
    title: 'Purchase cancelled',
    message: 'You were not charged.',
    icon: 'close-circle-outline',
  },
  pending: {
    title: 'Waiting for the store',
    message: 'Pro starts by itself once the payment is approved.',
    icon: 'hourglass-outline',
  },
  unreported: {
    title: 'Your purchase is saved',
    message: 'Pro starts as soon as we can confirm it. You will not pay twice.',
    icon: 'cloud-upload-outline',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'No running subscription was found for this account.',
    icon: 'search-outline',
  },
  offline: { title: 'No signal', message: 'You need signal to subscribe or restore.', icon: 'cloud-offline-outline' },
  unavailable: {
    title: 'Purchases are unavailable',
    message: 'Pro is not on sale in this version of the app. Everything in Free still works.',
  },
  failed: { title: 'That did not go through', tone: 'red' },
};

export function OutcomeBanner({ outcome, action }: { outcome: BillingOutcome; action?: Action }): ReactElement | null {
  if (outcome.kind === 'pro') return null;
  return (
    <View aria-live="polite">
      <Banner
        {...BANNERS[outcome.kind]}
        {...(outcome.kind === 'failed' && { message: outcome.message })}
        action={action}
      />
    </View>
  );
}
