import { formatMoney, isClaimOutdated, type Claim, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useClaimStanding } from './useClaimStanding';

export function StopClaimCard({ detail }: { detail: StopDetail }): ReactElement | null {
  return detail.claim && <ClaimLink claim={detail.claim} isOutdated={isClaimOutdated(detail)} />;
}

function ClaimLink({ claim, isOutdated }: { claim: Claim; isOutdated: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { tag, progress } = useClaimStanding(claim);
  return (
    <Card>
      <Row
        icon="receipt-outline"
        tone={isOutdated ? 'amber' : tag.tone}
        title={`${formatMoney(claim.amountCents)} claim: ${tag.label}`}
        subtitle={isOutdated ? 'The stop has changed since you invoiced it.' : progress}
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id }, { pop: true })}
      />
    </Card>
  );
}
