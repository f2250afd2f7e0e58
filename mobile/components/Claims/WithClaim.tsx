import type { Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRecord } from '@/stores/hooks';

interface Props {
  claimId: string;
  /** For the header while there is no claim to show. */
  title: string;
  children(claim: Claim): ReactElement;
}

export function WithClaim({ claimId, title, children }: Props): ReactElement {
  const navigation = useAppNavigation();
  const claim = useRecord('claim', claimId);
  if (claim) return children(claim);
  const toClaims = { label: 'Go to Claims', onPress: () => navigation.popTo('Tabs', { screen: 'Claims' }) };
  return (
    <Screen title={title}>
      {claim === null ? (
        <EmptyState
          icon="receipt-outline"
          title="No claim here"
          message="Its invoice was never sent."
          action={toClaims}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
