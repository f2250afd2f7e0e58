import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useAccount, useEntitlement, useUser } from '@/stores/hooks';
import { planStatus } from './plan-status';
import { storePageOf } from './store-pages';

export function BillingProblem(): ReactElement | null {
  const user = useUser();
  const { problem } = planStatus(user, useEntitlement().isPro, useAccount().device.timeZone());
  const page = storePageOf(user.subscription);
  const action = page ? { label: 'Update', onPress: () => Linking.openURL(page.url) } : undefined;
  return problem && <Banner {...problem} icon="card-outline" action={action} />;
}
