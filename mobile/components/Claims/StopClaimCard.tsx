import { formatMoney, isClaimOutdated, type Claim, type StopDetail } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { useUser } from '@/stores/hooks';
import { OPEN_TAG, useClaimStanding } from './useClaimStanding';

interface Props {
  claim: Claim;
  detail: StopDetail;
}

export function StopClaimCard({ detail }: { detail: StopDetail }): ReactElement | null {
  return detail.claim && <ClaimLink claim={detail.claim} detail={detail} />;
}

/** For a stop in a list. */
export function StopClaimTag({ claim, detail }: Props): ReactElement {
  const { tag } = useClaimStanding(claim, detail);
  return <Tag {...(tag === OPEN_TAG ? { label: 'Invoiced' } : tag)} />;
}

function ClaimLink({ claim, detail }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { tag, progress, hold } = useClaimStanding(claim, detail);
  const isOutdated = isClaimOutdated(detail, useUser());
  const waits = hold && claim.nextNoticeAt ? ' Notices wait.' : '';
  return (
    <Card>
      <Row
        icon="receipt-outline"
        tone={isOutdated ? 'amber' : tag.tone}
        title={`${formatMoney(claim.amountCents)} claim: ${tag.label}`}
        subtitle={isOutdated && claim.sentAt ? `The broker has an earlier invoice than this.${waits}` : progress}
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id }, { pop: true })}
      />
    </Card>
  );
}
