import { positionOf, type Facility } from '@detention/core';
import { useState, type ReactElement } from 'react';
import { returnToPlan, type ScreenProps } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderButton } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { messageOf } from '@/stores/errors';
import { useAccount, useIsReachable } from '@/stores/hooks';
import { createDirectoryQuery } from './directory-query';
import { FacilityFilters } from './FacilityFilters';
import { FacilityResults } from './FacilityResults';
import { useDirectory } from './useDirectory';

export function FacilitiesScreen({ route, navigation }: ScreenProps<'Facilities'>): ReactElement {
  const { pick, lat = null, lng = null } = route.params ?? {};
  const { directory } = useAccount();
  const isReachable = useIsReachable();
  const [here, setHere] = useState(positionOf({ lat, lng }));
  const [query] = useState(createDirectoryQuery);
  const { data: view, error, refetch } = useDirectory(here);

  async function choose(facility: Facility): Promise<void> {
    const facilityId = facility.id;
    await directory.keep(facility);
    if (pick) returnToPlan(navigation, { facilityId });
    else navigation.navigate(facility.source === 'user' ? 'FacilityForm' : 'PlanStop', { facilityId });
  }

  const add = (): void => navigation.navigate('FacilityForm', { pick, name: query.getState().q.trim() });

  return (
    <Screen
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
    >
      <FacilityFilters query={query} hasHidden={!pick && !!view?.hidden.length} />
      {view?.sharedList === 'missing' && !isReachable && (
        <Banner
          icon="cloud-offline-outline"
          title="Only your own facilities for now"
          message="The full directory comes with your next signal."
        />
      )}
      {error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title="The directory did not open"
          message={messageOf(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      ) : view ? (
        <FacilityResults query={query} view={view} here={here} onChoose={choose} onAdd={add} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
