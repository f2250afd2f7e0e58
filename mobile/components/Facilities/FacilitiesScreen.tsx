import { positionOf, type Facility, type FacilityType } from '@detention/core';
import { useRef, useState, type ReactElement } from 'react';
import { returnToPlan, type ScreenProps } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { messageOf } from '@/stores/errors';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { TYPE_OPTIONS } from './facility-types';
import { FacilityCard } from './FacilityCard';
import { useDirectory } from './useDirectory';

const PAGE_SIZE = 30;
const FILTERS = [{ value: undefined, label: 'All' }, ...TYPE_OPTIONS];
const HIDDEN = { value: 'hidden', label: 'Hidden' } as const;

export function FacilitiesScreen({ route, navigation }: ScreenProps<'Facilities'>): ReactElement {
  const { pick, lat = null, lng = null } = route.params ?? {};
  const { directory } = useAccount();
  const isReachable = useIsReachable();
  const [here, setHere] = useState(positionOf({ lat, lng }));
  const [query, setQuery] = useState<{ q: string; type?: FacilityType; limit: number }>({ q: '', limit: PAGE_SIZE });
  // Apart from the query, so that a keystroke does not draw the header's buttons again.
  const typed = useRef('');
  const { data: view, error, refetch } = useDirectory(here);
  const [wantsHidden, setWantsHidden] = useState(false);
  const hidden = pick ? [] : (view?.hidden ?? []);
  const showsHidden = wantsHidden && hidden.length > 0;
  const matches = view?.search(query, query.limit);
  const isLoading = view?.sharedList === 'loading';
  const found = showsHidden ? hidden : !matches || (isLoading && matches.isNear) ? [] : matches.facilities;

  async function choose(facility: Facility): Promise<void> {
    const facilityId = facility.id;
    await directory.keep(facility);
    if (pick) returnToPlan(navigation, { facilityId });
    else navigation.navigate(facility.source === 'user' ? 'FacilityForm' : 'PlanStop', { facilityId });
  }

  function ask(change: { q?: string; type?: FacilityType }): void {
    setQuery((before) => ({ ...before, ...change, limit: PAGE_SIZE }));
    setWantsHidden(false);
    typed.current = change.q ?? typed.current;
  }

  const add = (): void => navigation.navigate('FacilityForm', { pick, name: typed.current.trim() });

  function emptyState(): ReactElement {
    if (error) {
      const action = { label: 'Try again', onPress: refetch };
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="The directory did not open"
          message={messageOf(error)}
          action={action}
        />
      );
    }
    if (!view || isLoading) return <Skeleton />;
    return (
      <EmptyState
        icon="business-outline"
        title="No facility matches"
        message="Check the spelling, or add it yourself."
        action={{ label: 'Add this facility', onPress: add }}
      />
    );
  }

  return (
    <ListScreen
      title="Facilities"
      subtitle={here ? 'Nearest first' : pick ? 'Choose one, or add it' : undefined}
      // In the header, since a footer above the keyboard would leave no room for the matches.
      actions={
        <>
          <HeaderButton
            icon="locate-outline"
            label="Nearest first"
            onPress={async () => setHere(await directory.locate())}
          />
          <HeaderButton icon="add" label="Add facility" onPress={add} />
        </>
      }
      items={found}
      // A row is a place in the list, so a keystroke only changes the text of rows that are there.
      keyOf={(facility) => String(found.indexOf(facility))}
      renderItem={(facility) =>
        view ? <FacilityCard facility={facility} view={view} here={here} onPress={choose} /> : <></>
      }
      onEndReached={() => found.length === query.limit && setQuery({ ...query, limit: query.limit + PAGE_SIZE })}
      empty={emptyState()}
    >
      <Card>
        <TextField
          label="Search facilities"
          placeholder="Name, street, city or state"
          value={query.q}
          onChangeText={(q) => ask({ q })}
          inputMode="search"
          autoCorrect={false}
          maxLength={100}
        />
        <Chips<FacilityType | 'hidden' | undefined>
          label="Facility type"
          options={hidden.length > 0 ? [...FILTERS, HIDDEN] : FILTERS}
          value={showsHidden ? HIDDEN.value : query.type}
          onChange={(type) => (type === HIDDEN.value ? setWantsHidden(true) : ask({ type }))}
        />
      </Card>
      {matches?.isNear && found.length > 0 && !showsHidden && (
        <Banner
          tone="neutral"
          icon="search-outline"
          title="No exact match"
          action={{ label: 'Add it', onPress: add }}
        />
      )}
      {view?.sharedList === 'missing' && !isReachable && (
        <Banner
          icon="cloud-offline-outline"
          title="Only your own facilities for now"
          message="The full directory comes with your next signal."
        />
      )}
    </ListScreen>
  );
}
