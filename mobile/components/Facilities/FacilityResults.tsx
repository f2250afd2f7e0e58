import type { Facility, Position } from '@detention/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useScreenful } from '@/components/ui/useScreenful';
import type { DirectoryView } from '@/stores/directory/directory';
import type { DirectoryQueryStore } from './directory-query';
import { FacilityCard } from './FacilityCard';

/** The header and the filters. */
const HEIGHT_ABOVE = 240;
const MORE_AT_ONCE = 30;

interface Props {
  query: DirectoryQueryStore;
  view: DirectoryView;
  here: Position | null;
  onChoose(facility: Facility): Promise<void>;
  onAdd(): void;
}

/** Plain cards, one screenful of them: a recycling list would measure and draw itself again at each keystroke. */
export function FacilityResults({ query, view, here, onChoose, onAdd }: Props): ReactElement {
  const { q, type, wantsHidden, more } = useStore(query);
  const limit = useScreenful(HEIGHT_ABOVE) + more;
  const { facilities, isNear } =
    wantsHidden && view.hidden.length > 0
      ? { facilities: view.hidden, isNear: false }
      : view.search({ q, type }, limit + 1);
  const showMore = (): void => query.setState({ more: more + MORE_AT_ONCE });

  if (isNear && view.sharedList === 'loading') return <Skeleton />;
  if (facilities.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title="No facility matches"
        message="Check the spelling, or add it yourself."
        action={{ label: 'Add this facility', onPress: onAdd }}
      />
    );
  }
  return (
    <>
      {isNear && (
        <Banner
          tone="neutral"
          icon="search-outline"
          title="No exact match"
          action={{ label: 'Add it', onPress: onAdd }}
        />
      )}
      <View>
        {facilities.slice(0, limit).map((facility, place) => (
          // By its place in the list, so that a keystroke only changes the text of cards that are there.
          <FacilityCard key={place} facility={facility} view={view} here={here} onPress={onChoose} />
        ))}
      </View>
      {facilities.length > limit && <Button kind="secondary" label="Show more" onPress={showMore} />}
    </>
  );
}
