import { formatDate, formatMoney, shortfallCents, type Claim } from '@detention/core';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { joinWords } from '@/components/shared/stop-words';
import { SyncBanner, WhenRestored } from '@/components/Sync/SyncBanner';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, Wrap } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAccount, useLocalPages } from '@/stores/hooks';
import { useClaimStanding } from './useClaimStanding';

export function ClaimsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { lists, sync } = useAccount();
  const claims = useLocalPages('claims', lists.claims);
  return (
    <ListScreen
      title="Claims"
      subtitle="What you billed, and who has paid"
      back={false}
      actions={<ProfileButton />}
      items={claims.data?.pages.flat() ?? []}
      keyOf={({ id }) => id}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      onEndReached={() => void claims.fetchNextPage({ cancelRefetch: false })}
      onRefresh={sync.syncNow}
      empty={
        claims.isPending ? (
          <Skeleton />
        ) : (
          <WhenRestored>
            <EmptyState
              icon="receipt-outline"
              title="No claims yet"
              message="Send a finished stop's invoice, and track its payment here."
              action={{ label: 'Go to your stops', onPress: () => navigation.navigate('Tabs', { screen: 'Stops' }) }}
            />
          </WhenRestored>
        )
      }
    >
      <SyncBanner />
    </ListScreen>
  );
}

function ClaimCard({ claim }: { claim: Claim }): ReactElement {
  const navigation = useAppNavigation();
  const { device } = useAccount();
  const { tag, progress } = useClaimStanding(claim);
  const shortfall = shortfallCents(claim);
  const date = formatDate(claim.billedAt ?? claim.createdAt, device.timeZone());
  return (
    <ListCard onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}>
      <Row title={claim.brokerName} subtitle={joinWords(`Load ${claim.loadNo}`, date)}>
        <Text variant="figure" color={claim.status === 'denied' ? 'secondary' : 'green'}>
          {formatMoney(claim.amountCents)}
        </Text>
      </Row>
      <Wrap>
        <Tag {...tag} />
        {shortfall > 0 && <Tag tone="amber" label={`${formatMoney(shortfall)} short`} />}
        <Text variant="small" color="secondary">
          {progress}
        </Text>
      </Wrap>
    </ListCard>
  );
}
