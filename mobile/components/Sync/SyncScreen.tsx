import { formatPlural } from '@detention/core';
import type { ReactElement } from 'react';
import { OutcomeBanner } from '@/components/Paywall/OutcomeBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { ListScreen } from '@/components/ui/Screen';
import { useAccount, useHasUnsentPurchase, useIsReachable, useSyncGap, useUnsent } from '@/stores/hooks';
import { MissingFiles } from './MissingFiles';
import { SyncBanner, WhenRestored } from './SyncBanner';
import { UnsentCard } from './UnsentCard';

export function SyncScreen(): ReactElement {
  const { sync } = useAccount();
  const changes = useUnsent();
  const hasPurchase = useHasUnsentPurchase();
  const isReachable = useIsReachable();
  const gap = useSyncGap();
  return (
    <ListScreen
      title="Sync"
      subtitle={changes.length > 0 ? `${formatPlural(changes.length, 'change')} saved on this phone` : undefined}
      items={[...changes.filter(({ failure }) => failure), ...changes.filter(({ failure }) => !failure)]}
      keyOf={({ seq }) => String(seq)}
      renderItem={(change) => <UnsentCard change={change} />}
      onRefresh={sync.syncNow}
      footer={<Button label="Sync now" icon="sync-outline" onPress={sync.syncNow} />}
      empty={
        <WhenRestored>
          {!gap && !hasPurchase && (
            <EmptyState
              icon="cloud-done-outline"
              title="Everything is synced"
              message="Sign in on any phone and your stops will be there."
            />
          )}
        </WhenRestored>
      }
    >
      <SyncBanner />
      <MissingFiles />
      {hasPurchase && <OutcomeBanner outcome={{ kind: 'unreported' }} />}
      {!isReachable && !gap && (
        <Card>
          <Row
            icon="cloud-offline-outline"
            tone="amber"
            title="Can't reach the server"
            subtitle="Keep working. Changes go out by themselves when there is signal."
          />
        </Card>
      )}
    </ListScreen>
  );
}
