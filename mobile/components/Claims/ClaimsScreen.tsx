import { formatMoney, type ClaimStatus } from '@detention/core';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { ToInvoiceList } from '@/components/Invoice/ToInvoiceList';
import { useToInvoice } from '@/components/Invoice/useToInvoice';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { SyncBanner, WhenRestored } from '@/components/Sync/SyncBanner';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Columns } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StatTile } from '@/components/ui/StatTile';
import { TextField } from '@/components/ui/TextField';
import type { ListedClaim } from '@/stores/claims/claim-list';
import { useAccount, useLocalPages, useLocalQuery } from '@/stores/hooks';
import { MOST_STOPS } from '@/stores/stops/to-invoice';
import { ClaimCard } from './ClaimCard';

const FILTERS: { value: ClaimStatus | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'paid', label: 'Paid' },
  { value: 'denied', label: 'Denied' },
];

export function ClaimsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { claims, sync } = useAccount();
  const [status, setStatus] = useState<ClaimStatus | null>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const pages = useLocalPages<ListedClaim>(`claims ${status} ${query}`, (limit, after) =>
    claims.list.page({ status, query }, limit, after),
  );
  const items = pages.data?.pages.flat() ?? [];
  const isNarrowed = status !== null || typed !== '' || query !== '';

  function emptyState(): ReactElement {
    if (pages.isPlaceholderData) return <Skeleton />;
    if (isNarrowed)
      return <EmptyState icon="search-outline" title="No such claim" message="Try another word, or choose All." />;
    return (
      <WhenRestored>
        <EmptyState
          icon="receipt-outline"
          title="No claims yet"
          message="Send a finished stop's invoice, and track its payment here."
          action={{ label: 'Go to your stops', onPress: () => navigation.navigate('Tabs', { screen: 'Stops' }) }}
        />
      </WhenRestored>
    );
  }

  return (
    <ListScreen
      title="Claims"
      subtitle="What you billed, and who has paid"
      back={false}
      actions={<ProfileButton />}
      items={items}
      isLoading={pages.isPending}
      keyOf={({ claim }) => claim.id}
      renderItem={(item) => <ClaimCard {...item} />}
      onEndReached={() => void pages.fetchNextPage({ cancelRefetch: false })}
      onRefresh={sync.syncNow}
      empty={emptyState()}
    >
      <Tiles />
      <SyncBanner />
      {(items.length > 0 || isNarrowed || pages.isPlaceholderData) && (
        <Card>
          <TextField
            label="Search claims"
            placeholder="Broker, facility, load or invoice"
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
          />
          <Chips label="Which claims" options={FILTERS} value={status} onChange={setStatus} />
        </Card>
      )}
      {!isNarrowed && <ToInvoiceList />}
    </ListScreen>
  );
}

function Tiles(): ReactElement {
  const { claims } = useAccount();
  const { data: totals } = useLocalQuery(['claim totals'], claims.list.totals);
  const waiting = useToInvoice();
  const toInvoiceCents = waiting.reduce((sum, { amountCents }) => sum + amountCents, 0);
  const money = (cents: number | undefined): string => (cents === undefined ? '…' : formatMoney(cents));
  return (
    <Columns>
      <StatTile
        icon="receipt-outline"
        label="To invoice"
        color={toInvoiceCents > 0 ? 'amber' : undefined}
        value={money(toInvoiceCents) + (waiting.length === MOST_STOPS ? '+' : '')}
      />
      <StatTile icon="hourglass-outline" label="Waiting" value={money(totals?.waitingCents)} />
      <StatTile icon="cash-outline" label="Paid this year" color="green" value={money(totals?.paidThisYearCents)} />
    </Columns>
  );
}
