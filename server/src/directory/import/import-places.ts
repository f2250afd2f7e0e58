import { facilities } from '../../db/tables/records';
import type { Db } from '../../db/types';
import { keepEveryonesSites } from '../../rows/sites';
import { placeId, placeKey, type Place } from '../place';
import { isPreloaded, savePlaces, writeDirectory, type SharedPlace } from '../shared-rows';
import type { PlaceList } from './read-places';

export interface RowOutcome {
  row: number;
  outcome: 'added' | 'updated' | 'unchanged' | 'skipped';
  name: string;
  reason: string;
}

const FIELD_LABELS: Partial<Record<keyof Place, string>> = {
  name: 'name',
  address: 'address',
  city: 'city',
  type: 'type',
  lat: 'pin',
  lng: 'pin',
  pinApproximate: 'pin',
  hidden: 'listing',
};

/** A list with less detail never takes away an address or a better pin. */
function improved(stored: SharedPlace, listed: Place): SharedPlace {
  const keepsPin = listed.lat === null || (listed.pinApproximate && stored.lat !== null && !stored.pinApproximate);
  const { lat, lng, pinApproximate } = keepsPin ? stored : listed;
  return { ...listed, id: stored.id, address: listed.address || stored.address, lat, lng, pinApproximate };
}

function changesBetween(stored: Place, next: Place): string[] {
  const changed = Object.entries(FIELD_LABELS).filter(
    ([field]) => stored[field as keyof Place] !== next[field as keyof Place],
  );
  return [...new Set(changed.map(([, label]) => label))];
}

/** All of it or, if anything fails, none. */
export function importPlaces(db: Db, { places, skipped }: PlaceList): Promise<RowOutcome[]> {
  return writeDirectory(db, async (tx) => {
    const rows = await tx.select().from(facilities).where(isPreloaded);
    const byKey = new Map<string, SharedPlace>(rows.map((row) => [placeKey(row), row]));
    const byId = new Map<string, SharedPlace>(rows.map((row) => [row.id, row]));
    const listedKeys = new Set(places.map(({ place }) => placeKey(place)));
    const rowsById = new Map<string, number>();
    const writes: SharedPlace[] = [];

    /** A place that so far had no address, like a starter one, takes the first address that a list gives it. */
    function withoutAddress(place: Place): SharedPlace | undefined {
      const key = placeKey({ ...place, address: '' });
      const stored = listedKeys.has(key) ? undefined : byKey.get(key);
      return stored && !rowsById.has(stored.id) ? stored : undefined;
    }

    const outcomes = places.map(({ row, place }): RowOutcome => {
      const { name } = place;
      const stored = byKey.get(placeKey(place)) ?? byId.get(placeId(place)) ?? withoutAddress(place);
      const next = stored ? improved(stored, place) : { ...place, id: placeId(place) };
      const earlierRow = rowsById.get(next.id);
      if (earlierRow) return { row, outcome: 'skipped', name, reason: `Same place as row ${earlierRow}.` };
      rowsById.set(next.id, row);
      const changes = stored ? changesBetween(stored, next) : [];
      if (stored && changes.length === 0) return { row, outcome: 'unchanged', name, reason: '' };
      writes.push(next);
      if (stored) return { row, outcome: 'updated', name, reason: `New ${changes.join(', ')}.` };
      const pin = place.lat === null ? 'no pin' : `${place.lat}, ${place.lng}`;
      return { row, outcome: 'added', name, reason: `${place.city}, ${place.state}, ${place.type}, ${pin}` };
    });
    if (outcomes.some(({ outcome }) => outcome === 'updated')) await keepEveryonesSites(tx, isPreloaded);
    await savePlaces(tx, writes);
    return [...outcomes, ...skipped.map((row): RowOutcome => ({ ...row, outcome: 'skipped' }))].sort(
      (a, b) => a.row - b.row,
    );
  });
}
