import { formatDate, formatMoney, shortfallCents, surplusCents } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { joinWords, STOP_TYPE_LABELS } from '@/components/shared/stop-words';
import { ListCard } from '@/components/ui/Card';
import { Row, Wrap } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { ListedClaim } from '@/stores/claims/claim-list';
import { useAccount } from '@/stores/hooks';
import { useClaimStanding } from './useClaimStanding';

export function ClaimCard({ claim, detail }: ListedClaim): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useAccount();
  const { tag, progress } = useClaimStanding(claim, detail);
  const { status, stopType, facilityName } = claim;
  const isLost = status === 'denied' || status === 'withdrawn';
  const shortfall = shortfallCents(claim);
  const surplus = surplusCents(claim);
  const date = formatDate(claim.stopAt ?? claim.createdAt, device.timeZone());
  const place = stopType ? `${STOP_TYPE_LABELS[stopType]} at ${facilityName}` : facilityName;
  return (
    <ListCard onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}>
      <Row title={claim.brokerName} subtitle={`${joinWords(`Load ${claim.loadNo}`, date)}\n${place}`}>
        <Text variant="figure" color={isLost ? 'secondary' : 'green'}>
          {formatMoney(claim.amountCents)}
        </Text>
      </Row>
      <Wrap>
        <Tag {...tag} />
        {shortfall > 0 && (
          <Tag tone="amber" label={`${formatMoney(shortfall)} ${status === 'open' ? 'open' : 'short'}`} />
        )}
        {surplus > 0 && <Tag tone="amber" label={`${formatMoney(surplus)} over`} />}
        <Text variant="small" color="secondary">
          {progress}
        </Text>
      </Wrap>
    </ListCard>
  );
}
