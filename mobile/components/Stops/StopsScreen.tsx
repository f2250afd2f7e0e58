import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/components/routes';
import { ProfileButton } from '@/components/shared/ProfileButton';
import { SyncBanner, WhenRestored } from '@/components/Sync/SyncBanner';
import { useSyncStatus } from '@/components/Sync/useSyncStatus';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount, useLocalPages } from '@/stores/hooks';
import { stopPages } from './stop-pages';
import { StopCard } from './StopCard';

const FITS_WITHOUT_SEARCH = 3;

export function StopsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { lists, sync } = useAccount();
  const { label } = useSyncStatus();
  const [search, setSearch] = useState('');
  const history = useLocalPages(...stopPages(lists, search));
  const stops = history.data?.pages.flat() ?? [];
  // Once there, the field stays while the next answer loads.
  const [hasSearch, setHasSearch] = useState(false);
  if (!hasSearch && stops.length > FITS_WITHOUT_SEARCH) setHasSearch(true);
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
      items={stops}
      isLoading={history.isPending}
      keyOf={({ stop }) => stop.id}
      renderItem={(detail) => <StopCard detail={detail} />}
      onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
      onRefresh={sync.syncNow}
      empty={
        history.isPlaceholderData ? (
          <Skeleton />
        ) : search ? (
          <EmptyState icon="search-outline" title="No stop matches" message="Try the load number, or fewer words." />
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
      {hasSearch && (
        <Card>
          <SearchField label="Search stops" placeholder="Load, broker or dock" onSearch={setSearch} />
        </Card>
      )}
      <SyncBanner />
    </ListScreen>
  );
}
