import type { ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { SyncBanner, WhenRestored } from '@/components/Sync/SyncBanner';
import { useSyncStatus } from '@/components/Sync/useSyncStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount, useLocalPages } from '@/stores/hooks';
import { StopCard } from './StopCard';

export function StopsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { lists, sync } = useAccount();
  const { label } = useSyncStatus();
  const history = useLocalPages('stops', lists.stops);
  const plan = (): void => navigation.navigate('PlanStop');
  return (
    <ListScreen
      title="Stops"
      subtitle={label}
      back={false}
      actions={
        <>
          <HeaderButton icon="add" label="Add a stop" onPress={plan} />
          <ProfileButton />
        </>
      }
      items={history.data?.pages.flat() ?? []}
      keyOf={({ stop }) => stop.id}
      renderItem={(detail) => <StopCard detail={detail} />}
      onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
      onRefresh={sync.syncNow}
      empty={
        history.isPending ? (
          <Skeleton />
        ) : (
          <WhenRestored>
            <EmptyState
              icon="list-outline"
              title="No stops yet"
              message="Every stop you log is kept here, with what it earned."
              action={{ label: 'Plan your first stop', onPress: plan }}
            />
          </WhenRestored>
        )
      }
    >
      <SyncBanner />
    </ListScreen>
  );
}
